import { MAX_NUMBER_LENGTH } from './numbers';

const FEWEST_DIGITS = 5;

/** A contact's number without the words, extensions and PINs saved around it, which stay on the device. */
export function dialledPart(saved: string): string | undefined {
  // Not every letter ends a number: Japanese writes ー between its digits.
  return saved
    .split(/[\p{Lu}\p{Ll}\p{Lo},;:#*]/u)
    .find((part) => (part.match(/\p{Nd}/gu)?.length ?? 0) >= FEWEST_DIGITS)
    ?.trim()
    .slice(0, MAX_NUMBER_LENGTH)
    .replace(/\P{Nd}+$/u, '');
}
