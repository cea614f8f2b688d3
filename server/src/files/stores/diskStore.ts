import { copyFile, mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileId } from '@friends/core/sync/files';
import { flushToDisk } from '../flushToDisk';
import type { MediaStore } from '../MediaStore';

export function createDiskStore(directory: string): MediaStore {
  const folderOf = (id: FileId): string => join(directory, ...id.split('_'));
  return {
    async put(id, version, path) {
      await mkdir(folderOf(id), { recursive: true, mode: 0o700 });
      await copyFile(path, join(folderOf(id), version));
      await flushToDisk(join(folderOf(id), version));
    },
    read: async (id, version, range) => (await open(join(folderOf(id), version))).createReadStream(range),
    remove: (id) => rm(folderOf(id), { recursive: true, force: true }),
  };
}
