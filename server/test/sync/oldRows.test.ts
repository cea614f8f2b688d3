import { randomUUID } from 'node:crypto';
import { createChat, deleteChat } from '@friends/core/chat/chatCommands';
import { editMessage, sendMessage } from '@friends/core/chat/commands';
import { Message } from '@friends/core/chat/rows';
import { messagesOf, threadOf } from '@friends/core/chat/views';
import { pageEndpoint } from '@friends/core/sync/wire';
import { say, write } from '@friends/dev/harness/circle';
import { expect, test } from 'vitest';
import { diskOf, holdAnswer, pushDirectly, reconnect, startWorld } from './world';

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** Message n says "number n", after the notice that Bo joined. Bo's new phone holds only the last page. */
async function startLongChat() {
  const world = await startWorld();
  const ids = new Map(
    range(2, 300).map((number) => [number, write(world.ana, world.groupId, `number ${number}`)]),
  );
  await world.ana.sent();
  const chat = { groupId: world.groupId, chatId: world.groupId };
  return { ...world, ids, chat, thread: threadOf(chat), phone: await world.signIn('Bo') };
}

test('one old message is fetched once the network is back, and stays current, offline too', async () => {
  const { ana, phone, groupId, ids, chat, thread } = await startLongChat();
  const find = () => phone.session.find(Message, thread, { id: ids.get(7), sort: 7 });
  phone.network.become('offline');
  expect(find()).toBe('loading');
  await expect.poll(find).toBe('failed');
  await reconnect(phone);
  await expect.poll(() => find().data?.text).toBe('number 7');
  expect(messagesOf(phone.view, chat).map(({ sort }) => sort)).toEqual(range(251, 300));

  phone.network.become('offline');
  await phone.restart();
  await expect.poll(() => find().data?.text).toBe('number 7');
  await ana.act(editMessage, { groupId, messageId: ids.get(7), text: 'seven' });
  await phone.restart();
  await reconnect(phone);
  phone.network.become('offline');
  await phone.restart();
  await expect.poll(() => find().data?.text).toBe('seven');
});

test.each([10, 130, 240, 290])(
  'an excerpt around message %i grows both ways without a hole, then follows the chat',
  async (middle) => {
    const { ana, phone, groupId, thread } = await startLongChat();
    const excerpt = phone.session.excerpt(Message, thread, middle);
    const numbers = () => excerpt.rows().map(({ sort }) => sort);
    await expect.poll(numbers).toContain(middle);
    expect(numbers().length).toBeLessThanOrEqual(100);
    while (excerpt.newer() === 'more' || excerpt.older() === 'more') {
      await Promise.all([excerpt.loadNewer(), excerpt.loadOlder()]);
      expect(numbers()).toEqual(range(numbers()[0], numbers().at(-1)));
    }
    await say(ana, groupId, 'live');
    await expect.poll(numbers).toEqual(range(1, 301));
  },
);

test('a deleted chat leaves the database and every device, and a late page does not bring it back', async () => {
  const { server, ana, bo, groupId, signIn } = await startWorld();
  const chat = { groupId, chatId: randomUUID() };
  ana.run(createChat, { ...chat, name: 'Surprise' });
  for (const number of range(1, 120))
    ana.run(sendMessage, { ...chat, messageId: randomUUID(), text: `secret ${number}` });
  await say(ana, groupId, 'this stays');
  const phone = await signIn('Bo');
  await bo.session.refresh();
  bo.network.become('offline');
  const held = holdAnswer(phone, pageEndpoint);
  const loading = phone.session.loadOlder(threadOf(chat));
  const release = await held;

  const { id: messageId } = messagesOf(ana.view, chat)[0];
  await ana.act(editMessage, { groupId, messageId, text: 'secret, and now in the server’s cache' });
  await ana.act(deleteChat, chat);
  await expect.poll(() => messagesOf(phone.view, chat)).toEqual([]);
  release();
  await loading;
  await reconnect(bo);

  for (const device of [ana, bo, phone]) {
    expect(messagesOf(device.view, chat)).toEqual([]);
    expect(await diskOf(device)).not.toMatch(/secret|Surprise/);
    expect(await diskOf(device)).toContain('this stays');
  }
  const left =
    'select from rows where parent = $1 and sealed is not null union all select from thread_keys where parent = $1';
  await expect.poll(async () => (await server.pool.query(left, [chat.chatId])).rowCount).toBe(0);
  expect(await pushDirectly(ana, [editMessage, { groupId, messageId, text: 'back' }])).toEqual(['not_found']);
});
