import { erasedBy } from '@friends/core/sync/erasedThreads';
import { Uuid } from '@friends/core/ids';
import type { FileId } from '@friends/core/sync/files';
import { defineJob } from '@friends/core/sync/job';
import { rowKey } from '@friends/core/sync/row';
import { homeOf } from '@friends/core/sync/space';
import { ThreadAddress } from '@friends/core/sync/wire';
import { z } from 'zod';
import type { CommitHook, Engine } from '../sync/Engine';
import { inTransaction, prepared } from '../sync/sql';
import { lockFiles, removeUnnamed } from './fileEnds';
import { queueSettling, SETTLING_PRIORITY } from './settleRows';

const Erased = z.object({ home: Uuid, thread: ThreadAddress.optional() });

/** Drops the references of an erased home or thread, which may be too many for its own commit. */
export const dropRefsJob = defineJob({ name: 'dropFileRefs', payload: Erased });
/** After a commit that locked files: the worker passed those over, and may now have some to erase. */
export const wakeWorkerJob = defineJob({ name: 'wakeFileWorker', payload: z.object({}) });

const addJob = prepared('addFileJob', 'select graphile_worker.add_job($1, $2)');

// Also takes the locks of files that are known already, in the order of `lockFiles`.
const expectFiles = prepared(
  'expectFiles',
  `insert into files (id, touched_at) select id, $2 from unnest($1::text[]) id order by id collate "C"
   on conflict (id) do update set tries = files.tries where false`,
);

const changeRefs = prepared(
  'changeRefs',
  `with changes as (
     select * from json_to_recordset($1) as (
       home uuid, born bigint, "fileId" text, space text, kind text, id text, parent text, "isNamed" boolean)
   ),
   dropped as (
     delete from file_refs where file = any($2)
     and (file, space, kind, id) in (select "fileId", space, kind, id from changes where not "isNamed")
   )
   insert into file_refs (home, born, file, space, kind, id, parent)
   select home, born, "fileId", space, kind, id, parent from changes where "isNamed"
   on conflict do nothing`,
);

/** Keeps `file_refs` in step with the rows, and removes a file with its last reference. */
export function keepRefs({ clock }: Engine): CommitHook {
  return async (connection, { fileChanges, rows, erasedHomes }) => {
    const erased = [
      ...erasedHomes.map((home) => ({ home })),
      ...erasedBy(rows).map((thread) => ({ home: homeOf(thread.space), thread })),
    ];
    for (const payload of erased) await addJob(connection, dropRefsJob.name, JSON.stringify(payload));
    if (fileChanges.length === 0) return;

    const latest = new Map(fileChanges.map((change) => [change.fileId + rowKey(change), change]));
    const changes = [...latest.values()].map((change) => ({ ...change, home: homeOf(change.space) }));
    const idsWhere = (isNamed: boolean): FileId[] =>
      changes.filter((change) => change.isNamed === isNamed).map(({ fileId }) => fileId);
    const [named, unnamed] = [idsWhere(true), idsWhere(false)];
    const ids = [...new Set([...named, ...unnamed])];
    const now = new Date(clock.now());
    // Sent together, and run one after the other.
    await Promise.all([
      expectFiles(connection, ids, now),
      changeRefs(connection, JSON.stringify(changes), ids),
      named.length > 0 ? queueSettling(connection, named, SETTLING_PRIORITY.named) : Promise.resolve(),
      addJob(connection, wakeWorkerJob.name, '{}'),
    ]);
    if (unnamed.length > 0) await removeUnnamed(connection, unnamed, now);
  };
}

const dropSlice = prepared<{ file: FileId }>(
  'dropRefsSlice',
  `delete from file_refs where ctid = any(array(
     select ctid from file_refs
     where home = $1 and ($2::text is null or (space, kind, parent) = ($2, $3, $4)) limit 2000
   )) returning file`,
);

export async function dropRefs(
  { pool, clock }: Engine,
  { home, thread }: z.infer<typeof Erased>,
): Promise<void> {
  for (let count = Infinity; count > 0;) {
    count = await inTransaction(pool, 'read committed', async (connection) => {
      const dropped = await dropSlice(connection, home, thread?.space, thread?.kind, thread?.parent);
      const ids = dropped.map(({ file }) => file);
      await lockFiles(connection, ids);
      await removeUnnamed(connection, ids, new Date(clock.now()));
      return ids.length;
    });
  }
}
