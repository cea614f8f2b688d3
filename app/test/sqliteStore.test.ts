import { beforeEach, expect, test } from '@jest/globals';
import { openDatabaseAsync } from 'expo-sqlite';
import { createSqliteStore } from '../src/device/sqliteStore';
import { eraseDatabases } from './native/sqlite';
import { storeContract } from '../../dev/test/storeContract';

beforeEach(eraseDatabases);

test.each(Object.entries(storeContract))('the phone’s store %s', async (_name, { run, gives }) => {
  expect(await run(() => createSqliteStore('test.db'))).toEqual(gives);
});

test('a full disk is reported as that, and loses nothing', async () => {
  const store = createSqliteStore('test.db');
  await store.transact((tx) => tx.put([['kept', 'yes']]));
  await (await openDatabaseAsync('test.db')).execAsync('pragma max_page_count = 10');

  await expect(store.transact((tx) => tx.put([['large', 'x'.repeat(1_000_000)]]))).rejects.toThrow(
    'disk is full',
  );
  expect(await store.transact((tx) => tx.values({ from: 'a', to: 'z' }))).toEqual(['yes']);
});
