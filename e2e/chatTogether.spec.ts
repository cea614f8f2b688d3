import { messagesOf } from '@friends/core/chat/views';
import { makeGroup, say } from '@friends/dev/harness/circle';
import {
  act,
  button,
  chatPath,
  choose,
  entry,
  expect,
  field,
  mainTab,
  messages,
  send,
  shown,
  test,
  title,
} from './steps';

test('two people mention, reply, react, vote, pin and burst', async ({ server, openAs }) => {
  const groupId = await makeGroup(await server.signIn('Ana'), [await server.signIn('Bo')]);
  const [ana, bo] = await Promise.all([openAs('Ana', chatPath(groupId)), openAs('Bo', '/chats')]);

  await test.step('typing, a mention, links and who has seen it', async () => {
    await field(ana, 'Message').pressSequentially('Hi @b');
    await expect(button(bo, /Ana is typing…/)).toBeVisible();
    await button(ana, 'Mention Bo').click();
    await ana.keyboard.insertText('see example.com/menu, not file:///etc/hosts');
    await button(ana, 'Send').click();
    await expect(shown(messages(ana), 'Sent')).toBeVisible();
    await button(bo, /Ana: Hi @Bo see.*Mentions you/).click();
    await expect(messages(bo).getByRole('link')).toHaveAttribute('href', 'https://example.com/menu');
    await expect(shown(messages(ana), 'Seen by Bo')).toBeVisible();
  });

  await test.step('a reply leads back to what it answers', async () => {
    await shown(bo, '@Bo').click({ button: 'right' });
    await choose(bo, 'Reply');
    await expect(field(bo, 'Message')).toBeFocused();
    await send(bo, 'Looks good');
    await button(ana, /^In reply to You: Hi @Bo/).click();
    await expect(messages(ana).locator('[aria-current=true]').getByRole('link')).toBeVisible();
  });

  await test.step('any emoji is a reaction, and says whose it is', async () => {
    await act(ana, 'Looks good', 'More emoji');
    await field(ana, 'Search emoji').fill('mexican');
    await choose(ana, 'taco');
    await act(bo, 'Looks good', '👍');
    await button(bo, '2 reactions: 🌮 👍').click();
    await expect(bo.getByRole('dialog')).toContainText('Ana🌮');
    await choose(bo, 'Remove my reaction');
    await expect(button(ana, '1 reaction: 🌮')).toBeVisible();
  });

  await test.step('a poll takes a changed vote until it is closed', async () => {
    await button(ana, 'Add to the chat').click();
    await choose(ana, 'Poll');
    await field(ana, 'Question').fill('When?');
    await field(ana, 'Option 1').fill('Friday');
    await button(ana, 'Send poll').click();
    await expect(ana.getByRole('alert')).toHaveText('Give at least two options.');
    await field(ana, 'Option 2').fill('Sunday');
    await button(ana, 'Send poll').click();
    for (const name of ['Friday, 0 votes', 'Sunday, 0 votes']) await bo.getByRole('radio', { name }).click();
    await expect(ana.getByRole('radio')).toHaveText(['Friday0', 'Sunday1']);
    await button(ana, /See votes/).click();
    await expect(ana.getByRole('dialog')).toContainText(/Sunday.*Bo/);
    await choose(ana, /^End voting/);
    await expect(shown(bo, 'Poll · Closed')).toBeVisible();
    await expect(bo.getByRole('radio')).toHaveCount(0);
  });

  await test.step('a held emoji flies for both, again on a tap, and not with reduced motion', async () => {
    const [atRest, inFlight] = [3, 27];
    await bo.emulateMedia({ reducedMotion: 'reduce' });
    await act(bo, 'Looks good');
    await button(bo, '🎉').hover();
    await bo.mouse.down();
    await expect(ana.getByText('🎉')).toHaveCount(inFlight);
    await bo.mouse.up();
    expect(await bo.getByText('🎉').count()).toBe(atRest);
    await expect(ana.getByText('🎉')).toHaveCount(atRest);
    await button(ana, 'Burst of 🎉').click();
    await expect(ana.getByText('🎉')).toHaveCount(inFlight);
  });

  await test.step('a pin shows on Overview, and goes when an admin deletes its message', async () => {
    await act(ana, 'Looks good', 'Pin');
    await button(bo, 'Chat options').click();
    await choose(bo, 'Open the group');
    await button(bo, /Looks good.*Pinned by Ana/).click();
    await expect(entry(bo, 'Looks good')).toHaveAttribute('aria-current', 'true');
    await expect(button(bo, 'Pinned: Looks good')).toBeVisible();
    await act(ana, 'Looks good', 'Delete message', 'Delete');
    await expect(shown(bo, 'Message deleted by an admin')).toBeVisible();
    await expect(button(bo, /^Pinned/)).toHaveCount(0);
  });
});

