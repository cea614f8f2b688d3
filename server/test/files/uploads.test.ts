import { randomUUID } from 'node:crypto';
import { PIECE_BYTES } from '@friends/client/uploads/sendByTus';
import { deleteMessage, sendMessage } from '@friends/core/chat/commands';
import { messagesOf } from '@friends/core/chat/views';
import { LARGE_FILE_BYTES, MAX_FILE_BYTES } from '@friends/core/files/limits';
import { removeMember } from '@friends/core/groups/memberCommands';
import { DAY, MINUTE, SECOND } from '@friends/core/time/durations';
import { promisedPhoto, say, write } from '@friends/dev/harness/circle';
import { fetchFile, keepBytes, untilReady } from '@friends/dev/harness/files';
import { until } from '@friends/dev/harness/until';
import { MAX_OPEN_UPLOADS } from '@friends/server/files/uploadStates';
import { expect, test } from 'vitest';
import { diskOf, dumpOf, pushDirectly, reconnect, startWorld } from '../sync/world';
import { photo } from './samples';
import { attach, attachmentOn, bytesOf, documentOf, holdUpload, settled, tracesOf, tus } from './sending';

test('an upload cut halfway resumes after both ends restart, sends no byte twice and arrives identical', async () => {
  const { server, clock, ana, bo, groupId } = await startWorld();
  const bytes = documentOf(4 * PIECE_BYTES);
  const held = holdUpload(ana, 2);
  const { id } = await attach(ana, groupId, bytes, { name: 'diagnosis.bin' });
  await held;
  expect(ana.session.uploads.list()).toEqual([
    { id, name: 'diagnosis.bin', sent: bytes.length / 2, total: bytes.length },
  ]);
  expect(await dumpOf(server)).not.toContain('diagnosis');
  expect((await tus(ana, 'POST', id, { 'upload-length': '9' })).status).toBe(409);

  await server.stop();
  await server.start();
  await ana.restart();
  await expect.poll(() => ana.session.uploads.localUri(id)).toBeDefined();
  await reconnect(ana);
  await untilReady(bo, id);
  expect(ana.network.uploadedBytes).toBe(bytes.length);
  expect((await bytesOf(fetchFile(bo, id))).equals(bytes)).toBe(true);

  await until(() => ana.session.uploads.count.value === 0);
  expect(ana.session.uploads.localUri(id)).toBeDefined();
  clock.advance(5 * MINUTE);
  await expect.poll(() => ana.session.uploads.localUri(id)).toBeUndefined();
  expect(ana.ports.copies.size).toBe(0);
});

test('three messages written offline, the first with a slow photo, are seen in the order written', async () => {
  const { ana, bo, groupId } = await startWorld();
  ana.network.become('offline');
  await ana.session.refresh();
  const held = holdUpload(ana);
  const { id, messageId } = await attach(ana, groupId, await photo('jpeg'), { type: 'photo' });
  const written = [messageId, write(ana, groupId, 'Second'), write(ana, groupId, 'Third')];
  await reconnect(ana);
  const release = await held;

  const seen = () =>
    messagesOf(bo.view, { groupId, chatId: groupId })
      .filter(({ data }) => !data.notice)
      .map((message) => message.id);
  await expect.poll(seen).toEqual(written);
  expect(attachmentOn(bo, groupId, id).state).toBeUndefined();
  release();
  expect(await settled(bo, groupId, id)).toMatchObject({ state: 'ready', width: 60, height: 90 });
  expect(seen()).toEqual(written);
});

