import { randomUUID } from 'node:crypto';
import { deleteAccountEndpoint } from '@friends/core/account/endpoints';
import { addExpense } from '@friends/core/expenses/commands';
import { formerGroupsEndpoint } from '@friends/core/expenses/formerGroups';
import { removeMember } from '@friends/core/groups/memberCommands';
import { setWayToPay, sharePayTo } from '@friends/core/payTo/commands';
import { sharedWays } from '@friends/core/payTo/views';
import { permitFor } from '@friends/dev/harness/account';
import { billOf } from '@friends/dev/harness/bills';
import { makeGroup } from '@friends/dev/harness/circle';
import { valueOf } from '@friends/dev/harness/Device';
import { startTestServer } from '@friends/dev/harness/testServer';
import { expect, onTestFinished, test } from 'vitest';
import { diskOf, dumpOf } from '../sync/world';

test('payment details reach only today’s members of the chosen group, are sealed, and go with the account', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.dispose());
  const [ana, bo, cleo, dev] = await Promise.all(
    ['Ana', 'Bo', 'Cleo', 'Dev'].map((name) => server.signIn(name)),
  );
  const groupId = await makeGroup(ana, [bo, cleo]);
  await makeGroup(ana, [dev], 'Work');
  const set = (account) => ana.act(setWayToPay, { way: { type: 'paypal', account } });
  const seenBy = ({ view }) =>
    expect.poll(() => sharedWays(view, groupId, anaId).map(({ account }) => account));
  const anaId = ana.personId;

  await set('FirstMarker');
  await ana.act(sharePayTo, { groupId, isShared: true });
  await ana.act(addExpense, {
    groupId,
    expenseId: randomUUID(),
    details: billOf('Tea', 500, anaId, [cleo.personId]),
  });
  await seenBy(cleo).toEqual(['FirstMarker']);

  await ana.act(removeMember, { groupId, personId: cleo.personId });
  await set('SecondMarker');
  await seenBy(bo).toEqual(['SecondMarker']);
  expect(valueOf(await cleo.client.call(formerGroupsEndpoint, {}))).toHaveLength(1);
  await Promise.all([cleo, dev].map(({ session }) => session.refresh()));
  expect(cleo.network.received.join()).not.toContain('SecondMarker');
  expect(dev.network.received.join()).not.toMatch(/(First|Second)Marker/);
  await expect.poll(() => diskOf(bo)).toContain('SecondMarker');
  await expect.poll(() => diskOf(cleo)).not.toContain('FirstMarker');
  expect(await dumpOf(server)).not.toMatch(/(First|Second)Marker/);

  valueOf(
    await ana.client.call(deleteAccountEndpoint, {
      permit: await permitFor(ana, server.inbox, 'deleteAccount'),
    }),
  );
  await seenBy(bo).toEqual([]);
  const kept = await server.pool.query(`select from rows where kind ilike '%payTo' and sealed is not null`);
  expect(kept.rowCount).toBe(0);
});
