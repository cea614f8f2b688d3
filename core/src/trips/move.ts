import { type Audience, spaceFor } from '../people/rows';
import { homeOf, type SpaceId } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { Stop, type StopRow, stopsOf, Trip, type TripRow } from './rows';

// Whoever doesn't read the new space loses the rows, and with them the photos.

export function moveStop(tx: Transaction, stop: StopRow, space: SpaceId, deletedAt: number | null): void {
  tx.put(Stop, space, { id: stop.id, parent: stop.parent, data: { ...stop.data, deletedAt } });
  if (space !== stop.space) tx.remove(Stop, stop);
}

export function moveTrip(
  tx: Transaction,
  trip: TripRow,
  audience: Audience,
  deleted = trip.data.deleted,
): void {
  const space = spaceFor(audience, homeOf(trip.space));
  tx.put(Trip, space, { id: trip.id, data: { ...trip.data, deleted } });
  if (space === trip.space) return;
  for (const stop of stopsOf(tx, trip)) moveStop(tx, stop, space, null);
  tx.remove(Trip, trip);
}
