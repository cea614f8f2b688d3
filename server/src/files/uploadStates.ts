import { MAX_FILE_BYTES } from '@friends/core/files/limits';
import { type FileId, uploaderOf } from '@friends/core/sync/files';
import { MINUTE } from '@friends/core/time/durations';
import { sql } from 'kysely';
import { ApiFailure } from '../http/ApiFailure';
import type { Services } from '../Services';

export const MAX_OPEN_UPLOADS = 20;
/** An upload that has been still for longer takes up storage, but is not counted as open. */
const OPEN_MS = 10 * MINUTE;
/** What the smallest file costs, or there could be any number of them. */
const LEAST_COUNTED_BYTES = 4096;

/** Sets a file's room aside before its first byte, or refuses it. */
export async function beginUpload(
  { db, clock, settings }: Services,
  id: FileId,
  bytes: number,
): Promise<void> {
  if (bytes > MAX_FILE_BYTES) throw new ApiFailure('too_large');
  await db.transaction().execute(async (transaction) => {
    // Two uploads at once must not both get the last of the room.
    await sql`select pg_advisory_xact_lock(hashtextextended(${uploaderOf(id)}, 0))`.execute(transaction);
    const { used, open } = await transaction
      .selectFrom('files')
      .select([
        sql<number>`coalesce(sum(greatest(bytes, ${LEAST_COUNTED_BYTES})), 0)::bigint`.as('used'),
        sql<number>`count(*) filter (where state = 'uploading' and touched_at > ${new Date(clock.now() - OPEN_MS)})`.as(
          'open',
        ),
      ])
      .where('uploader', '=', uploaderOf(id))
      .where('state', 'in', ['uploading', 'arrived', 'ready'])
      .where('id', '<>', id)
      .executeTakeFirstOrThrow();
    if (used + bytes > settings.files.bytesPerPerson) throw new ApiFailure('storage_full');
    if (open >= MAX_OPEN_UPLOADS) throw new ApiFailure('too_many_requests');

    const begun = { state: 'uploading', bytes, touched_at: new Date(clock.now()) } as const;
    await transaction
      .insertInto('files')
      .values({ id, ...begun })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(begun).where('files.state', 'in', ['expected', 'uploading']),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiFailure('already_exists'));
  });
}

export async function touchUpload({ db, clock }: Services, id: FileId): Promise<void> {
  await db
    .updateTable('files')
    .set({ touched_at: new Date(clock.now()) })
    .where('id', '=', id)
    .execute();
}

export async function finishUpload({ db, clock }: Services, id: FileId): Promise<void> {
  await db
    .updateTable('files')
    .set({ state: 'arrived', due_at: new Date(clock.now()) })
    .where('id', '=', id)
    .where('state', '=', 'uploading')
    .execute();
}
