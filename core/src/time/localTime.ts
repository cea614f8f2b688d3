import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';

/** `2027-01-08`: the same day everywhere. */
export const PlainDate = z.iso.date('Pick a date.').regex(/^(19|2[01])/, 'Pick a year from 1900 to 2199.');

/** `2027-01-08T19:00`: a wall-clock time, which needs a zone to be an instant. Sorts as text. */
export const LocalTime = z
  .string()
  .regex(/^.{10}T([01]\d|2[0-3]):[0-5]\d$/, 'Pick a date and a time.')
  .refine((value) => PlainDate.safeParse(dateOf(value)).success, 'Pick a date and a time.');

/** When a reminder for a whole day is given. */
export const MORNING = '09:00';

/** An IANA zone such as `Europe/Amsterdam`. */
export const Zone = z
  .string()
  .regex(/^[A-Za-z][\w+/-]{0,63}$/)
  .refine(isKnownZone);

function isKnownZone(zone: string): boolean {
  try {
    toLocalTime(0, zone);
    return true;
  } catch {
    return false;
  }
}

export function dateOf(localTime: string): string {
  return localTime.slice(0, 10);
}

export function toInstant(localTime: string, zone: string): number {
  return Temporal.PlainDateTime.from(localTime).toZonedDateTime(zone).epochMilliseconds;
}

export function toLocalTime(instant: number, zone: string): string {
  return Temporal.Instant.fromEpochMilliseconds(instant)
    .toZonedDateTimeISO(zone)
    .toPlainDateTime()
    .toString({ smallestUnit: 'minute' });
}
