import { randomBytes } from 'node:crypto';
import { messagesOf } from '@friends/core/chat/views';
import { makeGroup } from '@friends/dev/harness/circle';
import { fetchFile } from '@friends/dev/harness/files';
import { button, chatPath, choose, expect, messages, send, shown, test } from './steps';

test('when a tab closes halfway through an upload, another sends only the rest', async ({
  server,
  openAs,
}) => {
  const [ana, bo] = [await server.signIn('Ana'), await server.signIn('Bo')];
  const groupId = await makeGroup(bo, [ana]);
  const first = await openAs('Ana', chatPath(groupId));
  const second = await first.context().newPage();
  const piecesSent = [];
  let isHeld = false;
  await first.context().route(/\/api\/uploads\//, async (route, request) => {
    if (request.method() !== 'PATCH') return route.continue();
    if (request.frame().page() === first && piecesSent.length === 2) return void (isHeld = true);
    piecesSent.push(Number(request.headers()['upload-offset']) / 2 ** 20);
    return route.continue();
  });

  const buffer = Buffer.concat([Buffer.alloc(512, 'x'), randomBytes(4_000_000)]);
  await first.bringToFront();
  await button(first, 'Add to the chat').click();
  const [picker] = await Promise.all([first.waitForEvent('filechooser'), choose(first, 'File')]);
  await picker.setFiles({ name: 'plans.bin', mimeType: 'application/octet-stream', buffer });
  await send(first, 'The plans');
  await expect.poll(() => isHeld).toBe(true);
  await second.goto(chatPath(groupId));
  await expect(shown(messages(second), 'The plans')).toBeVisible();
  await send(second, 'Still sending');
  expect(piecesSent).toEqual([0, 1]);

  await first.close();
  const file = () =>
    messagesOf(bo.view, { groupId, chatId: groupId }).flatMap(({ data }) => data.attachments ?? [])[0];
  await expect.poll(() => file()?.state).toBe('ready');
  // Chromium may let the held piece go as its tab closes.
  expect(piecesSent.join()).toMatch(/^0,1,(2,)?3$/);
  expect(buffer.equals(Buffer.from(await (await fetchFile(bo, file().id)).arrayBuffer()))).toBe(true);
});
