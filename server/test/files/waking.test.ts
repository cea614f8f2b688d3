import { randomUUID } from 'node:crypto';
import { sendMessage } from '@friends/core/chat/commands';
import { until } from '@friends/dev/harness/until';
import { expect, test } from 'vitest';
import { startWorld } from '../sync/world';
import { attach, attachmentOn, documentOf, holdUpload, settled } from './sending';

test('a file that was locked as it arrived is prepared once the commit that names it ends', async () => {
  const { server, ana, groupId } = await startWorld();
  const holding = holdUpload(ana);
  const { id } = await attach(ana, groupId, documentOf(600));
  const resume = await holding;
  await until(() => ana.session.pendingCount.value === 0);
  const stateOf = async () =>
    (await server.pool.query('select state from files where id = $1', [id])).rows[0].state;

  // This lock lets the upload end, but makes the worker pass the file over, also while it prepares another.
  const lock = await server.pool.connect();
  await lock.query('begin');
  await lock.query('select from files where id = $1 for key share', [id]);
  resume();
  await until(async () => (await stateOf()) === 'arrived');
  const other = await attach(ana, groupId, documentOf(600));
  await settled(ana, groupId, other.id);
  await lock.query('rollback').finally(() => lock.release());

  const attachments = [attachmentOn(ana, groupId, id)];
  await ana.act(sendMessage, { groupId, chatId: groupId, messageId: randomUUID(), text: '', attachments });
  await expect.poll(stateOf).toBe('ready');
});
