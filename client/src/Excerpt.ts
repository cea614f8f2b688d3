import type { Kind, Position, Row, Thread } from '@friends/core/sync/row';
import type { View } from '@friends/core/sync/source';
import { type Page, PAGE_SIZE, pageEndpoint } from '@friends/core/sync/wire';
import { batch, signal, type Signal } from '@preact/signals-core';
import type { HeldSpace } from './HeldSpace';
import type { PagerParts } from './Pager';

/** What lies beyond one end of an excerpt. */
export type Beyond = 'more' | 'loading' | 'failed' | 'nothing';

/**
 * The part of a numbered thread around one row, without the rows between it and the newest. It grows both
 * ways, and is kept only in memory. Everything here is followed like a session's `view`.
 */
export class Excerpt<Data extends object> {
  private readonly places = signal<readonly Position[]>([]);
  private readonly before = signal<Beyond>('more');
  private readonly after = signal<Beyond>('more');
  private readonly held: HeldSpace | undefined;

  constructor(
    private readonly parts: PagerParts,
    private readonly view: View,
    private readonly kind: Kind<Data>,
    private readonly thread: Thread,
    private readonly middle: number,
  ) {
    this.held = parts.replica.spaces.get(thread.space);
  }

  /** Oldest first. Undefined once the space was fetched afresh, which needs a new excerpt. */
  rows(): Row<Data>[] | undefined {
    const newest = this.newest();
    if (!this.isCurrent()) return undefined;
    const end = this.places.value.at(-1)?.sort ?? 0;
    const own = this.places.value.flatMap(({ id }) => this.view.get(this.kind, this.thread.space, id) ?? []);
    return this.newer() === 'nothing' ? [...own, ...newest.filter(({ sort }) => sort > end)] : own;
  }

  /** Until the first page is in, this also tells how that is going. */
  older(): Beyond {
    return this.before.value;
  }

  /** `nothing` once it has joined up with the newest rows, which it then follows. */
  newer(): Beyond {
    const [end, [next]] = [this.places.value.at(-1), this.newest()];
    return end && next && next.sort <= end.sort + 1 ? 'nothing' : this.after.value;
  }

  /** The first call loads the page around the middle. */
  async loadOlder(): Promise<void> {
    const sort = this.places.peek()[0]?.sort ?? this.middle + PAGE_SIZE / 2;
    await this.grow(this.before, sort, Math.min(sort - 1, this.middle));
  }

  async loadNewer(): Promise<void> {
    const end = this.places.peek().at(-1);
    if (end && this.newer() !== 'nothing')
      await this.grow(this.after, end.sort + PAGE_SIZE + 1, end.sort + 1);
  }

  private newest(): Row<Data>[] {
    return this.view.list(this.kind, this.thread.space, this.thread.parent);
  }

  private isCurrent(): boolean {
    return this.held === this.parts.replica.spaces.get(this.thread.space);
  }

  private async grow(side: Signal<Beyond>, below: number, downTo: number): Promise<void> {
    const { held } = this;
    if (!held || side.peek() === 'loading' || side.peek() === 'nothing') return;
    side.value = 'loading';
    const page = await this.fetch(held, { sort: below, id: '' }, downTo);
    batch(() => {
      if (!page || !this.isCurrent()) return void (side.value = 'failed');
      const added = page.rows.map((row) => held.keep(row));
      const byId = new Map([...this.places.peek(), ...added].map(({ id, sort }) => [id, { id, sort }]));
      this.places.value = [...byId.values()].sort((a, b) => a.sort - b.sort);
      side.value = 'more';
      if (!page.hasOlder) this.before.value = 'nothing';
      this.parts.onLoaded();
    });
  }

  /** The disk's page is used only if it goes back far enough to leave no hole. */
  private async fetch({ cursor }: HeldSpace, before: Position, downTo: number): Promise<Page | undefined> {
    const { stored, store, call } = this.parts;
    const { thread } = this;
    const fromDisk = await store
      .transact((tx) => stored.readPage(tx, thread, before, PAGE_SIZE, cursor))
      .catch(() => undefined);
    if (fromDisk && (!fromDisk.hasOlder || fromDisk.rows.some(({ sort }) => sort <= downTo))) return fromDisk;
    const answer = await call(pageEndpoint, { thread, before, floor: cursor.floor });
    return answer.ok ? answer.value : undefined;
  }
}
