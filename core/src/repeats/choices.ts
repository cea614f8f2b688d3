import { addDays, weekdayOf } from '../time/days';
import type { Repeat } from './repeat';

const NTHS = [1, 2, 3, 4] as const;

/** The usual ways to repeat from a date, each of which includes that date. */
export function repeatsFrom(date: string): Repeat[] {
  const [month, day, weekday] = [Number(date.slice(5, 7)), Number(date.slice(8, 10)), weekdayOf(date)];
  const isLastOfItsKind = addDays(date, 7).slice(0, 7) !== date.slice(0, 7);
  const nths = [NTHS[Math.floor((day - 1) / 7)] ?? [], isLastOfItsKind ? (-1 as const) : []].flat();
  return [
    { unit: 'day', every: 1 },
    ...(weekday <= 5 ? [{ unit: 'week' as const, every: 1, weekdays: [1, 2, 3, 4, 5] }] : []),
    { unit: 'week', every: 1, weekdays: [weekday] },
    { unit: 'week', every: 2, weekdays: [weekday] },
    { unit: 'month', every: 1, on: day },
    ...nths.map((nth) => ({ unit: 'month' as const, every: 1, on: { nth, weekday } })),
    { unit: 'year', every: 1, month, day },
  ];
}
