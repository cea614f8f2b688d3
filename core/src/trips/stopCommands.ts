import { z } from 'zod';
import { recordActivity } from '../activity/rows';
import { mayRemove } from '../albums/views';
import { Uuid } from '../ids';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import { FileId, NewPhoto } from '../sync/files';
import { homeOf, mainSpace, type SpaceId } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { inTrips, withCopy } from './access';
import { emptyBinLater } from './bin';
import { MAX_STOP_PHOTOS, MAX_STOPS } from './limits';
import { moveStop } from './move';
import { isGroupTrip, Stop, StopDetails, stopRowId, stopsOf, TripRef, type TripRow } from './rows';
import { summarise } from './summarise';

const StopRef = TripRef.extend({ stopId: Uuid });
export type StopRef = z.infer<typeof StopRef>;

const NewPhotos = z.array(NewPhoto).max(MAX_STOP_PHOTOS).default([]);

const binOf = ({ space }: TripRow): SpaceId => mainSpace(homeOf(space));

const isFull = (tx: Transaction, trip: TripRow): boolean => stopsOf(tx, trip).length >= MAX_STOPS;

function changeStop(
  tx: Transaction,
  ref: StopRef,
  change: (trip: TripRow, rowId: string) => Refusal | void,
): Refusal | void {
  return withCopy(tx, ref, (trip) => change(trip, stopRowId(trip.id, ref.stopId)) ?? summarise(tx, trip));
}

export const addStop = defineCommand({
  name: 'addStop',
  input: StopRef.extend({ details: StopDetails, photos: NewPhotos }),
  ...inTrips,
  run: ({ details, photos, ...ref }, tx) =>
    changeStop(tx, ref, (trip, id) => {
      if (isFull(tx, trip)) return 'too_many_stops';
      const data = { ...details, photos, addedBy: tx.actor, addedAt: tx.at, deletedAt: null };
      tx.create(Stop, trip.space, { id, parent: trip.id, data });
      if (isGroupTrip(trip)) recordActivity(tx, ref.groupId, { type: 'stopAdded', subjectId: trip.id });
      else tx.tell('tripStop', Stop, trip.space, id);
    }),
});

/** Only by whoever added it, since it stands under their name. */
export const editStop = defineCommand({
  name: 'editStop',
  input: StopRef.extend({
    changes: StopDetails.partial(),
    addedPhotos: NewPhotos,
    removedPhotos: z.array(FileId).max(MAX_STOP_PHOTOS).default([]),
  }),
  ...inTrips,
  run: ({ changes, addedPhotos, removedPhotos, ...ref }, tx) =>
    changeStop(tx, ref, (trip, id) => {
      const stop = tx.get(Stop, trip.space, id);
      if (!stop || stop.data.deletedAt) return 'not_found';
      if (stop.data.addedBy !== tx.actor) return 'not_allowed';
      const photos = [
        ...stop.data.photos.filter((photo) => !removedPhotos.includes(photo.id)),
        ...addedPhotos,
      ];
      if (photos.length > MAX_STOP_PHOTOS) return 'too_many_stop_photos';
      tx.update(Stop, stop, { ...changes, photos });
    }),
});

export const deleteStop = defineCommand({
  name: 'deleteStop',
  input: StopRef,
  ...inTrips,
  run: (ref, tx) =>
    changeStop(tx, ref, (trip, id) => {
      const stop = tx.get(Stop, trip.space, id);
      if (!stop || stop.data.deletedAt) return;
      if (!mayRemove(tx, stop, tx.actor)) return 'not_allowed';
      moveStop(tx, stop, binOf(trip), tx.now);
      emptyBinLater(tx, trip);
    }),
});

export const restoreStop = defineCommand({
  name: 'restoreStop',
  input: StopRef,
  ...inTrips,
  run: (ref, tx) =>
    changeStop(tx, ref, (trip, id) => {
      const stop = tx.get(Stop, trip.space, id) ?? tx.get(Stop, binOf(trip), id);
      if (!stop) return 'not_found';
      if (!mayRemove(tx, stop, tx.actor)) return 'not_allowed';
      if (stop.data.deletedAt && isFull(tx, trip)) return 'too_many_stops';
      moveStop(tx, stop, trip.space, null);
    }),
});
