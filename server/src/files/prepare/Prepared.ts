import type { FileVersion } from '@friends/core/files/addresses';
import type { FileFacts } from '@friends/core/sync/files';
import type { Versions } from '../tables';

/** For all that is not a picture, video or recording that the server has rewritten. */
export const OPAQUE_MIME = 'application/octet-stream';

export interface Task {
  source: string;
  /** Gets one file for each version, named after it. */
  folder: string;
}

/** What was found in one kind of file, and the type of each version that was written. */
export interface Findings {
  facts: Omit<FileFacts, 'state' | 'bytes'>;
  mimes: Partial<Record<FileVersion, string>>;
  /** The camera's time in ISO form, with its offset if the file has one. */
  takenAt?: string;
}

export interface Prepared extends Pick<Findings, 'takenAt'> {
  facts: FileFacts;
  versions: Versions;
}

/** `unsupported_format`: it may hold a location that the server can't be sure to remove. */
type Reason = 'too_large' | 'too_many_pixels' | 'unsupported_format' | 'damaged';

export type Outcome = Prepared | { refusal: Reason };

/** The fault is in the file, so trying again would not help. */
export class Unusable extends Error {
  constructor(readonly reason: Reason) {
    super(reason);
  }
}
