import { MAX_FILES_REVIEWED, reviewUploadsEndpoint } from '@friends/core/files/uploads';
import type { FileId } from '@friends/core/sync/files';
import { DAY } from '@friends/core/time/durations';
import type { UploadParts } from './parts';
import type { UploadRecord } from './UploadRecords';

/** A file that was picked and not sent may be waiting in another tab's composer. */
const UNSTARTED_KEPT_MS = DAY;

type Verdict = [UploadRecord, 'start' | 'abandon' | 'drop'];

const idsOf = (records: UploadRecord[]): FileId[] => records.map(({ id }) => id);

/** Those of the files whose ids occur anywhere in a command's input. */
export function namedIn(input: unknown, records: UploadRecord[]): UploadRecord[] {
  const text = records.length > 0 ? JSON.stringify(input) : '';
  return records.filter(({ id }) => text.includes(id));
}

/**
 * Tells the server of abandoned files, and decides on the others. Only the server knows of a command that
 * left just before the app was killed, so no copy is given up without asking it.
 */
export async function reviewUploads({ records, outbox, call, clock }: UploadParts): Promise<Verdict[]> {
  await records.reread();
  // The server can only fail a file that it has heard of, so its command goes first.
  const unheardOf = namedIn(outbox.all(), records.at('abandoned'));
  const abandoned = records
    .at('abandoned')
    .filter((record) => !unheardOf.includes(record))
    .slice(0, MAX_FILES_REVIEWED);
  const asked = [...records.at('kept'), ...records.at('started')].slice(0, MAX_FILES_REVIEWED);
  if (abandoned.length + asked.length === 0) return [];
  const inOutbox = idsOf(namedIn(outbox.all(), asked));
  const answer = await call(reviewUploadsEndpoint, { abandoned: idsOf(abandoned), asked: idsOf(asked) });
  if (!answer.ok) return [];

  const gone = new Set([...idsOf(abandoned), ...answer.value.removed]);
  const named = new Set([...inOutbox, ...answer.value.awaited]);
  return [...abandoned, ...asked].flatMap((record): Verdict[] => {
    if (gone.has(record.id)) return [[record, 'drop']];
    if (record.stage !== 'kept') return [];
    if (named.has(record.id)) return [[record, 'start']];
    return clock.now() - record.since > UNSTARTED_KEPT_MS ? [[record, 'abandon']] : [];
  });
}
