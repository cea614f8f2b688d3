import { setAlarm } from '../reminders/alarms';
import { keptUntil, sweepOf } from '../reminders/sweep';
import { homeOf, mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { Stop, Trip, type TripRow } from './rows';

/** Removes a deleted trip or stop for good, and its photos with it. */
export const tripBin = sweepOf('tripBin', (reader, { space, id }) => {
  const trip = reader.get(Trip, space, id);
  const at = keptUntil(trip?.data.deleted?.at);
  // One by one: an erased thread is closed for ever, and a group's trip may be copied again.
  const stops = reader
    .list(Stop, space, id)
    .map((row) => ({ kind: Stop, row, at: Math.min(at, keptUntil(row.data.deletedAt)) }));
  return trip ? [...stops, { kind: Trip, row: trip, at }] : stops;
});

export const emptyBinLater = (tx: Transaction, { space, id }: TripRow): void =>
  setAlarm(tx, tripBin, { space: mainSpace(homeOf(space)), id });
