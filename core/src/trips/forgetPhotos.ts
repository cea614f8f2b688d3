import { uploaderOf } from '../sync/files';
import type { RowRef } from '../sync/row';
import type { Transaction } from '../sync/transaction';
import { Stop } from './rows';

/** A deleted account's stops stay in a group's trip, without their photos. */
export function forgetStopPhotos(tx: Transaction, { space, id }: RowRef): void {
  const stop = tx.get(Stop, space, id);
  if (stop)
    tx.update(Stop, stop, { photos: stop.data.photos.filter((photo) => uploaderOf(photo.id) !== tx.actor) });
}
