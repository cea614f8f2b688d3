import { extname } from 'node:path';
import contentDisposition from 'content-disposition';
import sanitize from 'sanitize-filename';

/** Whatever a file holds, a browser runs none of it, and no other site can show it. */
export const INERT = {
  'x-content-type-options': 'nosniff',
  'content-security-policy': "sandbox; default-src 'none'",
  'cross-origin-resource-policy': 'same-origin',
};

/** Short enough to take a number and its extension, even at four bytes a character. */
const MAX_STEM_CHARACTERS = 55;

/** A name that every system can save, and that leads to no other folder. */
function safeName(name: string): { stem: string; extension: string } {
  // Direction marks can make "gpj.exe" read as "exe.jpg".
  const plain = name.replace(/[\p{Bidi_Control}\p{Surrogate}]/gu, '');
  const extension = /^\.\w{1,16}$/.exec(extname(plain))?.[0] ?? '';
  const whole = plain.slice(0, plain.length - extension.length);
  const stem =
    Buffer.byteLength(whole) > 4 * MAX_STEM_CHARACTERS
      ? Array.from(whole).slice(0, MAX_STEM_CHARACTERS).join('')
      : whole;
  return { stem: sanitize(stem, { replacement: '_' }) || 'file', extension };
}

export function savedAs(name: string | undefined): string {
  if (!name) return 'attachment';
  const { stem, extension } = safeName(name);
  // Node would send a Latin-1 letter in the plain name as bytes that browsers read in different ways.
  return contentDisposition(stem + extension, { fallback: stem.replace(/[^ -~]/gu, '_') + extension });
}

/** Numbers names that a file system would take for the same. */
export function uniqueNames(): (name: string) => string {
  const lastNumbers = new Map<string, number>();
  const keyOf = (name: string): string => name.normalize().toLowerCase();
  return (given) => {
    const { stem, extension } = safeName(given);
    let name = stem + extension;
    let number = lastNumbers.get(keyOf(name)) ?? 1;
    while (lastNumbers.has(keyOf(name))) name = `${stem} (${++number})${extension}`;
    lastNumbers.set(keyOf(name), 1).set(keyOf(stem + extension), number);
    return name;
  };
}
