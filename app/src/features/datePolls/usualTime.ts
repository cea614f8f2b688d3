import type { EventTime } from '@friends/core/events/time';
import { addDays } from '@friends/core/time/days';

/** What each picked day is offered with: hours on the clock, or a number of whole days. */
export interface UsualTime {
  from: string;
  to: string | null;
  wholeDays: number;
}

export const EVENING: UsualTime = { from: '19:00', to: null, wholeDays: 0 };

/** An end that is not after the start is on the next day. */
export function timeOn(day: string, { from, to, wholeDays }: UsualTime, zone: string): EventTime {
  if (wholeDays > 0) return { start: day, end: wholeDays > 1 ? addDays(day, wholeDays - 1) : null, zone };
  return { start: `${day}T${from}`, end: to && `${addDays(day, Number(to <= from))}T${to}`, zone };
}

export const twoHoursAfter = (time: string): string =>
  String((Number(time.slice(0, 2)) + 2) % 24).padStart(2, '0') + time.slice(2);
