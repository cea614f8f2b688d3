import { endAt, type EventTime, isAllDay } from '@friends/core/events/time';
import { addDays } from '@friends/core/time/days';
import { DAY, HOUR } from '@friends/core/time/durations';
import { dateOf, LocalTime, PlainDate, toInstant, toLocalTime } from '@friends/core/time/localTime';

const EVENING = 'T19:00';

const onClock = (time: string): number => toInstant(time, 'UTC');
const later = (time: string, ms: number): string =>
  toLocalTime(onClock(time) + ms, 'UTC').slice(0, time.length);

// A browser's inputs are empty while a date is half typed.
export const isPicked = (time: string): boolean => LocalTime.or(PlainDate).safeParse(time).success;

/** The wished time, the evening of the wished date, or else the next evening that is at least an hour away. */
export function suggestedTime(now: number, zone: string, wish = ''): EventTime {
  if (isPicked(wish)) return { start: isAllDay({ start: wish }) ? wish + EVENING : wish, end: null, zone };
  const earliest = toLocalTime(now + HOUR, zone);
  const evening = dateOf(earliest) + EVENING;
  return { start: evening >= earliest ? evening : addDays(evening, 1), end: null, zone };
}

/** The end moves along, so that the event keeps the length it had from `lastPickedStart`. */
export function withStart(time: EventTime, start: string, lastPickedStart: string): EventTime {
  if (time.end === null || ![time.end, start].every(isPicked)) return { ...time, start };
  return { ...time, start, end: later(start, onClock(time.end) - onClock(lastPickedStart)) };
}

export const lastsDays = ({ start, end }: EventTime): boolean =>
  end !== null && [start, end].every(isPicked) && onClock(end) - onClock(start) > DAY;

/** A new hour for the end finds its own day, unless someone chose a later one than the start's. */
export function withEndHour(time: EventTime, end: string, isDayChosen: boolean): EventTime {
  const { start } = time;
  const keepsDay = ![start, end].every(isPicked) || (isDayChosen && dateOf(end) !== dateOf(start));
  return { ...time, end: keepsDay ? end : endAt(end.slice(-5), start) };
}

export function withSuggestedEnd(time: EventTime): EventTime {
  const length = isAllDay(time) ? DAY : 2 * HOUR;
  return { ...time, end: isPicked(time.start) ? later(time.start, length) : time.start };
}

/** An evening that runs past midnight becomes one day. */
export function asWholeDays(time: EventTime): EventTime {
  const { start, end } = time;
  const isLong = end !== null && isPicked(end) && onClock(end) - onClock(start) >= DAY / 2;
  return { ...time, start: dateOf(start), end: isLong && dateOf(end) > dateOf(start) ? dateOf(end) : null };
}

/** Whole days get back the times of day that they had. */
export function withTimesOf(timed: EventTime | undefined, time: EventTime): EventTime {
  const from = timed?.start.slice(10) ?? EVENING;
  if (time.end === null && timed?.end && asWholeDays(timed).end === null)
    return withStart({ ...time, end: timed.end }, time.start + from, timed.start);
  return {
    ...time,
    start: time.start + from,
    end: time.end ? time.end + (timed?.end?.slice(10) || from) : null,
  };
}
