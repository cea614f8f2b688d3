import type { Cursor } from './wire';

export interface Digest {
  /** A checksum of which spaces are read, and from which floors. */
  access: number;
  /** The sum of their heads. */
  changes: number;
}

export function digestOf(cursors: readonly Cursor[]): Digest {
  const digest = { access: 0, changes: 0 };
  for (const { space, floor, seq } of cursors) {
    // A home's id starts with random digits, which is all the hashing that this needs.
    digest.access =
      (digest.access + Math.imul(Number.parseInt(space, 16) | 1, 2 * (floor + space.length) + 1)) | 0;
    digest.changes += seq;
  }
  return digest;
}