test('a stalled large file holds up neither messages nor small files, and a lost last answer is harmless', async () => {
  const { clock, ana, bo, groupId } = await startWorld();
  const held = holdUpload(ana, 1);
  const large = await attach(ana, groupId, documentOf(LARGE_FILE_BYTES + 1));
  await held;
  await say(ana, groupId, 'Still here');
  for (let count = 0; count < 3; count++)
    await settled(bo, groupId, (await attach(ana, groupId, documentOf(1000))).id);
  expect(attachmentOn(bo, groupId, large.id).state).toBeUndefined();

  ana.network.aroundUpload = async ({ method, bytes }, send) => {
    const answer = await send();
    if (method === 'PATCH' && bytes < PIECE_BYTES) throw new Error('Lost');
    return answer;
  };
  clock.advance(45 * SECOND);
  await expect.poll(() => (clock.advance(100), ana.session.uploads.count.value)).toBe(0);
  await untilReady(bo, large.id);
  expect(ana.network.uploadedBytes).toBe(LARGE_FILE_BYTES + 3001);
});

test('two tabs send a file once between them', async () => {
  const { clock, ana, bo, groupId } = await startWorld();
  const bytes = documentOf(3 * PIECE_BYTES);
  const held = holdUpload(ana, 1);
  const { id } = await attach(ana, groupId, bytes);
  await held;
  const tab = await ana.openTab();
  await tab.session.refresh();
  expect([tab.session.uploads.count.value, tab.network.uploadedBytes]).toEqual([1, 0]);

  await ana.client.close();
  await expect.poll(() => (clock.advance(100), tab.session.uploads.count.value)).toBe(0);
  await untilReady(bo, id);
  expect(ana.network.uploadedBytes + tab.network.uploadedBytes).toBe(bytes.length);
  expect((await bytesOf(fetchFile(bo, id))).equals(bytes)).toBe(true);
  await tab.client.close();
});

test('a copy that was never started goes after a day, unless its message left just before the app was killed', async () => {
  const { clock, ana, bo, groupId } = await startWorld();
  const [sent, picked] = [await keepBytes(ana, Buffer.alloc(0)), await keepBytes(ana, documentOf(600))];
  const attachments = [{ ...sent, type: 'file', name: 'empty' }];
  await pushDirectly(ana, [
    sendMessage,
    { groupId, chatId: groupId, messageId: randomUUID(), text: '', attachments },
  ]);
  await ana.client.close();
  clock.advance(2 * DAY);
  await ana.restart();
  await untilReady(bo, sent.id);
  await expect.poll(() => diskOf(ana)).not.toContain(picked.id);
  expect(ana.ports.copies.has(picked.id)).toBe(false);
});

test('full storage shows as a failure, which a retry or deleting the message ends', async () => {
  const { ana, bo, groupId } = await startWorld();
  const { uploads } = ana.session;
  const first = await attach(ana, groupId, documentOf(5000));
  await settled(bo, groupId, first.id);
  for (const length of [...Array(9).fill(MAX_FILE_BYTES), MAX_FILE_BYTES - 6000])
    await tus(ana, 'POST', promisedPhoto(ana).id, { 'upload-length': String(length) });

  const [second, third] = [
    await attach(ana, groupId, documentOf(5000)),
    await attach(ana, groupId, documentOf(5000)),
  ];
  await expect
    .poll(() => uploads.list().map(({ failure }) => failure))
    .toEqual(['storage_full', 'storage_full']);
  expect(ana.network.uploadedBytes).toBe(5000);

  for (const { messageId } of [first, third]) await ana.act(deleteMessage, { groupId, messageId });
  await expect.poll(() => ana.ports.copies.has(third.id)).toBe(false);
  uploads.retry(second.id);
  expect((await settled(bo, groupId, second.id)).state).toBe('ready');
});

