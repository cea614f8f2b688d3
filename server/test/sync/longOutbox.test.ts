import { MAX_IN_FLIGHT } from '@friends/core/sync/wire';
import { say } from '@friends/dev/harness/circle';
import { count, probedModel, tallyOf } from '@friends/dev/harness/probes';
import { until } from '@friends/dev/harness/until';
import { expect, test, vi } from 'vitest';
import { startWorld } from './world';

const COMMANDS = 3 * MAX_IN_FLIGHT;

test('waiting commands run again when someone else’s change comes between, and not at each answer', async () => {
  const { ana, groupId, signIn } = await startWorld();
  const run = vi.fn((input, tx) => count.run(input, tx));
  const commands = new Map(probedModel.commands).set(count.name, { ...count, run });
  const bo = await signIn('Bo', { model: { ...probedModel, commands } });
  await until(
    async () => (await say(bo, groupId, 'until the socket is in use')) && bo.network.sent.length > 0,
  );
  const shownWhileWaiting = new Set();
  async function countMany() {
    for (let index = 0; index < COMMANDS; index++) bo.run(count, { homes: [groupId] });
    const stop = bo.session.pendingCount.subscribe(
      (left) => left && shownWhileWaiting.add(tallyOf(bo.view, groupId)),
    );
    await bo.sent().finally(stop);
  }

  await countMany();
  expect([...shownWhileWaiting]).toEqual([COMMANDS]);
  expect(run).toHaveBeenCalledTimes(COMMANDS);

  const late = [];
  bo.network.deliver = (text) => late.push(text) && [];
  await ana.act(count, { homes: [groupId] });
  await until(() => late.length > 0);
  bo.network.deliver = (text) => [...late.splice(0), text];
  await countMany();
  expect([...shownWhileWaiting]).toEqual([COMMANDS, 2 * COMMANDS, 2 * COMMANDS + 1]);
});
