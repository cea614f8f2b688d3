import { copyFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { FILE_VERSIONS } from '@friends/core/files/addresses';
import { FileFacts } from '@friends/core/sync/files';
import type { Versions } from '../tables';
import { type Findings, OPAQUE_MIME, type Outcome, type Task, Unusable } from './Prepared';
import { preparePhoto } from './preparePhoto';
import { prepareRecording } from './prepareRecording';
import { sniff } from './sniff';

/** Writes every version of a file that others may fetch. Rejects only if the fault is the disk's. */
export async function prepareFile(task: Task): Promise<Outcome> {
  try {
    const { facts, mimes, takenAt } = await writeVersions(task);
    const versions: Versions = {};
    for (const version of FILE_VERSIONS) {
      const mime = mimes[version];
      if (mime) versions[version] = { mime, bytes: (await stat(join(task.folder, version))).size };
    }
    return {
      facts: FileFacts.parse({ ...facts, state: 'ready', bytes: versions.original?.bytes }),
      versions,
      takenAt,
    };
  } catch (error) {
    if (error instanceof Error && 'syscall' in error) throw error;
    return { refusal: error instanceof Unusable ? error.reason : 'damaged' };
  }
}

async function writeVersions(task: Task): Promise<Findings> {
  const { family, mime } = await sniff(task.source);
  if (family === 'photo') return preparePhoto(task, mime);
  if (family === 'recording') return prepareRecording(task);
  await copyFile(task.source, join(task.folder, 'original'));
  return { facts: { type: 'file' }, mimes: { original: OPAQUE_MIME } };
}
