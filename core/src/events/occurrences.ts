import { toInstant } from '../time/localTime';
import type { EventRow } from './rows';

export interface Occurrence {
  /** Stays the same when the occurrence is moved. */
  key: string;
  startsAt: number;
  endsAt: number | null;
}

// Zone arithmetic is slow and an event's data never changes in place.
const known = new WeakMap<EventRow['data'], Occurrence[]>();

/** Screens and answers deal in occurrences, never in the event's own time. A one-off event has one. */
export function occurrencesOf({ data }: EventRow): Occurrence[] {
  const { start, end, zone } = data.time;
  const occurrences = known.get(data) ?? [
    {
      key: data.firstOccurrence,
      startsAt: toInstant(start, zone),
      endsAt: end === null ? null : toInstant(end, zone),
    },
  ];
  known.set(data, occurrences);
  return occurrences;
}
