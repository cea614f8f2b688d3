import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileId } from '@friends/core/sync/files';
import type { Settings } from '../settings';

/** Files lie here as they were sent, location and all, until they are prepared. Nothing serves it. */
export const uploadFolder = ({ files }: Settings): string => join(files.directory, 'uploads');

export const uploadPath = (settings: Settings, id: FileId): string => join(uploadFolder(settings), id);

/** For a file's versions, on their way to the store. */
export const workFolder = (settings: Settings, id: FileId): string => `${uploadPath(settings, id)}.versions`;

export async function removeUpload(settings: Settings, id: FileId): Promise<void> {
  const tusNotes = `${uploadPath(settings, id)}.json`;
  for (const path of [uploadPath(settings, id), tusNotes, workFolder(settings, id)])
    await rm(path, { recursive: true, force: true });
}
