import { chatSummaries } from '@friends/core/chat/views';
import { isOver, plansIn } from '@friends/core/events/views';
import { myGroups } from '@friends/core/groups/views';
import { expect, onTestFinished, test } from 'vitest';
import { isDemoSeeded, seedDemo } from '../src/demo/seedDemo';
import { startTestServer } from '../src/harness/testServer';

test('the demo gives its first person groups, unread messages and plans that lie ahead', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.dispose());
  expect(await isDemoSeeded(server.pool)).toBe(false);
  await seedDemo(server.origin, server.inbox);
  expect(await isDemoSeeded(server.pool)).toBe(true);

  const { view, personId } = await server.signIn('Ana');
  const groups = myGroups(view, personId);
  expect(chatSummaries(view, groups, personId).map(({ unread }) => unread)).toEqual([1, 4, 1, 0]);
  expect(plansIn(view, groups).filter(({ occurrence }) => !isOver(occurrence, Date.now()))).toHaveLength(3);
});
