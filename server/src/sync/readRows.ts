import { Reader } from '@friends/core/sync/source';
import type { Engine } from './Engine';
import { LoadedRows } from './LoadedRows';
import { inTransaction } from './sql';

/** Runs one of core's rules on a snapshot of the rows. It checks no access: that is the caller's job. */
export function readRows<Value>(engine: Engine, rule: (reader: Reader) => Value): Promise<Value> {
  return inTransaction(engine.pool, 'repeatable read, read only', async (connection) => {
    const loaded = new LoadedRows();
    return loaded.settle(connection, engine.sealer, () => rule(new Reader(loaded)));
  });
}
