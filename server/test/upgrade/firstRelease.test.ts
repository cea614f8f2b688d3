import { readFile } from 'node:fs/promises';
import { guestsOf } from '@friends/core/events/guests';
import { plansOn } from '@friends/core/events/views';
import { acceptFriend, askFriend } from '@friends/core/friends/commands';
import { friendsOf } from '@friends/core/friends/views';
import { editAbout } from '@friends/core/people/commands';
import { aboutOf } from '@friends/core/people/rows';
import { join } from '@friends/dev/harness/circle';
import { textsIn } from '@friends/dev/harness/contents';
import { createScratchDatabase, dropDatabase, runAt } from '@friends/dev/harness/databases';
import { Device } from '@friends/dev/harness/Device';
import { createMemoryStore } from '@friends/dev/harness/memoryStore';
import { createTestClock } from '@friends/dev/harness/testClock';
import { startTestServer } from '@friends/dev/harness/testServer';
import { expect, onTestFinished, test } from 'vitest';
import { reconnect } from '../sync/world';
import stored from './firstRelease.json';

// The two files were written by commit 00bbcd9: its database, and Ana's phone with four commands unsent.
test('a database and a phone from the first release open whole, and go on working', async () => {
  const { groupId } = stored;
  const clock = createTestClock(stored.at);
  const url = await createScratchDatabase();
  onTestFinished(() => dropDatabase(url));
  await runAt(url, await readFile(new URL('firstRelease.sql', import.meta.url), 'utf8'));
  const server = await startTestServer({ clock, env: { DATABASE_URL: url } });
  onTestFinished(() => server.dispose());
  const store = createMemoryStore();
  await store.transact((tx) => tx.put(stored.deviceStore));
  const vault = { read: async () => stored.deviceToken, write: async () => {} };
  const ana = await Device.open(server.origin, { store, vault, clock });
  onTestFinished(() => ana.client.close());

  await reconnect(ana);
  const [bo, cleo] = [await server.signIn('Bo'), await server.signIn('Cleo')];
  await join(cleo, stored.inviteToken);
  for (const device of [ana, bo])
    await expect
      .poll(() => textsIn(device, groupId))
      .toEqual(['stored before the upgrade', 'queued before the upgrade']);
  const plans = plansOn(cleo.view, [groupId], { from: '2027-07-01', to: '2027-07-31' }, 'UTC');
  expect(
    plans.map((plan) => [
      plan.occurrence.time.start,
      guestsOf(cleo.view, plan)[0].person.name,
      plan.occurrence.cancelled?.scope,
    ]),
  ).toEqual([
    ['2027-07-06T19:00', 'Bo', undefined],
    ['2027-07-09T10:00', 'Ana', 'all'],
  ]);

  await bo.act(askFriend, { groupId, personId: ana.personId });
  await ana.session.refresh();
  await ana.act(acceptFriend, { personId: bo.personId });
  await ana.act(editAbout, { changes: { bio: 'Still here' } });
  await bo.session.refresh();
  expect(friendsOf(bo.view, bo.personId)).toMatchObject([{ name: 'Ana' }]);
  expect([ana, bo].map(({ view }) => aboutOf(view, ana.personId).data.bio)).toEqual([
    'Still here',
    'Still here',
  ]);
});
