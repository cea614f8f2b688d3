import { type Position, type Thread, threadKey } from '@friends/core/sync/row';
import type { SpaceId } from '@friends/core/sync/space';
import type { BundleRef } from './bundles';
import type { KeyRange } from './ports';

/** Every key that starts with `prefix|`. */
export const under = (prefix: string): KeyRange => ({ from: `${prefix}|`, to: `${prefix}}` });

/** Holds the id of whoever is signed in. */
export const SIGNED_IN_KEY = 'signedIn';

export const UNTOLD_SIGN_OUT_KEY = 'untoldSignOut';

/** Where one person's data lies in the device store. Changing the outbox's layout needs a migration. */
export class StoreKeys {
  readonly replica: string;
  readonly outbox: string;
  readonly local: string;
  readonly uploads: string;
  readonly cursors: string;
  readonly rows: string;
  /** Absent until the first pull. */
  readonly toolsOff: string;

  constructor(personId: string) {
    this.replica = `replica|${personId}`;
    this.outbox = `outbox|${personId}`;
    this.local = `local|${personId}`;
    this.uploads = `uploads|${personId}`;
    this.cursors = `${this.replica}|cursor`;
    this.rows = `${this.replica}|row`;
    this.toolsOff = `${this.replica}|toolsOff`;
  }

  command(id: string): string {
    return `${this.outbox}|${id}`;
  }

  upload(id: string): string {
    return `${this.uploads}|${id}`;
  }

  cursor(space: SpaceId): string {
    return `${this.cursors}|${space}`;
  }

  /** An older app put each row here under its id, of which none starts with `#`. */
  bundle({ space, kind, number }: BundleRef): string {
    return `${this.rows}|${space}|${kind}|#${number}`;
  }

  /** Paged rows lie apart from the rest, so that start-up does not read them. */
  thread(thread: Thread): string {
    return `${this.replica}|paged|${threadKey(thread)}`;
  }

  pagedRow(thread: Thread, { sort, id }: Position): string {
    return `${this.thread(thread)}|${String(sort).padStart(16, '0')}|${id}`;
  }

  edge(thread: Thread): string {
    return `${this.replica}|edge|${threadKey(thread)}`;
  }

  contentsOf(space: SpaceId): KeyRange[] {
    return ['row', 'paged', 'edge'].map((part) => under(`${this.replica}|${part}|${space}`));
  }
}