test('a second chat is made, muted, renamed and deleted', async ({ server, openAs }) => {
  await makeGroup(await server.signIn('Ana'), [await server.signIn('Bo')]);
  const [ana, bo] = await Promise.all([
    openAs('Ana', '/chats', { viewport: { width: 1280, height: 800 } }),
    openAs('Bo', '/chats'),
  ]);
  await button(ana, 'New chat').click();
  await field(ana, 'Chat name').fill('Bills');
  await choose(ana, 'Create chat');
  await expect(button(ana, /^Bills · Flat/)).toHaveAttribute('aria-current', 'true');

  await button(bo, /^Bills · Flat/).click();
  await button(bo, 'Chat options').click();
  await expect(bo.getByRole('dialog').getByRole('button')).toHaveText([
    '',
    'Open the group',
    'Photos and files',
    'Mute',
  ]);
  await choose(bo, 'Mute', 'For 8 hours');
  await button(bo, 'Back').click();
  await send(ana, 'Rent is due');
  await expect(button(bo, /Rent is due.*Muted.*1 unread/)).toBeVisible();
  await expect(mainTab(bo, 'Chats')).toHaveAccessibleName('Chats');
  await send(ana, '@Bo, yours too');
  await expect(mainTab(bo, 'Chats')).toHaveAccessibleName('Chats, 2 unread');

  await button(ana, 'Chat options').click();
  await choose(ana, 'Rename chat');
  await field(ana, 'Chat name').fill('Money');
  await choose(ana, 'Save');
  await expect(title(ana)).toHaveText('Money');
  await button(bo, /^Money · Flat/).click();
  await button(ana, 'Chat options').click();
  await choose(ana, 'Delete chat', 'Delete');
  await expect(shown(ana, 'Pick a chat')).toBeVisible();
  await expect(shown(bo, 'This chat isn’t available')).toBeVisible();
});

test('a finger swipes to reply and holds for the menu, and files are pasted and dropped', async ({
  server,
  openAs,
}) => {
  const bo = await server.signIn('Bo');
  const groupId = await makeGroup(await server.signIn('Ana'), [bo]);
  await say(bo, groupId, 'Could you send me the lease and the bill?');
  const page = await openAs('Ana', chatPath(groupId), { hasTouch: true, isMobile: true });
  const question = shown(messages(page), /^Could you/);
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await question.tap();
  await choose(page, 'Close');
  const y = (await question.boundingBox()).y + 10;
  await touch('touchStart', { x: 250, y });
  await expect(button(page, 'Copy text')).toBeVisible();
  await touch('touchEnd');
  await choose(page, 'Close');

  await touch('touchStart', { x: 250, y });
  for (const x of [225, 200, 175, 150]) await touch('touchMove', { x, y });
  await touch('touchEnd');
  await expect(shown(page, 'Replying to Bo')).toBeVisible();

  await field(page, 'Message').evaluate((input) => {
    const holding = (name) => {
      const data = new DataTransfer();
      data.items.add(new File([name], name, { type: 'text/plain' }));
      return data;
    };
    input.dispatchEvent(new ClipboardEvent('paste', { bubbles: true, clipboardData: holding('lease.txt') }));
    input.dispatchEvent(new DragEvent('drop', { bubbles: true, dataTransfer: holding('bill.txt') }));
  });
  await send(page, 'Here you are');
  await expect
    .poll(() => messagesOf(bo.view, { groupId, chatId: groupId }).at(-1).data)
    .toMatchObject({
      text: 'Here you are',
      replyTo: { sort: 2 },
      attachments: ['lease.txt', 'bill.txt'].map((name) => ({ name, state: 'ready' })),
    });
});
