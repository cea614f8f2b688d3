import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import { YOUNGEST_AGE } from '../limits';

const A_LEAP_YEAR = 2000;

export const Birthday = z
  .object({
    month: z.int().min(1).max(12),
    day: z.int().min(1).max(31),
    year: z.int().min(1900).max(2200).nullable(),
  })
  .refine(({ month, day, year }) => day <= new Date(Date.UTC(year ?? A_LEAP_YEAR, month, 0)).getUTCDate(), {
    path: ['day'],
    error: 'That month has no such day.',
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
  const age = birthday ? ageOn(new Date(now).toISOString().slice(0, 10), birthday) : undefined;
  return age !== undefined && age < YOUNGEST_AGE;
}
