import { randomUUID } from 'node:crypto';
import { deleteMessage, editMessage, react, sendMessage } from '@friends/core/chat/commands';
import { pinMessage, pinsIn } from '@friends/core/chat/pins';
import { Message } from '@friends/core/chat/rows';
import { createEvent, deleteEvent } from '@friends/core/events/commands';
import { leaveGroup, removeMember } from '@friends/core/groups/memberCommands';
import { myGroups, personIn } from '@friends/core/groups/views';
import { signOutEndpoint } from '@friends/core/signIn/endpoints';
import { chatSpace } from '@friends/core/sync/space';
import { pageEndpoint } from '@friends/core/sync/wire';
import { DINNER, invite, join, makeGroup, say, write } from '@friends/dev/harness/circle';
import { textsIn, wholeChat } from '@friends/dev/harness/contents';
import { expect, test } from 'vitest';
import {
  diskOf,
  dumpOf,
  holdAnswer,
  lockHome,
  pushDirectly,
  reconnect,
  startSecondProcess,
  startWorld,
} from './world';

const threadOf = (groupId) => ({ space: chatSpace(groupId), kind: 'message', parent: groupId });

test('an old message that is edited, reacted to, pinned or quoted does not reach a newcomer', async () => {
  const { ana, bo, groupId, signIn } = await startWorld();
  const messageId = await say(ana, groupId, 'secret at first');
  const cleo = await signIn('Cleo');
  await join(cleo, await invite(ana, groupId));

  await ana.act(editMessage, { groupId, messageId, text: 'secret, live' });
  await ana.act(react, { groupId, messageId, emoji: '🤫' });
  await ana.act(pinMessage, { groupId, messageId, isPinned: true });
  const reply = { groupId, chatId: groupId, messageId: randomUUID(), text: 'welcome', replyToId: messageId };
  await ana.act(sendMessage, reply);
  await expect.poll(() => textsIn(cleo, groupId)).toEqual(['welcome']);
  const { replyTo } = cleo.view.get(Message, chatSpace(groupId), reply.messageId).data;
  await expect.poll(() => cleo.session.find(Message, threadOf(groupId), replyTo)).toBe('hidden');
  const onOld = { groupId, messageId, emoji: '👀', isPinned: false };
  expect(await pushDirectly(cleo, [react, onOld], [pinMessage, onOld])).toEqual(['not_found', 'not_found']);
  cleo.network.become('offline');
  await ana.act(editMessage, { groupId, messageId, text: 'secret, pulled' });
  await reconnect(cleo);
  for (const floor of [0, 1, 2])
    await cleo.client.call(pageEndpoint, { thread: threadOf(groupId), before: { sort: 99, id: '' }, floor });
  const secondDevice = await signIn('Cleo');

  expect([...cleo.network.received, ...secondDevice.network.received].join()).not.toMatch(/secret|🤫/);
  await expect.poll(() => textsIn(bo, groupId)).toEqual(['secret, pulled', 'welcome']);
  expect([bo, cleo].map(({ view }) => pinsIn(view, groupId).length)).toEqual([1, 0]);
});

test('a send that waits behind a removal is refused', async () => {
  const world = await startWorld();
  const { server, clock, ana, groupId } = world;
  const bo = await (await startSecondProcess(world)).signIn('Bo', { clock });
  await say(bo, groupId, 'in time');

  const lock = await lockHome(server, groupId);
  ana.run(removeMember, { groupId, personId: bo.personId });
  await lock.untilWaiting(1);
  write(bo, groupId, 'too late');
  await lock.untilWaiting(2);
  lock.release();

  await bo.sent();
  await ana.session.refresh();
  expect(bo.session.notSent.value).toMatchObject([{ refusal: 'no_longer_member' }]);
  expect(textsIn(ana, groupId)).toEqual(['in time']);
});

test('a device that was removed while offline keeps nothing of the group', async () => {
  const { ana, bo, groupId } = await startWorld();
  await say(bo, groupId, 'before');
  expect(await diskOf(bo)).toContain(groupId);
  bo.network.become('offline');
  await ana.act(removeMember, { groupId, personId: bo.personId });
  await reconnect(bo);

  expect(myGroups(bo.view, bo.personId)).toEqual([]);
  expect(await diskOf(bo)).not.toContain(groupId);
});

test('a device that was removed and added again while offline keeps only what it may now read', async () => {
  const { ana, bo, groupId, signIn } = await startWorld();
  await say(bo, groupId, 'earlier membership');
  bo.network.become('offline');
  await ana.act(removeMember, { groupId, personId: bo.personId });
  await say(ana, groupId, 'in between');
  await join(await signIn('Bo'), await invite(ana, groupId));
  await say(ana, groupId, 'back again');
  await reconnect(bo);

  expect(textsIn(bo, groupId)).toEqual(['back again']);
  expect(await diskOf(bo)).not.toMatch(/earlier membership|in between/);
});

