import { markRead } from '@friends/core/chat/commands';
import { chatSummaries, messagesOf } from '@friends/core/chat/views';
import { myGroups } from '@friends/core/groups/views';
import { chatSpace } from '@friends/core/sync/space';
import { PAGE_SIZE } from '@friends/core/sync/wire';
import { invite, join, say, write } from '@friends/dev/harness/circle';
import { textsIn, wholeChat } from '@friends/dev/harness/contents';
import { effect } from '@preact/signals-core';
import { expect, test } from 'vitest';
import { reconnect, startWorld } from '../sync/world';

const unreadOf = ({ view, personId }) => chatSummaries(view, myGroups(view, personId), personId)[0].unread;
const numbered = (count) => Array.from({ length: count }, (_, index) => `message ${index}`);

function readAll(device, groupId) {
  const chat = { groupId, chatId: groupId };
  device.run(markRead, { ...chat, upTo: messagesOf(device.view, chat).at(-1).sort });
}

test('a message goes from pending to sent without ever leaving the screen', async () => {
  const { ana, groupId } = await startWorld();
  const shown = [];
  write(ana, groupId, `'; drop table rows; -- <b>🌮</b> \\u0000`);
  const stop = effect(() => {
    const own = messagesOf(ana.view, { groupId, chatId: groupId }).filter(({ data }) => !data.notice);
    shown.push(own.map(({ pending }) => (pending ? 'pending' : 'sent')).join());
  });
  await ana.sent();
  stop();
  expect([...new Set(shown)]).toEqual(['pending', 'sent']);
  expect(textsIn(ana, groupId)).toEqual([`'; drop table rows; -- <b>🌮</b> \\u0000`]);
});

test('unread counts follow reading and writing, across devices, and start at nothing for a newcomer', async () => {
  const { ana, bo, groupId, signIn } = await startWorld();
  const [laptop, cleo] = [await signIn('Bo'), await signIn('Cleo')];
  for (const text of numbered(3)) await say(ana, groupId, text);
  await expect.poll(() => [ana, bo, laptop].map(unreadOf)).toEqual([0, 3, 3]);

  readAll(bo, groupId);
  expect(unreadOf(bo)).toBe(0);
  await expect.poll(() => unreadOf(laptop)).toBe(0);
  await join(cleo, await invite(ana, groupId, true));
  expect(unreadOf(cleo)).toBe(0);
});

test('read markers merge, and go out at most every five seconds', async () => {
  const { clock, ana, bo, groupId } = await startWorld();
  const markersSent = () => bo.network.sent.join().match(/"upTo":\d+/g);
  for (const text of numbered(4)) {
    await say(ana, groupId, text);
    await bo.session.refresh();
    readAll(bo, groupId);
  }
  expect([unreadOf(bo), markersSent()]).toEqual([0, ['"upTo":2']]);
  clock.advance(5000);
  await expect.poll(markersSent).toEqual(['"upTo":2', '"upTo":5']);
});

test('history loads a page at a time, says when it can’t, and then opens offline', async () => {
  const { ana, groupId, signIn } = await startWorld();
  const thread = { space: chatSpace(groupId), kind: 'message', parent: groupId };
  const texts = numbered(170);
  for (const text of texts) write(ana, groupId, text);
  await ana.sent();
  const bo = await signIn('Bo');
  expect(textsIn(bo, groupId)).toEqual(texts.slice(-PAGE_SIZE));

  bo.network.become('offline');
  await bo.session.loadOlder(thread);
  expect(bo.session.history(thread)).toBe('failed');
  await reconnect(bo);
  await bo.session.loadOlder(thread);
  expect(textsIn(bo, groupId)).toEqual(texts.slice(-2 * PAGE_SIZE));

  await wholeChat(bo, groupId);
  bo.network.become('offline');
  await bo.restart();
  await wholeChat(bo, groupId);
  expect(textsIn(bo, groupId)).toEqual(texts);
});

test('after a long absence the chat has no hole, and the unread count is whole', async () => {
  const { ana, bo, groupId } = await startWorld();
  const texts = numbered(1200);
  bo.network.become('offline');
  for (const text of texts) write(ana, groupId, text);
  await ana.sent();
  await reconnect(bo);

  expect([unreadOf(bo), textsIn(bo, groupId)]).toEqual([1200, texts.slice(-PAGE_SIZE)]);
  await wholeChat(bo, groupId);
  expect(textsIn(bo, groupId)).toEqual(texts);
});
