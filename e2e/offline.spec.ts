import { messagesOf } from '@friends/core/chat/views';
import { deleteGroup, restoreGroup } from '@friends/core/groups/groupCommands';
import { removeMember } from '@friends/core/groups/memberCommands';
import { makeGroup, say } from '@friends/dev/harness/circle';
import { textsIn } from '@friends/dev/harness/contents';
import {
  act,
  asksBeforeClosing,
  button,
  chatPath,
  choose,
  entry,
  expect,
  field,
  INSTALLED,
  mainTab,
  messages,
  send,
  shown,
  test,
} from './steps';

/** Ana in a browser with the chat open, and Bo, the admin, on a device without a screen. */
async function openChat(server, openAs, options = {}) {
  const bo = await server.signIn('Bo');
  const ana = await server.signIn('Ana');
  const groupId = await makeGroup(bo, [ana]);
  await say(bo, groupId, 'Door code is 4711');
  const page = await openAs('Ana', chatPath(groupId), options);
  await expect(shown(messages(page), 'Door code is 4711')).toBeVisible();
  return { page, bo, groupId, anaId: ana.personId };
}

const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test.use(INSTALLED);

test('with the server down, what is stored stays readable', async ({ server, openAs }) => {
  const { page } = await openChat(server, openAs);
  await installed(page);
  await server.stop();
  await page.reload();
  await expect(shown(messages(page), 'Door code is 4711')).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Offline');
});

test('a network that neither answers nor fails holds nothing up', async ({ server, openAs }) => {
  const { page } = await openChat(server, openAs, { serviceWorkers: 'block' });
  await page.route('**/api/**', () => {});
  await page.routeWebSocket(/\/api\//, () => {});
  const givenUp = [];
  await page.reload();
  page.on('requestfailed', (request) => givenUp.push(request.url()));

  await expect(shown(messages(page), 'Door code is 4711')).toBeVisible();
  await send(page, 'Anyone there?');
  await expect(shown(messages(page), 'Pending')).toBeVisible();
  expect(givenUp).toEqual([]);
});

test('writes pending when the app closes are sent after the next start', async ({ server, openAs }) => {
  const { page, bo, groupId } = await openChat(server, openAs);
  await server.stop();
  for (const text of ['One', 'Two', 'Three']) await send(page, text);
  await button(page, 'Back').click();
  await mainTab(page, 'You').click();
  await button(page, /^Settings/).click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('You have 3 unsent changes');
  await page.close();

  await server.start();
  const next = await page.context().newPage();
  await next.goto(chatPath(groupId));
  await expect(shown(messages(next), 'Sent')).toBeVisible();
  await bo.session.refresh();
  await expect.poll(() => textsIn(bo, groupId)).toEqual(['Door code is 4711', 'One', 'Two', 'Three']);
});

test('someone removed while offline finds their text under Not sent', async ({ server, openAs }) => {
  const { page, bo, groupId, anaId } = await openChat(server, openAs, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.context().setOffline(true);
  await send(page, 'A long and careful thought');
  await bo.act(removeMember, { groupId, personId: anaId });
  await page.context().setOffline(false);

  await expect(shown(page, 'This chat isn’t available')).toBeVisible();
  await button(page, /1 change not sent/).click();
  await expect(shown(page, 'You are no longer in this group.')).toBeVisible();
  await button(page, 'Copy').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('A long and careful thought');

  await button(page, 'Discard').click();
  await choose(page, 'Discard');
  await expect(shown(page, 'Nothing is stuck')).toBeVisible();
});

test('refused messages stay whole in their chat, to retry or edit', async ({ server, openAs }) => {
  const { page, bo, groupId } = await openChat(server, openAs);
  await page.context().setOffline(true);
  await send(page, 'First');
  await act(page, 'Door code is 4711', 'Reply');
  await button(page, 'Add to the chat').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), choose(page, 'File')]);
  await chooser.setFiles({ name: 'keys.txt', mimeType: 'text/plain', buffer: Buffer.from('Under the mat') });
  await send(page, 'Secnd');
  await button(page, 'Add to the chat').click();
  await choose(page, 'Poll');
  for (const [name, text] of Object.entries({ Question: 'Thrd?', 'Option 1': 'Yes', 'Option 2': 'No' }))
    await field(page, name).fill(text);
  await button(page, 'Send poll').click();
  await entry(page, 'Thrd?').waitFor();
  await bo.act(deleteGroup, { groupId });
  await page.context().setOffline(false);
  await expect(button(page, /3 changes not sent/)).toBeVisible();
  await bo.act(restoreGroup, { groupId });
  await button(page, /3 changes not sent/).click();
  await expect(shown(page, /^Flat$/)).toHaveCount(3);
  await button(page, 'Back').click();

  const reasons = shown(messages(page), 'Not sent. This group was deleted.');
  await expect(reasons).toHaveCount(3);
  await button(entry(page, 'First'), 'Retry').click();
  await button(entry(page, 'Secnd'), 'Edit').click();
  await expect(field(page, 'Message')).toHaveValue('Secnd');
  await send(page, 'Second');
  await button(entry(page, 'Thrd?'), 'Edit').click();
  await field(page, 'Question').fill('Third?');
  await button(page, 'Send poll').click();
  await entry(page, 'Third?').waitFor();
  await expect(reasons).toHaveCount(0);
  await expect.poll(() => textsIn(bo, groupId)).toEqual(['Door code is 4711', 'First', 'Second', 'Third?']);
  await expect
    .poll(() => messagesOf(bo.view, { groupId, chatId: groupId }).slice(-2))
    .toMatchObject([
      { data: { replyTo: { sort: 2 }, attachments: [{ name: 'keys.txt', state: 'ready' }] } },
      { data: { poll: { options: ['Yes', 'No'] } } },
    ]);
});

test('a tab asks before closing while a message waits for a busy disk', async ({ server, openAs }) => {
  const { page } = await openChat(server, openAs, { serviceWorkers: 'block' });
  await page.evaluate(async () => {
    const opening = indexedDB.open('friends');
    await new Promise((opened) => opening.addEventListener('success', opened));
    const entries = opening.result.transaction('entries', 'readwrite').objectStore('entries');
    const keepBusy = () => window.isFreed || entries.get('').addEventListener('success', keepBusy);
    keepBusy();
  });
  await page.context().setOffline(true);
  await send(page, 'Thanks');
  expect(await asksBeforeClosing(page)).toBe(true);

  await page.evaluate(() => (window.isFreed = true));
  await expect.poll(() => asksBeforeClosing(page)).toBe(false);
});
