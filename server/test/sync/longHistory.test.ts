import { randomUUID } from 'node:crypto';
import { chatSummaries } from '@friends/core/chat/views';
import { myGroups } from '@friends/core/groups/views';
import { MAX_IN_FLIGHT, PAGE_SIZE, pushEndpoint } from '@friends/core/sync/wire';
import { textsIn } from '@friends/dev/harness/contents';
import { valueOf } from '@friends/dev/harness/Device';
import { createMemoryStore } from '@friends/dev/harness/memoryStore';
import { until } from '@friends/dev/harness/until';
import { expect, test } from 'vitest';
import { startWorld } from './world';

const MESSAGES = 100_000;

test('with 100,000 messages, starting up reads one page, from the disk and from the database alike', async () => {
  const { server, ana, bo: unused, groupId, signIn } = await startWorld();
  const disk = createMemoryStore();
  let valuesRead = 0;
  const counted = (values) => {
    valuesRead += values.length;
    return values;
  };
  const store = {
    transact: (work) =>
      disk.transact((tx) =>
        work({
          ...tx,
          values: (range) => tx.values(range).then(counted),
          lastValues: (range, limit) => tx.lastValues(range, limit).then(counted),
        }),
      ),
  };
  const bo = await signIn('Bo', { store });
  await Promise.all([ana.client.close(), unused.client.close()]);
  const message = () => ({
    id: randomUUID(),
    name: 'sendMessage',
    at: 0,
    input: { groupId, chatId: groupId, messageId: randomUUID(), text: 'hi' },
  });
  const push = async () =>
    valueOf(
      await ana.client.call(pushEndpoint, { commands: Array.from({ length: MAX_IN_FLIGHT }, message) }),
    );
  for (let sent = 0; sent < MESSAGES; sent += 10 * MAX_IN_FLIGHT)
    await Promise.all(Array.from({ length: 10 }, push));
  await bo.session.refresh();
  expect((await disk.transact((tx) => tx.values({ from: '', to: '~' }))).length).toBeGreaterThan(MESSAGES);

  bo.network.become('offline');
  valuesRead = 0;
  await bo.restart();
  await expect.poll(() => textsIn(bo, groupId)).toHaveLength(PAGE_SIZE);
  expect(chatSummaries(bo.view, myGroups(bo.view, bo.personId), bo.personId)).toMatchObject([
    { unread: MESSAGES },
  ]);
  expect(valuesRead).toBeLessThan(2 * PAGE_SIZE);

  // PostgreSQL has published a connection's counts by the time that connection is gone.
  async function rowsReadSoFar() {
    const {
      rows: [{ stoppedAt }],
    } = await server.pool.query('select now() as "stoppedAt"');
    await server.stop();
    await server.start();
    const older = `select from pg_stat_activity where datname = current_database() and backend_type = 'client backend' and backend_start < $1`;
    await until(async () => (await server.pool.query(older, [stoppedAt])).rowCount === 0);
    const { rows } = await server.pool.query(
      `select seq_tup_read + (select sum(idx_tup_read)::int from pg_stat_user_indexes where relname = 'rows') as read
       from pg_stat_user_tables where relname = 'rows'`,
    );
    return rows[0].read;
  }
  const before = await rowsReadSoFar();
  expect(textsIn(await signIn('Bo'), groupId)).toHaveLength(PAGE_SIZE);
  const read = (await rowsReadSoFar()) - before;
  expect(read).toBeGreaterThan(PAGE_SIZE);
  expect(read).toBeLessThan(4 * PAGE_SIZE);
});