test('deleting, cancelling, discarding and signing out leave nothing of an unfinished upload', async () => {
  const { server, ana, bo, groupId } = await startWorld();
  async function halfSent(device) {
    const held = holdUpload(device, 1);
    const file = await attach(device, groupId, documentOf(PIECE_BYTES + 1000));
    const release = await held;
    await device.sent();
    expect(await tracesOf(server, file.id)).not.toEqual([]);
    return { ...file, release };
  }
  const gone = (device, id) =>
    expect.poll(async () => [device.ports.copies.has(id), await tracesOf(server, id)]).toEqual([false, []]);

  const deleted = await halfSent(bo);
  await ana.session.refresh();
  await ana.act(deleteMessage, { groupId, messageId: deleted.messageId });
  deleted.release();
  await gone(bo, deleted.id);

  const cancelled = await halfSent(bo);
  bo.network.become('offline');
  const unsent = await attach(bo, groupId, documentOf(600));
  for (const { id } of [cancelled, unsent]) bo.session.uploads.cancel(id);
  await bo.restart();
  await reconnect(bo);
  for (const { id } of [cancelled, unsent]) {
    expect((await settled(ana, groupId, id)).state).toBe('failed');
    await gone(bo, id);
  }

  bo.network.become('offline');
  await bo.session.refresh();
  const held = holdUpload(bo, 1);
  const refused = await attach(bo, groupId, documentOf(PIECE_BYTES + 1000));
  await ana.act(removeMember, { groupId, personId: bo.personId });
  await reconnect(bo);
  await held;
  bo.session.discard(bo.session.notSent.value[0].id);
  await gone(bo, refused.id);

  const left = await halfSent(ana);
  await ana.client.signOut();
  await gone(ana, left.id);
  expect(await diskOf(ana)).toBe('');
});

test('only its uploader reaches an upload, within the limits, and nobody replaces a finished file', async () => {
  const { server, ana, bo, groupId } = await startWorld();
  const { id } = promisedPhoto(ana);
  const begin = (device, fileId, length = 4) =>
    tus(device, 'POST', fileId, { 'upload-length': String(length) });
  const append = (device, fileId, text) => tus(device, 'PATCH', fileId, { 'upload-offset': '0' }, text);
  const statuses = async (...answers) => (await Promise.all(answers)).map(({ status }) => status);

  expect(
    await statuses(
      begin(bo, id),
      begin(ana, '../escape'),
      begin(ana, promisedPhoto(ana).id, MAX_FILE_BYTES + 1),
      begin(ana, id),
    ),
  ).toEqual([404, 404, 413, 201]);
  expect(
    await statuses(
      tus(bo, 'HEAD', id),
      append(bo, id, 'evil'),
      tus(bo, 'DELETE', id),
      tus(ana, 'GET', id),
      fetch(`${server.origin}/api/uploads/${id}`, { method: 'HEAD' }),
    ),
  ).toEqual([404, 404, 404, 404, 401]);
  const own = promisedPhoto(bo).id;
  await begin(bo, own);
  const headers = {
    ...bo.session.sourceOf('').headers,
    'tus-resumable': '1.0.0',
    'upload-offset': '0',
    'content-type': 'application/offset+octet-stream',
  };
  await fetch(`${server.origin}/api/uploads/${own}?then=/${id}`, { method: 'PATCH', headers, body: 'evil' });
  expect(await statuses(append(ana, id, 'too long'))).toEqual([413]);
  expect(await statuses(append(ana, id, 'good'))).toEqual([204]);

  await untilReady(ana, id);
  const attachments = [{ id, type: 'photo', name: '', bytes: 1 }];
  await ana.act(sendMessage, { groupId, chatId: groupId, messageId: randomUUID(), text: '', attachments });
  expect(await settled(bo, groupId, id)).toMatchObject({ state: 'ready', type: 'file', bytes: 4 });
  expect(await statuses(begin(ana, id), append(ana, id, 'swap'))).toEqual([409, 409]);
  expect(await (await fetchFile(bo, id)).text()).toBe('good');

  const many = await statuses(
    ...Array.from({ length: MAX_OPEN_UPLOADS + 2 }, () => begin(ana, promisedPhoto(ana).id)),
  );
  expect(many.filter((status) => status !== 201)).toEqual([429, 429]);
});
