import { Temporal } from 'temporal-polyfill';
import { addDays, type Days, daysBetween, weekdayOf } from '../time/days';

export type Period = 'day' | 'week' | 'month';

export const eachDay = ({ from, to }: Days): string[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** In a shorter month, its last day. */
export const shifted = (day: string, period: Period, by: number): string =>
  Temporal.PlainDate.from(day)
    .add({ [`${period}s`]: by })
    .toString();

/** `firstWeekday` is 1 for Monday and 7 for Sunday. */
export function weekOf(day: string, firstWeekday: number): Days {
  const from = addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
  return { from, to: addDays(from, 6) };
}

/** The whole weeks that hold this day's month. */
export function monthOf(day: string, firstWeekday: number): Days {
  const first = `${day.slice(0, 8)}01`;
  const last = addDays(shifted(first, 'month', 1), -1);
  return { from: weekOf(first, firstWeekday).from, to: weekOf(last, firstWeekday).to };
}

export const weeksOf = (days: Days): Days[] =>
  eachDay(days).flatMap((from, index) => (index % 7 === 0 ? { from, to: addDays(from, 6) } : []));

/** Those that these days touch. */
export function monthsOf({ from, to }: Days): { year: number; month: number }[] {
  const counted = (day: string): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
  return Array.from({ length: counted(to) - counted(from) + 1 }, (_, index) => {
    const months = counted(from) + index;
    return { year: Math.floor(months / 12), month: (months % 12) + 1 };
  });
}
