import { deleteMessage } from '@friends/core/chat/commands';
import { filePath } from '@friends/core/files/addresses';
import { SECOND } from '@friends/core/time/durations';
import { makeGroup, say } from '@friends/dev/harness/circle';
import { fetchAs, fetchFile } from '@friends/dev/harness/files';
import { createTestClock } from '@friends/dev/harness/testClock';
import { startTestServer } from '@friends/dev/harness/testServer';
import { until } from '@friends/dev/harness/until';
import { MAX_TRIES } from '@friends/server/files/chores';
import { expect, onTestFinished, test } from 'vitest';
import { startS3StandIn } from './s3StandIn';
import { photo } from './samples';
import { attach, attachmentOn, bytesOf, documentOf, settled, tracesOf } from './sending';

async function startOnS3() {
  const { s3, env } = await startS3StandIn();
  const clock = createTestClock();
  const server = await startTestServer({ clock, env });
  onTestFinished(() => server.dispose());
  const ana = await server.signIn('Ana');
  return { s3, clock, server, ana, groupId: await makeGroup(ana) };
}

test('files lie in the bucket and not on the disk, and one that is deleted while it is put does not stay', async () => {
  const { s3, server, ana, groupId } = await startOnS3();
  const bytes = documentOf(3_000_000);
  const { id } = await attach(ana, groupId, bytes);
  await settled(ana, groupId, id);
  expect((await bytesOf(fetchFile(ana, id))).equals(bytes)).toBe(true);
  expect(await bytesOf(fetchAs(ana, filePath(id, 'original'), { range: 'bytes=1000-1009' }))).toEqual(
    bytes.subarray(1000, 1010),
  );
  await expect.poll(() => tracesOf(server, id)).toEqual([]);

  const held = new Promise((onHeld) => (s3.beforePut = () => new Promise((release) => onHeld(release))));
  const { messageId } = await attach(ana, groupId, await photo('jpeg'));
  const release = await held;
  await ana.act(deleteMessage, { groupId, messageId });
  release();
  await until(
    async () => (await server.pool.query('select from files where due_at is not null')).rowCount === 0,
  );
  expect([...s3.objects.keys()]).toEqual([`${id}.original`]);
});

test('a store that is down holds up only files, which arrive when it is back or in the end fail', async () => {
  const { s3, clock, server, ana, groupId } = await startOnS3();
  const earlier = await attach(ana, groupId, documentOf(600));
  await settled(ana, groupId, earlier.id);
  s3.isDown = true;
  const [patient, hopeless] = [
    await attach(ana, groupId, documentOf(600)),
    await attach(ana, groupId, documentOf(600)),
  ];
  await until(() => server.logs.filter((line) => line.includes('Could not prepare')).length === 2);
  await say(ana, groupId, 'Chat goes on');
  expect((await fetchFile(ana, earlier.id)).status).toBe(503);
  expect(attachmentOn(ana, groupId, patient.id).state).toBeUndefined();

  await server.pool.query('update files set tries = $2 where id = $1', [hopeless.id, MAX_TRIES]);
  await server.stop();
  s3.isDown = false;
  await server.start();
  await ana.session.refresh();
  clock.advance(10 * SECOND);
  expect((await settled(ana, groupId, patient.id)).state).toBe('ready');
  expect((await settled(ana, groupId, hopeless.id)).state).toBe('failed');
});
