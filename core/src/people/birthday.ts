import { utcDateAt } from '../time/days';
import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import { YOUNGEST_AGE } from '../limits';

export const A_LEAP_YEAR = 2000;

const NO_SUCH_DAY = 'That month has no such day.';
const NO_SUCH_YEAR = 'Give the whole year, such as 1994, or leave it out.';

export const Birthday = z
  .object({
    month: z.int().min(1, 'Pick the month.').max(12),
    day: z.int().min(1, 'Enter the day.').max(31, NO_SUCH_DAY),
    year: z.int().min(1900, NO_SUCH_YEAR).max(2200, NO_SUCH_YEAR).nullable(),
  })
  .refine(({ month, day, year }) => day <= new Date(Date.UTC(year ?? A_LEAP_YEAR, month, 0)).getUTCDate(), {
    path: ['day'],
    error: NO_SUCH_DAY,
  });
export type Birthday = z.infer<typeof Birthday>;

/** As a plain date. 29 February falls on the 28th in other years. */
export function birthdayIn(year: number, { month, day }: Birthday): string {
  return Temporal.PlainDate.from({ year, month, day }).toString();
}

/** Undefined without a year of birth. */
export function ageOn(date: string, birthday: Birthday): number | undefined {
  const year = Number(date.slice(0, 4));
  return birthday.year === null
    ? undefined
    : year - birthday.year - Number(date < birthdayIn(year, birthday));
}

export function isTooYoung(birthday: Birthday | null | undefined, now: number): boolean {
  const age = birthday ? ageOn(utcDateAt(now), birthday) : undefined;
  return age !== undefined && age < YOUNGEST_AGE;
}
