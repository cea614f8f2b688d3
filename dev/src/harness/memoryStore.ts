import type { DeviceStore, KeyRange, StoreTransaction } from '@friends/client/ports';

/** Stands in for a device's disk. Clients that share one are tabs of one browser. */
export function createMemoryStore(): DeviceStore {
  const entries = new Map<string, string>();
  let queue: Promise<unknown> = Promise.resolve();

  const keysIn = ({ from, to }: KeyRange): string[] =>
    [...entries.keys()].filter((key) => key >= from && key < to).sort();
  const valuesOf = (keys: string[]): string[] => keys.flatMap((key) => entries.get(key) ?? []);
  const set = (key: string, value: string | undefined): unknown =>
    value === undefined ? entries.delete(key) : entries.set(key, value);

  async function run<Value>(work: (tx: StoreTransaction) => Promise<Value>): Promise<Value> {
    const undo = new Map<string, string | undefined>();
    function write(key: string, value?: string): void {
      if (!undo.has(key)) undo.set(key, entries.get(key));
      set(key, value);
    }
    try {
      return await work({
        get: async (key) => entries.get(key),
        values: async (range) => valuesOf(keysIn(range)),
        lastValues: async (range, limit) => valuesOf(keysIn(range).reverse().slice(0, limit)),
        put: async (pairs) => pairs.forEach(([key, value]) => write(key, value)),
        delete: async (key) => write(key),
        deleteRange: async (range) => keysIn(range).forEach((key) => write(key)),
      });
    } catch (error) {
      for (const [key, value] of undo) set(key, value);
      throw error;
    }
  }

  return {
    transact(work) {
      const result = queue.then(() => run(work));
      queue = result.catch(() => {});
      return result;
    },
  };
}
