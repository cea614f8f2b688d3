import { type Position, type Thread, threadKey } from '@friends/core/sync/row';
import { PAGE_SIZE, pageEndpoint } from '@friends/core/sync/wire';
import { batch } from '@preact/signals-core';
import type { HeldSpace, Window } from './HeldSpace';
import type { DeviceStore } from './ports';
import type { Replica } from './Replica';
import { sharedReads } from './sharedReads';
import type { StoredReplica } from './StoredReplica';
import type { Call, History } from './types';

const AFTER_THE_NEWEST: Position = { sort: Number.MAX_SAFE_INTEGER, id: '' };

export interface PagerParts {
  replica: Replica;
  stored: StoredReplica;
  store: DeviceStore;
  call: Call;
  /** Pending commands may come out differently once more rows are known. */
  onLoaded(): void;
}

/** Brings pages of a thread into memory, from the disk if it has them and else from the server. */
export class Pager {
  private readonly loads = new WeakMap<Window, Promise<void>>();
  private readonly unannounced: Thread[] = [];
  private readonly read: DeviceStore['transact'];

  constructor(private readonly parts: PagerParts) {
    this.read = sharedReads(parts.store);
  }

  history(thread: Thread): History {
    this.parts.replica.changes.follow(thread.kind, thread.space);
    return this.open(thread)?.history ?? 'complete';
  }

  /** The first look at a thread starts loading its newest page. */
  open(thread: Thread): Window | undefined {
    const held = this.parts.replica.spaces.get(thread.space);
    const known = held?.windows.get(threadKey(thread));
    if (known || !held?.isFromDisk) return known;
    const window: Window = { history: 'opening' };
    held.windows.set(threadKey(thread), window);
    this.loads.set(window, this.load(held, thread, window, PAGE_SIZE));
    return window;
  }

  async loadOlder(thread: Thread, size = PAGE_SIZE): Promise<void> {
    const held = this.parts.replica.spaces.get(thread.space);
    const window = this.open(thread);
    if (!held || !window) return;
    if (window.history === 'hasOlder' || window.history === 'failed') {
      window.history = 'loading';
      this.loads.set(window, this.load(held, thread, window, size));
      this.parts.replica.changes.announce(thread.kind, thread.space);
    }
    await this.loads.get(window);
  }

  private async load(
    held: HeldSpace,
    { space, kind, parent }: Thread,
    window: Window,
    size: number,
  ): Promise<void> {
    const { replica, stored, store, call } = this.parts;
    const thread = { space, kind, parent };
    const { sort, id } = window.oldest ?? AFTER_THE_NEWEST;
    const before = { sort, id };
    const asked = held.cursor;

    const fromDisk = await this.read((tx) => stored.readPage(tx, thread, before, size, asked)).catch(
      () => undefined,
    );
    const answer = fromDisk
      ? undefined
      : await call(pageEndpoint, { thread, before, size, floor: asked.floor });
    if (replica.spaces.get(space) !== held) return;

    const page = answer?.ok ? answer.value : fromDisk;
    const rows = page?.rows.map((row) => held.keep(row)) ?? [];
    if (page) window.oldest = page.hasOlder ? (rows.at(-1) ?? before) : undefined;
    window.history = !page ? 'failed' : page.hasOlder ? 'hasOlder' : 'complete';
    if (answer?.ok) {
      const { cursor } = held;
      // A page that the disk could not take is fetched again when it is next needed.
      store
        .transact((tx) => stored.writePage(tx, thread, before, cursor, { ...answer.value, rows }))
        .catch(() => {});
    }
    await this.announce(thread);
  }

  /** Together with the other pages that came in the same read. */
  private async announce(thread: Thread): Promise<void> {
    this.unannounced.push(thread);
    await Promise.resolve();
    const threads = this.unannounced.splice(0);
    if (threads.length === 0) return;
    batch(() => {
      for (const { kind, space } of threads) this.parts.replica.changes.announce(kind, space);
      this.parts.onLoaded();
    });
  }
}
