import { type Reminder, setAlarm, type Subject } from '../reminders/alarms';
import type { Reader } from '../sync/source';
import { homeOf, mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { DAY } from '../time/durations';
import { Stop, Trip, type TripRow } from './rows';

export const DAYS_KEPT = 30;

const dueAfter = (deletedAt: number): number => deletedAt + DAYS_KEPT * DAY;

function deletionsIn(reader: Reader, { space, id }: Subject): number[] {
  const ofStops = reader.list(Stop, space, id).flatMap(({ data }) => data.deletedAt ?? []);
  return ofStops.concat(reader.get(Trip, space, id)?.data.deleted?.at ?? []);
}

/** Removes a deleted trip or stop for good, and its photos with it. */
export const tripBin: Reminder = {
  type: 'tripBin',
  next(reader, subject, after) {
    const times = deletionsIn(reader, subject)
      .map(dueAfter)
      .filter((at) => at > after);
    return times.length > 0 ? { at: Math.min(...times), lapsesAt: Infinity } : undefined;
  },
  ring(tx, { space, id }) {
    const isDue = (deletedAt?: number | null): boolean => dueAfter(deletedAt ?? Infinity) <= tx.now;
    const trip = tx.get(Trip, space, id);
    const isTripDue = trip && isDue(trip.data.deleted?.at);
    // One by one: an erased thread is closed for ever, and a group's trip may be copied again.
    for (const stop of tx.list(Stop, space, id))
      if (isTripDue || isDue(stop.data.deletedAt)) tx.remove(Stop, stop);
    if (isTripDue) tx.remove(Trip, trip);
  },
};

export const emptyBinLater = (tx: Transaction, { space, id }: TripRow): void =>
  setAlarm(tx, tripBin, { space: mainSpace(homeOf(space)), id });
