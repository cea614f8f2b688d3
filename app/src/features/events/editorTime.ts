import type { EventTime } from '@friends/core/events/time';
import { DAY, HOUR } from '@friends/core/time/durations';
import { dateOf, LocalTime, toInstant, toLocalTime } from '@friends/core/time/localTime';

const onClock = (time: string): number => toInstant(time, 'UTC');
const later = (time: string, ms: number): string => toLocalTime(onClock(time) + ms, 'UTC');

// A browser's inputs are empty while a date is half typed.
export const isPicked = (time: string): boolean => LocalTime.safeParse(time).success;

/** The next 19:00 that is at least an hour away. */
export function suggestedTime(now: number, zone: string): EventTime {
  const earliest = toLocalTime(now + HOUR, zone);
  const evening = `${dateOf(earliest)}T19:00`;
  return { start: evening >= earliest ? evening : later(evening, DAY), end: null, zone };
}

/** The end moves along, so that the event keeps the length it had from `lastPickedStart`. */
export function withStart(time: EventTime, start: string, lastPickedStart: string): EventTime {
  if (time.end === null || ![time.end, start].every(isPicked)) return { ...time, start };
  return { ...time, start, end: later(start, onClock(time.end) - onClock(lastPickedStart)) };
}

export function withSuggestedEnd(time: EventTime): EventTime {
  return { ...time, end: isPicked(time.start) ? later(time.start, 2 * HOUR) : time.start };
}

/** The same instants on another zone's clocks. */
export function inZone(time: EventTime, zone: string): EventTime {
  const convert = (local: string): string => toLocalTime(toInstant(local, time.zone), zone);
  return { start: convert(time.start), end: time.end === null ? null : convert(time.end), zone };
}
