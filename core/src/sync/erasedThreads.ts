import { defineJob } from './job';
import { defineKind, type StoredRow, type Thread } from './row';
import type { Reader } from './source';
import { ThreadAddress } from './wire';

/** One tombstone for a whole paged thread, which may be too long for a tombstone each. */
export const ErasedThread = defineKind({ name: 'erasedThread', schema: ThreadAddress });

/** Takes the thread's rows out of the database. */
export const eraseThreadJob = defineJob({ name: 'eraseThread', payload: ThreadAddress });

export const erasureId = ({ kind, parent }: Thread): string => `${kind}/${parent}`;

export const isErased = (reader: Reader, thread: Thread): boolean =>
  reader.get(ErasedThread, thread.space, erasureId(thread)) !== undefined;

/** The threads that these rows erase. */
export function erasedBy(rows: readonly StoredRow[]): Thread[] {
  return rows.filter(({ kind }) => kind === ErasedThread.name).map(({ data }) => ThreadAddress.parse(data));
}
