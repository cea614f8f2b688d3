import { Attachment, type FileFacts, FileId, uploaderOf } from '@friends/core/sync/files';
import { defineJob } from '@friends/core/sync/job';
import type { Model } from '@friends/core/sync/model';
import type { RowRef } from '@friends/core/sync/row';
import type { Reader } from '@friends/core/sync/source';
import { z } from 'zod';
import type { Services } from '../Services';
import { readRows } from '../sync/readRows';
import { prepared } from '../sync/sql';

export const settleRowsJob = defineJob({ name: 'settleFileRows', payload: z.object({ fileId: FileId }) });

/** Both give way to other jobs, such as alerts. Naming files again and again holds up nobody's new photo. */
export const SETTLING_PRIORITY = { ended: 1, named: 2 };

/**
 * For both the commit that names a file and the one that ends its journey. Each holds the file's lock, so
 * whichever comes second sees the other.
 */
export const queueSettling = prepared(
  'queueSettling',
  `select graphile_worker.add_job('${settleRowsJob.name}', json_build_object('fileId', id), priority => $2)
   from files where id = any($1) and state in ('ready', 'failed', 'removed')`,
);

/** Tells the rows that wait for a file what has become of it. */
export async function settleRows(services: Services, fileId: FileId): Promise<void> {
  const { db } = services;
  const refs = await db
    .selectFrom('file_refs as ref')
    .innerJoin('files', 'files.id', 'ref.file')
    .select(['ref.space', 'ref.kind', 'ref.id', 'files.facts'])
    .where('ref.file', '=', fileId)
    .where('ref.is_settled', '=', false)
    // A profile first, or its avatar could be copied, still waiting, over a membership's that is settled.
    .orderBy((column) => column('ref.home', '=', uploaderOf(fileId)), 'desc')
    .execute();

  for (const { facts, ...row } of refs) {
    await settleRow(services, row, fileId, facts ?? { state: 'failed' });
    await db
      .updateTable('file_refs')
      .set({ is_settled: true })
      .where((columns) => columns.and({ ...row, file: fileId }))
      .execute();
  }
}

async function settleRow(
  { engine, committer }: Services,
  row: RowRef,
  fileId: FileId,
  found: FileFacts,
): Promise<void> {
  const claimed = await readRows(engine, (reader) => waitingIn(reader, engine.model, row, fileId));
  if (!claimed) return;
  // Nothing in a recording says that it is a voice note.
  const type = claimed.type === 'voice' && found.type === 'audio' ? 'voice' : (found.type ?? claimed.type);
  const refusal = await committer.run(uploaderOf(fileId), engine.model.settleFile, {
    ...row,
    fileId,
    facts: { ...found, type },
  });
  if (refusal && refusal !== 'not_found') throw new Error(`A row would not take its file: ${refusal}`);
}

function waitingIn(reader: Reader, model: Model, ref: RowRef, fileId: FileId): Attachment | undefined {
  const kind = model.kinds.get(ref.kind);
  const data = kind && reader.get(kind, ref.space, ref.id)?.data;
  return Object.entries(data ?? {})
    .flatMap(([field, value]) => (kind?.files?.includes(field) ? (value ?? []) : []))
    .map((value) => Attachment.parse(value))
    .find(({ id, state }) => id === fileId && !state);
}
