import { threadOf } from '@friends/core/chat/views';
import { TYPING_REPEAT_MS } from '@friends/core/sync/wire';
import { say } from '@friends/dev/harness/circle';
import { until } from '@friends/dev/harness/until';
import { expect, test } from 'vitest';
import { diskOf, startSecondProcess, startWorld } from './world';

test('typing reaches the other members, through another process too, and nobody else either way', async () => {
  const world = await startWorld();
  const { clock, ana, bo, groupId, signIn } = world;
  const laptop = await (await startSecondProcess(world)).signIn('Bo', { clock });
  const stranger = await signIn('Stranger');
  const thread = threadOf({ groupId, chatId: groupId });
  const typists = () =>
    [ana, bo, laptop, stranger].map(({ session }) =>
      session.typingIn(thread).map(({ personId }) => personId),
    );
  const typingsOf = ({ network }) => network.sent.filter((text) => text.includes('"typing"'));

  for (const device of [stranger, laptop, bo, ana]) {
    device.session.watch(thread);
    await until(() => device.network.sent.some((text) => text.includes('"watching"')));
  }
  stranger.session.sayTyping(thread);
  for (let key = 0; key < 20; key++) ana.session.sayTyping(thread);
  await say(ana, groupId, 'Hello');
  await expect.poll(typists).toEqual([[], [ana.personId], [ana.personId], []]);
  expect([stranger, ana].map((device) => typingsOf(device).length)).toEqual([1, 1]);
  clock.advance(2 * TYPING_REPEAT_MS);
  expect(typists()).toEqual([[], [], [], []]);
});

test('a local value outlives a restart, never leaves the device, and goes with signing out', async () => {
  const { ana } = await startWorld();
  for (const text of ['h', 'ha', 'half a thought']) void ana.session.local.set('draft', text);
  await ana.session.local.set('gone', 'soon');
  await ana.session.local.set('gone', undefined);
  await ana.restart();
  expect(['draft', 'gone'].map((name) => ana.session.local.get(name))).toEqual(['half a thought', undefined]);
  await ana.client.signOut();
  expect((await diskOf(ana)) + ana.network.sent.join()).not.toContain('half a thought');
});