test('a connected member who is removed hears no more, and drops the group at once', async () => {
  const { ana, bo, groupId } = await startWorld();
  await pushDirectly(
    ana,
    [removeMember, { groupId, personId: bo.personId }],
    [sendMessage, { groupId, chatId: groupId, messageId: randomUUID(), text: 'now that Bo is gone' }],
  );
  await expect.poll(() => myGroups(bo.view, bo.personId)).toEqual([]);
  expect(
    await bo.client.call(pageEndpoint, { thread: threadOf(groupId), before: { sort: 99, id: '' }, floor: 0 }),
  ).toEqual({ ok: false, error: 'not_found' });
  expect(bo.network.received.join()).not.toContain('Bo is gone');
});

test('leaving one group hides nothing that another group grants', async () => {
  const { ana, bo, groupId } = await startWorld();
  const other = await makeGroup(ana, [bo], 'Other');
  await bo.act(leaveGroup, { groupId });

  expect(myGroups(bo.view, bo.personId).map(({ id }) => id)).toEqual([other]);
  expect(personIn(bo.view, other, ana.personId).name).toBe('Ana');
});

async function startLoadingAnOldPage() {
  const world = await startWorld();
  const messageId = write(world.ana, world.groupId, 'regretted');
  for (let index = 0; index < 60; index++) write(world.ana, world.groupId, 'filler');
  await world.ana.sent();
  const bo = await world.signIn('Bo');
  const held = holdAnswer(bo, pageEndpoint);
  const loading = bo.session.loadOlder(threadOf(world.groupId));
  const release = await held;
  return { ...world, bo, messageId, finishLoading: () => Promise.all([release(), loading]) };
}

test('a late page does not revive a deleted message', async () => {
  const { ana, bo, groupId, messageId, finishLoading } = await startLoadingAnOldPage();
  await ana.act(deleteMessage, { groupId, messageId });
  await bo.session.refresh();
  await finishLoading();

  expect((await wholeChat(bo, groupId)).find(({ id }) => id === messageId).data).toMatchObject({
    text: '',
    deleted: true,
  });
  expect(await diskOf(bo)).not.toContain('regretted');
});

test('a late page does not revive a group that was left', async () => {
  const { ana, bo, groupId, finishLoading } = await startLoadingAnOldPage();
  await ana.act(removeMember, { groupId, personId: bo.personId });
  await bo.session.refresh();
  await finishLoading();

  expect(textsIn(bo, groupId)).toEqual([]);
  expect(await diskOf(bo)).not.toContain(groupId);
});

test('message text and deleted data are in no table and no log', async () => {
  const { server, ana, groupId, signIn } = await startWorld();
  const messageId = await say(ana, groupId, 'MARKER sent');
  await ana.act(editMessage, { groupId, messageId, text: 'MARKER edited' });
  await pushDirectly(await signIn('Stranger'), [
    sendMessage,
    { groupId, chatId: groupId, messageId: randomUUID(), text: 'MARKER refused' },
  ]);
  const eventId = randomUUID();
  await ana.act(createEvent, { groupId, eventId, details: { ...DINNER, title: 'MARKER event' } });
  expect((await dumpOf(server)).match(/MARKER \w+/g)).toEqual(['MARKER event']);
  await ana.act(deleteEvent, { groupId, eventId });

  expect(await dumpOf(server)).not.toContain('MARKER');
  expect(server.logs.join()).not.toContain('MARKER');
});

test('each chat has a key of its own', async () => {
  const { server, ana, bo } = await startWorld();
  await makeGroup(ana, [bo], 'Other');
  expect((await server.pool.query('select distinct wrapped from thread_keys')).rowCount).toBe(2);
});

test('a revoked device is cut off and wiped, but keeps unsent work for the same person', async () => {
  const { ana, bo, groupId, signIn } = await startWorld();
  await say(bo, groupId, 'stored');
  const tab = await bo.openTab();
  await tab.session.refresh();
  bo.network.become('offline');
  await tab.client.call(signOutEndpoint, {});
  await expect.poll(() => tab.client.session.value).toBeNull();
  write(bo, groupId, 'unsent');
  bo.network.become('online');
  await bo.session.refresh();

  expect(bo.client.session.value).toBeNull();
  expect(await diskOf(bo)).not.toContain('stored');
  await (await signIn('Bo', { store: bo.ports.store })).sent();
  await expect.poll(() => textsIn(ana, groupId)).toEqual(['stored', 'unsent']);
});

test('signing out leaves nothing on the device', async () => {
  const { bo, groupId } = await startWorld();
  await say(bo, groupId, 'stored');
  await bo.client.signOut();
  expect(await diskOf(bo)).toBe('');
  expect(await bo.ports.vault.read()).toBeNull();
});
