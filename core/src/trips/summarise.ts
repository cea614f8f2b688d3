import { uploaderOf } from '../sync/files';
import type { Transaction } from '../sync/transaction';
import { firstVisits } from './explored';
import { stopsOf, Trip, type TripRow } from './rows';

/** Call it after any change to a trip's stops. */
export function summarise(tx: Transaction, trip: TripRow): void {
  const stops = stopsOf(tx, trip).map(({ data }) => data);
  const visits = stops.flatMap(({ place: { country, city = '', point }, date }) =>
    country && point ? { country, city, point, date } : [],
  );
  // Only its uploader can attach a photo, so the cover stays or becomes one of the actor's.
  const was = trip.data.cover;
  const first = stops
    .flatMap(({ photos }) => photos)
    .find(({ id }) => id === was?.id || uploaderOf(id) === tx.actor);
  const cover = first?.id === was?.id ? was : (first ?? null);
  tx.update(Trip, trip, { stopCount: stops.length, visits: firstVisits(visits), cover });
}
