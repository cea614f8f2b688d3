import { ledgerOf } from '@friends/core/expenses/ledger';
import { everyoneIn } from '@friends/core/groups/rows';
import { undoImport } from '@friends/core/splitwise/undo';
import { makeGroup } from '@friends/dev/harness/circle';
import { csvOf, importAsOffered, mustRead } from '@friends/dev/harness/splitwise';
import { startTestServer } from '@friends/dev/harness/testServer';
import { expect, onTestFinished, test } from 'vitest';
import { reconnect } from '../sync/world';

test('a file larger than a request, imported by two people offline, is there once, and can be undone and redone', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.dispose());
  const [ana, bo] = await Promise.all(['Ana', 'Bo'].map((name) => server.signIn(name)));
  const groupId = await makeGroup(ana, [bo]);
  const file = mustRead(
    csvOf(['Ana', 'Kim'], Array(400).fill(`2026-01-01,${'茶'.repeat(1000)},General,2,EUR,1,-1`)),
  );
  const once = { entries: { length: 400 }, debts: [{ to: ana.personId, amount: 40_000 }] };

  for (const device of [ana, bo]) {
    device.network.become('offline');
    importAsOffered(device.session, groupId, file);
  }
  for (const device of [ana, bo]) await reconnect(device);
  expect(ledgerOf(bo.view, groupId)).toMatchObject(once);
  expect(everyoneIn(bo.view, groupId).map(({ data }) => data.name)).toEqual(['Ana', 'Bo', 'Kim']);
  expect(bo.session.notSent.value).toEqual([]);
  const told = await server.pool.query(`select data from rows where data->>'type' = 'expensesImported'`);
  expect(told.rows).toMatchObject([{ data: { count: 400, actorId: ana.personId } }]);

  await ana.act(undoImport, { groupId, importId: told.rows[0].data.subjectId });
  await expect.poll(() => ledgerOf(bo.view, groupId).entries).toEqual([]);
  importAsOffered(bo.session, groupId, file);
  await expect.poll(() => ledgerOf(ana.view, groupId).debts).toMatchObject(once.debts);
});
