import type { DeviceStore, StoreTransaction } from '@friends/client/ports';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

export function createSqliteStore(fileName: string): DeviceStore {
  // A connection has one transaction, which takes in every query made while it is open.
  const inTurn = pLimit(1);
  let database: SQLiteDatabase | undefined;

  return {
    transact: (work) =>
      inTurn(async () => {
        database ??= await open(fileName);
        await database.execAsync('begin immediate');
        try {
          const value = await work(transactionOn(database));
          await database.execAsync('commit');
          return value;
        } catch (error) {
          // After some errors, such as a full disk, SQLite has rolled back by itself.
          if (await database.isInTransactionAsync()) await database.execAsync('rollback');
          throw error;
        }
      }),
  };
}

async function open(fileName: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(fileName);
  await database.execAsync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma secure_delete = on;
    create table if not exists entries (key text primary key, value text not null) without rowid;
  `);
  return database;
}

// Values cross to the native side and back as one JSON array. That is one call for any number of them,
// and it escapes NUL, at which expo-sqlite on iOS cuts a text short.
function transactionOn(database: SQLiteDatabase): StoreTransaction {
  async function valuesWhere(condition: string, ...parameters: (string | number)[]): Promise<string[]> {
    const row = await database.getFirstAsync<{ list: string }>(
      `select json_group_array(value order by key) as list from (select * from entries where ${condition})`,
      parameters,
    );
    return row ? (JSON.parse(row.list) as string[]) : [];
  }

  async function run(sql: string, ...parameters: string[]): Promise<void> {
    await database.runAsync(sql, parameters);
  }

  return {
    get: async (key) => (await valuesWhere('key = ?', key))[0],
    values: ({ from, to }) => valuesWhere('key >= ? and key < ?', from, to),
    lastValues: async ({ from, to }, limit) =>
      (await valuesWhere('key >= ? and key < ? order by key desc limit ?', from, to, limit)).toReversed(),
    put: (entries) =>
      run('replace into entries select value ->> 0, value ->> 1 from json_each(?)', JSON.stringify(entries)),
    delete: (key) => run('delete from entries where key = ?', key),
    deleteRange: ({ from, to }) => run('delete from entries where key >= ? and key < ?', from, to),
  };
}
