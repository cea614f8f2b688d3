import { StoreKeys, under } from '@friends/client/storeKeys';
import { rowKey } from '@friends/core/sync/row';
import { mainSpace } from '@friends/core/sync/space';
import { contentsOf } from '@friends/dev/harness/contents';
import { Device } from '@friends/dev/harness/Device';
import { count, probedModel, tallyOf } from '@friends/dev/harness/probes';
import { expect, onTestFinished, test } from 'vitest';
import { reconnect, startWorld } from './world';

const Tally = probedModel.kinds.get('tally');

test('a store that holds each row by itself opens whole, and takes later changes', async () => {
  const { server, bo, groupId } = await startWorld();
  await bo.act(count, { homes: [groupId] });
  const contents = await contentsOf(bo, server.pool, probedModel);
  const { rows } = new StoreKeys(bo.personId);
  const loose = Object.values(contents)
    .filter(({ kind }) => !probedModel.kinds.get(kind).paged)
    .map((row) => [`${rows}|${rowKey(row)}`, JSON.stringify(row)]);
  const { transact } = bo.ports.store;
  bo.network.become('offline');
  await bo.client.close();
  await transact((tx) => tx.deleteRange(under(rows)).then(() => tx.put(loose)));

  for (let starts = 0; starts < 2; starts++) {
    await bo.restart();
    expect(await contentsOf(bo, server.pool, probedModel)).toEqual(contents);
  }
  expect(await transact((tx) => tx.get(loose[0][0]))).toBeUndefined();

  await reconnect(bo);
  await bo.act(count, { homes: [groupId] });
  bo.network.become('offline');
  // As left by a tab that still ran the older app.
  await transact((tx) => tx.put(loose));
  for (let starts = 0; starts < 2; starts++) {
    await bo.restart();
    expect(tallyOf(bo.view, groupId)).toBe(2);
  }
});

test('a tab that still runs the older app can change, delete and drop rows beside a newer one', async () => {
  const { bo, groupId } = await startWorld();
  for (const id of ['changed', 'deleted', 'left']) await bo.act(count, { homes: [groupId], id });
  bo.network.become('offline');
  const space = mainSpace(groupId);
  const [changed, deleted] = bo.view.list(Tally, space);
  const rows = `replica|${bo.personId}|row`;
  const written = [
    { ...changed, seq: changed.seq + 3, data: { count: 2, note: '' } },
    { ...deleted, seq: deleted.seq + 3, data: null },
  ];
  const { transact } = bo.ports.store;
  await transact((tx) => tx.put(written.map((row) => [`${rows}|${rowKey(row)}`, JSON.stringify(row)])));

  for (let starts = 0; starts < 2; starts++) {
    await bo.restart();
    expect(bo.view.list(Tally, space).map(({ id, data }) => `${id} ${data.count}`)).toEqual([
      'changed 2',
      'left 1',
    ]);
  }
  await transact((tx) => tx.deleteRange(under(`${rows}|${space}`)));
  await bo.restart();
  expect(bo.view.list(Tally, space)).toEqual([]);
});

test('stored rows of a kind that a later app pages are still found offline', async () => {
  const { server, bo, groupId } = await startWorld();
  await bo.act(count, { homes: [groupId] });
  bo.network.become('offline');
  await bo.client.close();

  const kinds = new Map(probedModel.kinds).set(Tally.name, { ...Tally, paged: true });
  const later = await Device.open(server.origin, { ...bo.ports, model: { ...probedModel, kinds } });
  onTestFinished(() => later.client.close());
  await later.restart();
  const listed = () => later.view.list(kinds.get(Tally.name), mainSpace(groupId), '');
  expect(listed()).toEqual([]);
  await expect.poll(listed).toMatchObject([{ data: { count: 1 } }]);
});
