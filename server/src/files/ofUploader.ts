import type { PersonId } from '@friends/core/ids';
import type { FileId } from '@friends/core/sync/files';
import type { RowRef } from '@friends/core/sync/row';
import type { Engine } from '../sync/Engine';
import { giveUp } from './fileEnds';
import { wakeWorkerJob } from './keepRefs';

const SLICE = 100;

/** Every id of one uploader's files sorts between these. */
const idRange = (uploader: PersonId): [string, string] => [`${uploader}_`, `${uploader}~`];

/** The rows of these kinds that name a file of this person's, a slice at a time. */
export async function* rowsNamingFilesOf(
  { pool }: Engine,
  uploader: PersonId,
  kinds: string[],
): AsyncGenerator<RowRef[]> {
  const [first, end] = idRange(uploader);
  for (let after = [first, '', '', '']; ;) {
    const { rows } = await pool.query<RowRef & { file: FileId }>(
      `select file, space, kind, id from file_refs
       where file < $1 and kind = any($2) and (file, space, kind, id) > ($3, $4, $5, $6)
       order by file, space, kind, id limit ${SLICE}`,
      [end, kinds, ...after],
    );
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    after = [last.file, last.space, last.kind, last.id];
  }
}

/** Ends a person's unfinished uploads, and removes their files that no row names. */
export async function giveUpAllOf(engine: Engine, uploader: PersonId): Promise<void> {
  const { rows } = await engine.pool.query<{ id: FileId }>(
    `select id from files where id between $1 and $2 and state <> 'removed'
     and (state in ('expected', 'uploading') or not exists (select from file_refs where file = files.id))`,
    idRange(uploader),
  );
  while (rows.length > 0)
    await giveUp(
      engine,
      rows.splice(-SLICE).map(({ id }) => id),
    );
  await engine.pool.query('select graphile_worker.add_job($1)', [wakeWorkerJob.name]);
}
