import { randomUUID } from 'node:crypto';
import { createGroup } from '@friends/core/groups/groupCommands';
import { removeMember } from '@friends/core/groups/memberCommands';
import { pullEndpoint } from '@friends/core/sync/wire';
import { DINNER, invite, join, makeGroup, say, write } from '@friends/dev/harness/circle';
import { createEvent } from '@friends/core/events/commands';
import { contentsOf, textsIn } from '@friends/dev/harness/contents';
import { createMemoryStore } from '@friends/dev/harness/memoryStore';
import { count, probedModel, tallyOf } from '@friends/dev/harness/probes';
import { until } from '@friends/dev/harness/until';
import { expect, test } from 'vitest';
import { holdAnswer, reconnect, startWorld } from './world';

test('messages written offline survive a killed app and arrive in the order written', async () => {
  const { ana, bo, groupId } = await startWorld();
  const texts = Array.from({ length: 250 }, (_, index) => `message ${index}`);
  ana.network.become('offline');
  for (const text of texts) write(ana, groupId, text);
  await ana.restart();
  expect(textsIn(ana, groupId)).toEqual(texts);

  await reconnect(ana);
  await expect.poll(() => textsIn(bo, groupId)).toEqual(texts);
});

test('a group made offline survives the pull that does not know it', async () => {
  const { ana, signIn } = await startWorld();
  const groupId = randomUUID();
  ana.network.become('offline');
  ana.run(createGroup, { groupId, name: 'Made in a tunnel', purpose: 'trip' });
  write(ana, groupId, 'first');
  await reconnect(ana);
  expect(textsIn(await signIn('Ana'), groupId)).toEqual(['first']);
});

test('on a network that neither answers nor fails, stored chats open and take writes', async () => {
  const { ana, groupId } = await startWorld();
  await say(ana, groupId, 'stored');
  ana.network.become('silent');
  await ana.restart();
  write(ana, groupId, 'new');
  await expect.poll(() => textsIn(ana, groupId)).toEqual(['stored', 'new']);
});

test('a message from someone removed meanwhile stays as not sent, and can be sent once they are back', async () => {
  const { ana, bo, groupId } = await startWorld();
  bo.network.become('offline');
  write(bo, groupId, 'my words');
  write(bo, groupId, 'never mind');
  await ana.act(removeMember, { groupId, personId: bo.personId });
  await reconnect(bo);
  await bo.restart();
  const [kept, dropped] = bo.session.notSent.value;
  expect(kept).toMatchObject({ refusal: 'no_longer_member', input: { text: 'my words' } });
  expect(bo.session.retry(kept.id)).toBe('not_found');

  await join(bo, await invite(ana, groupId));
  bo.session.discard(dropped.id);
  expect(bo.session.retry(kept.id)).toBeUndefined();
  await expect.poll(() => textsIn(ana, groupId)).toEqual(['my words']);
  await bo.restart();
  expect(bo.session.notSent.value).toEqual([]);
});

test('two offline tabs write and one closes: each write lands once, in order', async () => {
  const { clock, ana, bo, groupId } = await startWorld();
  const tab = await ana.openTab();
  for (const [device, text] of [
    [ana, 'one'],
    [tab, 'two'],
    [ana, 'three'],
  ]) {
    ana.network.become('offline');
    tab.network.become('offline');
    write(device, groupId, text);
    device.run(count, { homes: [groupId] });
    clock.advance(10);
  }
  await tab.client.close();
  await reconnect(ana);
  await bo.session.refresh();
  expect([textsIn(bo, groupId), tallyOf(bo.view, groupId)]).toEqual([['one', 'two', 'three'], 3]);
});

test('one tab’s late pull does not take the shared disk back to before another tab’s write', async () => {
  const { ana, signIn } = await startWorld();
  const tab = await ana.openTab();
  tab.network.become('offline');
  await tab.session.refresh();
  const groupId = await makeGroup(await signIn('Cleo'), [ana]);
  tab.network.become('httpOnly');
  const held = holdAnswer(tab, pullEndpoint);
  const refreshed = tab.session.refresh();
  const release = await held;
  await ana.act(count, { homes: [groupId] });
  tab.network.become('offline');
  release();
  await refreshed;
  await tab.client.close();

  ana.network.become('offline');
  await ana.restart();
  expect(tallyOf(ana.view, groupId)).toBe(1);
});

/** A disk on which `shouldFail` decides over every single call. */
function failingStore(shouldFail) {
  const store = createMemoryStore();
  const guard =
    (call) =>
    (...args) =>
      shouldFail() ? Promise.reject(new Error('Disk failure')) : call(...args);
  return {
    transact: (work) =>
      store.transact((tx) =>
        work(Object.fromEntries(Object.entries(tx).map(([name, call]) => [name, guard(call)]))),
      ),
  };
}

test('whichever storage call fails, no cursor is saved without its rows and nothing is lost', async () => {
  const { server, ana, groupId, signIn } = await startWorld();
  const healthy = await signIn('Bo');
  let callsLeft = Infinity;
  const bo = await signIn('Bo', { store: failingStore(() => callsLeft-- === 0) });

  let failAt = 0;
  for (let hasFailed = true; hasFailed; failAt++) {
    callsLeft = failAt;
    await say(ana, groupId, 'by frame');
    await bo.act(count, { homes: [groupId] });
    await say(bo, groupId, 'by the next frame');
    bo.network.become('offline');
    await bo.restart().catch(() => bo.restart());
    await ana.act(createEvent, { groupId, eventId: randomUUID(), details: DINNER });
    await say(ana, groupId, 'by pull');
    await reconnect(bo);
    await bo.client.close();
    hasFailed = callsLeft < 0;
    callsLeft = Infinity;

    await bo.restart();
    await Promise.all([reconnect(bo), healthy.session.refresh()]);
    expect(await contentsOf(bo, server.pool, probedModel)).toEqual(
      await contentsOf(healthy, server.pool, probedModel),
    );
  }
  expect(failAt).toBeGreaterThan(15);
  expect(tallyOf(bo.view, groupId)).toBe(failAt);
});

test('a repeated frame does not clear a command whose rows the disk missed', async () => {
  const { groupId, signIn } = await startWorld();
  let callsLeft = Infinity;
  const bo = await signIn('Bo', { store: failingStore(() => callsLeft-- === 0) });
  await until(
    async () => (await say(bo, groupId, 'until the socket is in use')) && bo.network.sent.length > 0,
  );
  bo.network.deliver = (text) => {
    if (text.includes('tally')) callsLeft = 0;
    return [text, text];
  };
  await bo.act(count, { homes: [groupId] });

  bo.network.become('offline');
  await bo.restart();
  expect(tallyOf(bo.view, groupId)).toBe(1);
});

test('a command that the disk refuses is reported, and saved once the disk works again', async () => {
  const { groupId, signIn } = await startWorld();
  let isFull = false;
  const bo = await signIn('Bo', { store: failingStore(() => isFull) });
  bo.network.become('offline');
  isFull = true;
  write(bo, groupId, 'one');
  await expect.poll(() => bo.session.hasUnsaved.value).toBe(true);

  isFull = false;
  write(bo, groupId, 'two');
  await expect.poll(() => bo.session.hasUnsaved.value).toBe(false);
  await bo.restart();
  expect(textsIn(bo, groupId)).toEqual(['one', 'two']);
});
