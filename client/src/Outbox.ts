import type { Refusal } from '@friends/core/refusal';
import type { Envelope, Outcome } from '@friends/core/sync/wire';
import { computed, type Signal, signal } from '@preact/signals-core';
import type { DeviceStore, StoreTransaction } from './ports';
import { type StoreKeys, under } from './storeKeys';
import type { NotSent } from './types';

export interface Entry extends Envelope {
  /** Rises with each command of a tab, and follows the device's clock so that tabs interleave. */
  order: number;
  mergeKey?: string;
  refusal?: Refusal;
}

const isRefused = (entry: Entry): entry is Entry & NotSent => entry.refusal !== undefined;
const inOrder = (entries: Entry[]): Entry[] => entries.sort((a, b) => a.order - b.order);

export async function readOutbox(tx: StoreTransaction, keys: StoreKeys): Promise<Entry[]> {
  return inOrder((await tx.values(under(keys.outbox))).map((text) => JSON.parse(text)));
}

/** Commands that the server has not accepted: those that wait, and those that it refused. */
export class Outbox {
  readonly waiting: Signal<readonly Entry[]>;
  readonly refused: Signal<readonly (Entry & NotSent)[]>;
  readonly hasUnsaved = computed(
    () => this.saveFailed.value && this.waiting.value.some(({ id }) => this.unsaved.has(id)),
  );
  private readonly saveFailed = signal(false);
  private readonly unsaved = new Set<string>();
  private readonly undeleted = new Set<string>();

  constructor(
    private readonly store: DeviceStore,
    private readonly keys: StoreKeys,
    entries: readonly Entry[],
  ) {
    this.waiting = signal(entries.filter((entry) => !isRefused(entry)));
    this.refused = signal(entries.filter(isRefused));
  }

  /** `replaces` is removed in the same write. */
  add(envelope: Envelope, mergeKey: string | undefined, replaces: string | undefined): void {
    const waiting = this.waiting.peek();
    const order = Math.max(envelope.at, (waiting.at(-1)?.order ?? 0) + 1);
    const replaced = replaces ?? (mergeKey && waiting.find((entry) => entry.mergeKey === mergeKey)?.id);
    if (replaced) this.forget(replaced);
    this.unsaved.add(envelope.id);
    this.waiting.value = [...this.waiting.peek(), { ...envelope, order, mergeKey }];
    this.save();
  }

  /** Bookkeeping, such as a read marker, does not count. */
  isSaving(): boolean {
    return this.waiting.peek().some(({ id, mergeKey }) => !mergeKey && this.unsaved.has(id));
  }

  discard(id: string): void {
    this.forget(id);
    this.save();
  }

  /** Takes in outcomes. Returns their write, for the transaction that stores the rows they caused. */
  settle(outcomes: readonly Outcome[]): (tx: StoreTransaction) => Promise<void> {
    const refusals = new Map(outcomes.map(({ id, refusal }) => [id, refusal]));
    const settled = this.waiting.peek().filter(({ id }) => refusals.has(id));
    const kept = settled.flatMap((entry) => keptAfter(entry, refusals.get(entry.id)) ?? []);
    if (settled.length > 0) this.waiting.value = this.waiting.peek().filter(({ id }) => !refusals.has(id));
    if (kept.length > 0) this.refused.value = [...this.refused.peek(), ...kept];

    // Another tab's commands too: whichever tab stores their rows must take them off the disk.
    return async (tx) => {
      for (const { id, refusal } of outcomes) {
        const text = refusal && (await tx.get(this.keys.command(id)));
        const entry = text && keptAfter(JSON.parse(text), refusal);
        if (entry) await tx.put([[this.keys.command(id), JSON.stringify(entry)]]);
        else await tx.delete(this.keys.command(id));
      }
    };
  }

  /** Entries that other tabs have stored. Also forgets refused ones that another tab has dealt with. */
  async readOthers(): Promise<Entry[]> {
    this.save();
    const known = new Set([...this.all().map(({ id }) => id), ...this.undeleted]);
    const savedRefusals = this.refused.peek().filter(({ id }) => !this.unsaved.has(id));
    const stored = await this.store.transact((tx) => readOutbox(tx, this.keys)).catch(() => undefined);
    if (!stored) return [];
    const storedIds = new Set(stored.map(({ id }) => id));
    for (const { id } of savedRefusals) if (!storedIds.has(id)) this.forget(id);
    for (const id of [...this.all().map((entry) => entry.id), ...this.undeleted]) known.add(id);
    return stored.filter(({ id }) => !known.has(id));
  }

  adopt(entries: readonly Entry[]): void {
    if (entries.length === 0) return;
    const all = inOrder([...this.all(), ...entries]);
    this.waiting.value = all.filter((entry) => !isRefused(entry));
    this.refused.value = all.filter(isRefused);
  }

  all(): Entry[] {
    return [...this.refused.peek(), ...this.waiting.peek()];
  }

  private forget(id: string): void {
    this.undeleted.add(id);
    const isOther = (entry: Entry): boolean => entry.id !== id;
    if (this.refused.peek().every(isOther)) this.waiting.value = this.waiting.peek().filter(isOther);
    else this.refused.value = this.refused.peek().filter(isOther);
  }

  /** Writes all that the disk lacks, so that after a failure it never holds a command without those before it. */
  private save(): void {
    if (this.unsaved.size + this.undeleted.size === 0) return;
    let saving: string[] = [];
    let deleting: string[] = [];
    this.store
      .transact(async (tx) => {
        const entries = this.all().filter(({ id }) => this.unsaved.has(id));
        [saving, deleting] = [[...this.unsaved], [...this.undeleted]];
        await tx.put(entries.map((entry) => [this.keys.command(entry.id), JSON.stringify(entry)]));
        for (const id of deleting) await tx.delete(this.keys.command(id));
      })
      .then(
        () => {
          for (const id of saving) this.unsaved.delete(id);
          for (const id of deleting) this.undeleted.delete(id);
          this.saveFailed.value = false;
        },
        () => (this.saveFailed.value = true),
      );
  }
}

/** Only a refusal that the person should hear of keeps its entry. */
function keptAfter(entry: Entry, refusal: Refusal | null | undefined): (Entry & NotSent) | undefined {
  return refusal && !entry.mergeKey ? { ...entry, refusal } : undefined;
}
