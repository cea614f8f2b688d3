import { EventDetails, MAX_SEATS } from '@friends/core/events/rows';
import type { Occurrence } from '@friends/core/events/Series';
import { type EventTime, movedBy } from '@friends/core/events/time';
import { isSameRepeat, repeatMoved } from '@friends/core/repeats/choices';
import { daysBetween } from '@friends/core/time/days';
import { dateOf } from '@friends/core/time/localTime';
import { z } from 'zod';

const TypedSeats = z
  .string()
  .trim()
  .refine(
    (typed) => !typed || (/^\d+$/.test(typed) && EventDetails.shape.seats.safeParse(Number(typed)).success),
    `Enter a number from 1 to ${MAX_SEATS}, or leave it empty.`,
  )
  .transform((typed) => (typed ? Number(typed) : null));

/** An event's details as the form holds them. */
export const Draft = EventDetails.extend({ seats: TypedSeats }).required();
export type Draft = z.input<typeof Draft>;

export function draftOf(occurrence: Occurrence): Draft {
  const {
    title,
    placeName,
    place = null,
    description,
    time,
    repeat,
    seats,
    allowsPlusOnes = false,
    reminders = [],
  } = occurrence;
  // The last occurrence may have been moved past the end of its series.
  const isPastEnd = repeat?.until && repeat.until < dateOf(time.start);
  return {
    title,
    placeName,
    place,
    description,
    time: { ...time, repeat: isPastEnd ? { ...repeat, until: dateOf(time.start) } : repeat },
    seats: String(seats ?? ''),
    allowsPlusOnes,
    reminders,
  };
}

/** A single event like this one, on the same weekday in the first later week that is not past. */
export function copyOf(occurrence: Occurrence, today: string): Draft {
  const weeks = Math.max(1, Math.ceil(daysBetween(occurrence.time.start, today) / 7));
  return draftOf({ ...occurrence, time: movedBy(occurrence.time, 7 * weeks), repeat: undefined });
}

/** A repeat that merely followed the date does not count. */
export function isRepeatChanged(before: EventTime, after: EventTime): boolean {
  const followed = before.repeat && repeatMoved(before.repeat, dateOf(before.start), dateOf(after.start));
  return ![before.repeat, followed].some((each) => isSameRepeat(each, after.repeat));
}
