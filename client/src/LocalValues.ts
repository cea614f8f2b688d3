import { getOrCreate } from '@friends/core/collections';
import { type Signal, signal } from '@preact/signals-core';
import type { DeviceStore, StoreTransaction } from './ports';
import { type StoreKeys, under } from './storeKeys';

type Named = [name: string, value: string];

export async function readLocalValues(tx: StoreTransaction, keys: StoreKeys): Promise<Named[]> {
  return (await tx.values(under(keys.local))).map((text) => JSON.parse(text));
}

/** Small values, such as drafts, that stay on this device until their person signs out. Names are ASCII. */
export class LocalValues {
  private readonly values = new Map<string, Signal<string | undefined>>();
  private readonly queued = new Map<string, Promise<boolean>>();

  constructor(
    private readonly store: DeviceStore,
    private readonly keys: StoreKeys,
    stored: readonly Named[],
  ) {
    for (const [name, value] of stored) this.values.set(name, signal(value));
  }

  /** A `computed` or `effect` that reads it follows it. */
  get(name: string): string | undefined {
    return this.signalOf(name).value;
  }

  /** Takes effect at once. Resolves with whether the disk took it. */
  set(name: string, value: string | undefined): Promise<boolean> {
    this.signalOf(name).value = value;
    // A write that has not started yet will take this value too, so fast typing queues only one.
    return getOrCreate(this.queued, name, async () => {
      const key = `${this.keys.local}|${name}`;
      try {
        await Promise.resolve();
        await this.store.transact((tx) => {
          this.queued.delete(name);
          const latest = this.signalOf(name).peek();
          return latest === undefined ? tx.delete(key) : tx.put([[key, JSON.stringify([name, latest])]]);
        });
        return true;
      } catch {
        this.queued.delete(name);
        return false;
      }
    });
  }

  private signalOf(name: string): Signal<string | undefined> {
    return getOrCreate(this.values, name, () => signal(undefined));
  }
}
