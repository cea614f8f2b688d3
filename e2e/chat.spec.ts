import { makeGroup, say, write } from '@friends/dev/harness/circle';
import { textsIn } from '@friends/dev/harness/contents';
import { button, chatPath, choose, expect, field, mainTab, messages, send, shown, test } from './steps';

async function chatOf(server, count) {
  const bo = await server.signIn('Bo');
  const groupId = await makeGroup(await server.signIn('Ana'), [bo]);
  for (let number = 1; number <= count; number++) write(bo, groupId, `Message ${number}`);
  await bo.sent();
  return { bo, groupId };
}

async function scrollUpTo(page, target) {
  await messages(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test('paging back through 200 messages does not move what is on screen', async ({ server, openAs }) => {
  const { groupId } = await chatOf(server, 200);
  const page = await openAs('Ana', chatPath(groupId), { serviceWorkers: 'block' });
  const message = (number) => shown(messages(page), `Message ${number}`);
  await expect(message(200)).toBeInViewport();

  const held = new Promise((resolve) => void page.route('**/api/sync/page*', resolve, { times: 1 }));
  const spinner = messages(page).getByRole('progressbar');
  await scrollUpTo(page, spinner);
  const before = await message(153).boundingBox();
  await (await held).continue();
  await expect(message(150)).toBeVisible();
  await expect.poll(async () => Math.abs((await message(153).boundingBox()).y - before.y)).toBeLessThan(2);

  await scrollUpTo(page, message(1));
  await button(page, 'Latest').click();
  await expect(message(200)).toBeInViewport();
});

test('what arrives while reading back stays unread, and sending returns to the end', async ({
  server,
  openAs,
}) => {
  const { bo, groupId } = await chatOf(server, 45);
  const page = await openAs('Ana', chatPath(groupId));
  await scrollUpTo(page, shown(messages(page), 'Message 1'));
  await say(bo, groupId, 'News');
  await button(page, 'Back').click();
  await expect(mainTab(page, 'Chats')).toHaveAccessibleName('Chats, 1 unread');

  await button(page, /Bo: News/).click();
  await scrollUpTo(page, shown(messages(page), 'Message 1'));
  await send(page, 'Caught up');
  await expect(shown(messages(page), 'Sent')).toBeInViewport();
});

test('my own message can be edited and deleted, without losing a draft', async ({ server, openAs }) => {
  const { bo, groupId } = await chatOf(server, 0);
  const page = await openAs('Ana', chatPath(groupId));
  await send(page, 'See you at 7');
  await field(page, 'Message').fill('Half a thought');

  await button(page, 'See you at 7').click();
  await choose(page, 'Edit message');
  await expect(field(page, 'Message')).toBeFocused();
  await send(page, 'See you at 8');
  await expect.poll(() => textsIn(bo, groupId)).toEqual(['See you at 8']);
  await expect(field(page, 'Message')).toHaveValue('Half a thought');

  await button(page, 'See you at 8').click();
  await choose(page, 'Delete message', 'Delete');
  await expect(shown(messages(page), 'Message deleted')).toBeVisible();
  await expect.poll(() => textsIn(bo, groupId)).toEqual(['']);
});

test('a message over the limit is explained and kept', async ({ server, openAs }) => {
  const { bo, groupId } = await chatOf(server, 0);
  const page = await openAs('Ana', chatPath(groupId));
  await field(page, 'Message').fill('a'.repeat(4001));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(
    'A message holds 4,000 characters. Remove 1, or send it in parts.',
  );

  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await expect.poll(() => textsIn(bo, groupId)).toEqual(['a'.repeat(4000)]);
});

test('closing the tab on a half-written message asks first', async ({ server, openAs }) => {
  const ana = await openAs('Ana', chatPath(await makeGroup(await server.signIn('Ana'))));
  await field(ana, 'Message').fill('Half a thought');
  const [question] = await Promise.all([ana.waitForEvent('dialog'), ana.close({ runBeforeUnload: true })]);
  await question.dismiss();
  await expect(field(ana, 'Message')).toHaveValue('Half a thought');
});

test('the newest message stays in view after a long send, and when a keyboard takes room', async ({
  server,
  openAs,
}) => {
  const { bo, groupId } = await chatOf(server, 45);
  const page = await openAs('Ana', chatPath(groupId));
  for (const words of [4, 10, 30, 60, 700, 4]) {
    await field(page, 'Message').fill('word '.repeat(words));
    await field(page, 'Message').pressSequentially('end', { delay: 30 });
    await button(page, 'Send').click();
    await expect.poll(() => textsIn(bo, groupId).at(-1)).toHaveLength(5 * words + 3);
    await say(bo, groupId, `Reply ${textsIn(bo, groupId).length}`);
    await expect(shown(messages(page), textsIn(bo, groupId).at(-1))).toBeInViewport({ ratio: 1 });
    await expect(field(page, 'Message')).toBeFocused();
  }
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(shown(messages(page), textsIn(bo, groupId).at(-1))).toBeInViewport({ ratio: 1 });
});
