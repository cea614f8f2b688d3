import { randomUUID } from 'node:crypto';
import { DOWNLOAD_PATH, mayDownloadEndpoint, signOutOthersEndpoint } from '@friends/core/account/endpoints';
import { react } from '@friends/core/chat/commands';
import { createEvent } from '@friends/core/events/commands';
import { answerFollowing } from '@friends/core/events/standingAnswers';
import { model } from '@friends/core/features';
import { editGroup } from '@friends/core/groups/groupCommands';
import { leaveGroup } from '@friends/core/groups/memberCommands';
import { editAbout } from '@friends/core/people/commands';
import { HOUR } from '@friends/core/time/durations';
import { DINNER, DINNER_DATE, makeGroup, say, write } from '@friends/dev/harness/circle';
import { fetchAs } from '@friends/dev/harness/files';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { AUTHORSHIP, BOOKKEEPING } from '../../src/account/download/authorship';
import { bytesOf } from '../files/sending';
import { startWorld } from '../sync/world';
import { addPhoto, HERS, startLife } from './life';

test('every kind of row is either someone’s or bookkeeping', () => {
  const decided = [...AUTHORSHIP.map(({ kind }) => kind), ...BOOKKEEPING];
  expect(new Set(decided.map(({ name }) => name))).toEqual(new Set(model.kinds.keys()));
});

test('the download holds what is the person’s and nothing of anyone else’s, three times an hour', async () => {
  const { server, clock, ana, bo, groupId, pair, eventId, messageId, document } = await startLife();
  const many = Array.from({ length: 450 }, (_, index) => `"quoted"\nline ${index}`);
  for (const text of many) write(ana, groupId, text);
  const his = await say(bo, groupId, 'HIS words');
  await say(bo, pair, 'HIS whisper');
  await addPhoto(bo, groupId, 'HIS.jpg');
  await bo.act(editAbout, { changes: { bio: 'HIS bio' } });
  await bo.act(react, { groupId, messageId, emoji: '🦊' });
  await ana.session.refresh();
  ana.run(answerFollowing, { groupId, eventId, occurrence: DINNER_DATE, answer: 'maybe' });
  await ana.act(react, { groupId, messageId: his, emoji: '👍' });
  const former = await makeGroup(bo, [ana], 'Choir');
  await say(ana, former, 'goodbye');
  await ana.act(createEvent, { groupId: former, eventId: randomUUID(), details: DINNER });
  await ana.act(leaveGroup, { groupId: former });
  await bo.act(editGroup, { groupId: former, changes: { name: 'HIS choir now' } });
  await makeGroup(ana, [], '../flat');
  await makeGroup(ana, [], 'Mia');

  const zip = await bytesOf(fetchAs(ana, DOWNLOAD_PATH));
  const entries = unzipSync(zip);
  const names = Object.keys(entries);
  const read = (name) => JSON.parse(Buffer.from(entries[`${name}.json`]));
  expect(zip.toString()).not.toMatch(/HIS[ .]\w\w\w|🦊|bo@example/);
  expect(names.filter((name) => name.split('/').includes('..'))).toEqual([]);
  expect(read('account')).toMatchObject({
    email: 'ana@example.com',
    phone: HERS.number,
    devices: [{ name: 'Node' }],
  });
  expect(read('You/about')).toMatchObject([
    { name: HERS.name, bio: HERS.bio, cover: { path: 'Files/cover.jpg' } },
  ]);
  expect(read('You/status')).toMatchObject([{ text: HERS.status }]);
  expect(read('You/friends')).toMatchObject([{ name: 'Bo', status: 'friends' }]);
  expect(read('Children/Mia/child')).toMatchObject([{ name: 'Mia' }]);
  expect(read('Groups/Mia/membership')).toMatchObject([{ role: 'admin' }]);
  expect(read('Chats/Bo/messages')).toMatchObject([
    { text: 'just between us', at: new Date(clock.now()).toISOString() },
  ]);
  expect(read('Groups/Flat/answers to events')).toMatchObject([{ in: 'Dinner', answer: 'maybe' }]);
  expect(read('Groups/Flat/answers to later dates')).toMatchObject([{ in: 'Dinner', answer: 'maybe' }]);
  expect(read('Groups/Flat/photos')).toMatchObject([{ file: { path: 'Files/beach.jpg' } }]);
  const messages = read('Groups/Flat/messages');
  expect(messages.flatMap(({ text }) => text || [])).toEqual(['hello all', ...many]);
  expect(messages).toContainEqual({ id: his, under: groupId, yourReaction: '👍' });
  expect(Buffer.from(entries[messages[1].attachments[0].path])).toEqual(document);
  expect(names.filter((name) => name.startsWith('Files/'))).toHaveLength(6);
  expect(read('Groups/Former/messages')).toMatchObject([{ text: 'goodbye' }]);
  expect(names).not.toContain('Groups/Former/events.json');

  expect((await fetch(server.origin + DOWNLOAD_PATH)).status).toBe(401);
  const tryAgain = async () => {
    const { ok } = await ana.client.call(mayDownloadEndpoint, {});
    const answer = await fetchAs(ana, DOWNLOAD_PATH);
    await answer.body.cancel();
    return [ok, answer.status];
  };
  expect([await tryAgain(), await tryAgain(), await tryAgain()]).toEqual([
    [true, 200],
    [true, 200],
    [false, 429],
  ]);
  clock.advance(HOUR);
  expect(await tryAgain()).toEqual([true, 200]);
});

test('a download breaks off when its device is signed out, and does not pass for whole', async () => {
  const { server, signIn, ana } = await startWorld();
  const borrowed = await signIn('Ana');
  const blocker = await server.pool.connect();
  await blocker.query('begin; lock table thread_keys');
  const answer = await fetchAs(borrowed, DOWNLOAD_PATH);
  await ana.client.call(signOutOthersEndpoint, {});
  blocker.release(true);
  expect(answer.status).toBe(200);
  await expect(answer.arrayBuffer()).rejects.toThrow('terminated');
});
