import { HUNDRED_PERCENT, type Parts, peopleIn } from '@friends/core/expenses/rows';
import { totalOf } from '@friends/core/expenses/shares';
import type { PersonId } from '@friends/core/ids';
import { type Currency, minor } from '@friends/core/money/currency';
import { readAmount, readAnyAmount, westernised } from '@friends/core/money/readAmount';
import { wordAmount } from '@friends/core/money/words';

/** What was typed beside each person. */
export type TypedParts = Record<PersonId, string>;

/** What the parts are parts of. */
export interface Whole {
  /** Undefined while the amount can't be read. */
  size: number | undefined;
  unit: string;
  /** A string is words for what is wrong. */
  read: (text: string) => number | string;
  word: (part: number) => string;
}

export const IN_PERCENT: Whole = {
  size: HUNDRED_PERCENT,
  unit: '%',
  read(text) {
    const [, whole, decimals = ''] = /^(\d{0,3})(?:[.,](\d{0,2}))? ?%?$/.exec(westernised(text)) ?? [];
    return whole === undefined
      ? 'Type a percentage, such as 25 or 33.33.'
      : Number(whole + decimals.padEnd(2, '0'));
  },
  word: (hundredths) => `${hundredths / 100}%`,
};

export const inMoney = ({ amount, currency }: { amount: string; currency: Currency }): Whole => ({
  size: readAmount(amount, currency).minor,
  unit: currency,
  read(text) {
    const read = readAnyAmount(text, currency);
    return read.minor === undefined ? read.error : read.minor;
  },
  word: (part) => wordAmount(minor(part), currency),
});

/** An empty field is no part. `problem` is how they fail to make the whole, if they do. */
export function readParts(
  typed: TypedParts,
  { size, read, word }: Whole,
): { parts: Parts; problem?: string } {
  const parts: Parts = {};
  for (const personId of peopleIn(typed)) {
    const part = read(typed[personId]?.trim() || '0');
    if (typeof part === 'string') return { parts: {}, problem: part };
    if (part > 0) parts[personId] = part;
  }
  const total = totalOf(parts);
  if (size === undefined || size === total) return { parts };
  const gap = total < size ? `${word(size - total)} left` : `${word(total - size)} too much`;
  return { parts, problem: `${word(total)} of ${word(size)}: ${gap}.` };
}
