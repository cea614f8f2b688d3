import { endAt, type EventTime } from '@friends/core/events/time';
import { addDays } from '@friends/core/time/days';

/** What each picked day is offered with: hours on the clock, or a number of whole days. */
export interface UsualTime {
  from: string;
  to: string | null;
  wholeDays: number;
}

export const EVENING: UsualTime = { from: '19:00', to: null, wholeDays: 0 };

export function timeOn(day: string, { from, to, wholeDays }: UsualTime, zone: string): EventTime {
  if (wholeDays > 0) return { start: day, end: wholeDays > 1 ? addDays(day, wholeDays - 1) : null, zone };
  const start = `${day}T${from}`;
  return { start, end: to && endAt(to, start), zone };
}

export const twoHoursAfter = (time: string): string =>
  String((Number(time.slice(0, 2)) + 2) % 24).padStart(2, '0') + time.slice(2);
