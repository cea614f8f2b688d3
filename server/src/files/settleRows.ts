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

/**
 * For both the commit that names a file and the one that ends its journey. Each holds the file's lock, so
 * whichever comes second sees the other. It gives way to other jobs, such as alerts.
 */
export const queueSettling = prepared(
  'queueSettling',
  `select graphile_worker.add_job('${settleRowsJob.name}', json_build_object('fileId', id), priority => 1)
   from files where id = any($1) and state in ('ready', 'failed', 'removed')`,
);

/** Tells the rows that wait for a file what has become of it. */
export async function settleRows({ db, engine, committer }: Services, fileId: FileId): Promise<void> {
  const uploader = uploaderOf(fileId);
  const refs = await db
    .selectFrom('file_refs as ref')
    .innerJoin('files', 'files.id', 'ref.file')
    .select(['ref.space', 'ref.kind', 'ref.id', 'files.facts'])
    .where('ref.file', '=', fileId)
    // A profile first, or its avatar could be copied, still waiting, over a membership's that is settled.
    .orderBy((column) => column('ref.home', '=', uploader), 'desc')
    .execute();

  for (const { facts, ...row } of refs) {
    const claimed = await readRows(engine, (reader) => waitingIn(reader, engine.model, row, fileId));
    if (!claimed) continue;
    const found: FileFacts = facts ?? { state: 'failed' };
    // Nothing in a recording says that it is a voice note.
    const type = claimed.type === 'voice' && found.type === 'audio' ? 'voice' : (found.type ?? claimed.type);
    const refusal = await committer.run(uploader, engine.model.settleFile, {
      ...row,
      fileId,
      facts: { ...found, type },
    });
    if (refusal && refusal !== 'not_found') throw new Error(`A row would not take its file: ${refusal}`);
  }
}

function waitingIn(reader: Reader, model: Model, ref: RowRef, fileId: FileId): Attachment | undefined {
  const kind = model.kinds.get(ref.kind);
  const data = kind && reader.get(kind, ref.space, ref.id)?.data;
  return Object.entries(data ?? {})
    .flatMap(([field, value]) => (kind?.files?.includes(field) ? (value ?? []) : []))
    .map((value) => Attachment.parse(value))
    .find(({ id, state }) => id === fileId && !state);
}
