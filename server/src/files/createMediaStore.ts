import { join } from 'node:path';
import type { Settings } from '../settings';
import type { MediaStore } from './MediaStore';
import { createDiskStore } from './stores/diskStore';
import { createS3Store } from './stores/s3Store';

export function createMediaStore({ files }: Settings): MediaStore {
  return files.s3 ? createS3Store(files.s3) : createDiskStore(join(files.directory, 'files'));
}
