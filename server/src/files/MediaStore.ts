import type { Readable } from 'node:stream';
import type { FileVersion } from '@friends/core/files/addresses';
import type { FileId } from '@friends/core/sync/files';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where prepared files lie. Each method is safe to repeat. */
export interface MediaStore {
  /** Stores the local file at `path`, whole. */
  put(id: FileId, version: FileVersion, path: string): Promise<void>;
  /** Rejects, before any byte, if it can't be had. */
  read(id: FileId, version: FileVersion, range?: ByteRange): Promise<Readable>;
  /** Removes all its versions. */
  remove(id: FileId): Promise<void>;
}
