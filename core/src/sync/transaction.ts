import type { PersonId } from '../ids';
import type { Refusal } from '../refusal';
import type { Job, QueuedJob } from './job';
import { Layer } from './layer';
import type { Kind, Row, RowRef, StoredRow, Thread } from './row';
import { type ListRef, Reader, type Source } from './source';
import { homeOf, type SpaceId } from './space';

/** All that a command may know besides its input and the rows. */
export interface Circumstances {
  /** A new row takes its id from the input, or from this and a stable key. */
  commandId: string;
  actor: PersonId;
  /** When the person acted, by their device's clock; the server clamps it. */
  at: number;
  /** When the server took the command. On a device, the same as `at`. */
  now: number;
}

interface NewRow<Data> {
  id: string;
  parent?: string;
  /** Shows the row to exactly those who see this other row of its space, as a reaction needs. */
  bornWith?: Row<unknown>;
  data: Data;
}

/** One command's reads and writes. The writes are dropped if the command is refused. */
export class Transaction extends Reader implements Circumstances {
  readonly commandId: string;
  readonly actor: PersonId;
  readonly at: number;
  readonly now: number;
  readonly jobs: QueuedJob[] = [];
  readonly erasedHomes: string[] = [];
  /** Set by a write that must not happen, so that no command has to remember the check. */
  refusal: Refusal | undefined;
  private readonly layer: Layer;
  private readonly fence: HomeFence;

  constructor(source: Source, homes: readonly string[], { commandId, actor, at, now }: Circumstances) {
    const fence = new HomeFence(source, homes);
    const layer = new Layer(fence);
    super(layer);
    this.fence = fence;
    this.layer = layer;
    this.commandId = commandId;
    this.actor = actor;
    this.at = at;
    this.now = now;
  }

  /** Refuses the command if the id is taken, or ever was. */
  create<Data extends object>(kind: Kind<Data>, space: SpaceId, row: NewRow<NoInfer<Data>>): void {
    if (this.layer.row({ space, kind: kind.name, id: row.id })) this.refusal ??= 'already_exists';
    else this.insert(kind, space, row);
  }

  /** Creates or replaces. For derived ids, such as one person's answer to one occurrence. */
  put<Data extends object>(kind: Kind<Data>, space: SpaceId, row: NewRow<NoInfer<Data>>): void {
    const existing = this.layer.row({ space, kind: kind.name, id: row.id });
    if (existing) this.write(kind, existing, row.data);
    else this.insert(kind, space, row);
  }

  /** Changes the given fields; one that is undefined stays as it is. */
  update<Data extends object>(kind: Kind<Data>, row: Row<Data>, changes: Partial<NoInfer<Data>>): void {
    const given = Object.entries(changes).filter(([, value]) => value !== undefined);
    this.write(kind, row, { ...this.layer.row(row)?.data, ...Object.fromEntries(given) });
  }

  /** Leaves a tombstone, for the row and for its children. */
  remove(kind: Kind, row: Row<object>): void {
    for (const childKind of kind.children ?? [])
      for (const child of this.list(childKind, row.space, row.id)) this.remove(childKind, child);
    this.write(kind, row, null);
  }

  /** Forgets all that a home holds. Its id can never be used again. */
  eraseHome(home: string): void {
    this.fence.admit(home);
    this.erasedHomes.push(home);
  }

  enqueue<Payload>(job: Job<Payload>, payload: NoInfer<Payload>, runAt: number | null = null): void {
    this.jobs.push({ name: job.name, payload, runAt });
  }

  written(): StoredRow[] {
    return this.layer.written();
  }

  private insert(kind: Kind, space: SpaceId, { id, parent = '', bornWith, data }: NewRow<object>): void {
    const next = this.head(space) + 1;
    const sort = kind.paged ? this.lastSort(kind, space, parent) + 1 : next;
    this.write(kind, { space, id, parent, sort, born: bornWith?.born ?? next }, data);
  }

  private write(kind: Kind, row: Omit<StoredRow, 'kind' | 'seq' | 'data'>, data: object | null): void {
    if (data && !kind.schema.safeParse(data).success) this.refusal ??= 'invalid';
    const { space, id, parent, sort, born } = row;
    this.layer.put({ space, kind: kind.name, id, parent, sort, seq: this.head(space) + 1, born, data });
  }
}

/** Only declared homes are locked, so touching another is a bug. */
class HomeFence implements Source {
  constructor(
    private readonly source: Source,
    private readonly homes: readonly string[],
  ) {}

  admit(home: string): Source {
    if (!this.homes.includes(home)) throw new Error(`The command did not declare the home ${home}`);
    return this.source;
  }

  row(ref: RowRef): StoredRow | undefined {
    return this.admit(homeOf(ref.space)).row(ref);
  }

  rows(ref: ListRef): StoredRow[] {
    return this.admit(homeOf(ref.space)).rows(ref);
  }

  head(space: SpaceId): number {
    return this.admit(homeOf(space)).head(space);
  }

  lastSort(thread: Thread): number {
    return this.admit(homeOf(thread.space)).lastSort(thread);
  }
}
