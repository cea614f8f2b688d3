import type { DeviceStore, StoreTransaction } from './ports';

/** Gives reads that are asked for at one moment one transaction, so that their screen is drawn once. */
export function sharedReads(store: DeviceStore): DeviceStore['transact'] {
  const reads: ((tx: StoreTransaction) => Promise<void>)[] = [];
  let allDone: Promise<unknown> | undefined;

  async function readAll(): Promise<unknown> {
    await Promise.resolve();
    allDone = undefined;
    const together = reads.splice(0);
    return store.transact((tx) => Promise.all(together.map((read) => read(tx))));
  }

  return async <Value>(read: (tx: StoreTransaction) => Promise<Value>) => {
    let value!: Value;
    reads.push(async (tx) => void (value = await read(tx)));
    await (allDone ??= readAll());
    return value;
  };
}
