import { Reader } from '@friends/core/sync/source';
import type { Engine } from './Engine';
import { LoadedRows } from './LoadedRows';
import { type Connection, inTransaction } from './sql';

/** Runs one of core's rules on a snapshot of the rows. It checks no access: that is the caller's job. */
export function readRows<Value>(engine: Engine, rule: (reader: Reader) => Value): Promise<Value> {
  return inTransaction(engine.pool, 'repeatable read, read only', (connection) =>
    readRowsOn(engine, connection, rule),
  );
}

/** The same within the caller's own transaction. */
export function readRowsOn<Value>(
  engine: Engine,
  connection: Connection,
  rule: (reader: Reader) => Value,
): Promise<Value> {
  const loaded = new LoadedRows();
  return loaded.settle(connection, engine.sealer, () => rule(new Reader(loaded)));
}
