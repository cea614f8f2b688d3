import { button, expect, field, groupTab, guest, mainTab, messages, send, shown, test, title } from './steps';

test('two new people make a group, chat and plan an evening', async ({ page: ana, newPage, signUp }) => {
  await ana.goto('/');
  await signUp(ana, 'Ana');
  await button(ana, 'Create your first group').click();
  await field(ana, 'Group name').fill('Flat');
  await ana.getByRole('radio', { name: 'Household' }).click();
  await button(ana, 'Create group').click();
  await button(ana, 'Invite people').click();
  await expect(ana.getByRole('img', { name: 'QR code' })).toBeVisible();
  const link = await ana.getByText('/join/').innerText();
  await button(ana, 'Back').click();

  const bo = await newPage();
  await bo.goto(link);
  await expect(shown(bo, 'Flat')).toBeVisible();
  await signUp(bo, 'Bo');
  await expect(title(bo)).toHaveText('Flat');
  await expect(shown(ana, 'Household · 2 people')).toBeVisible();

  await button(bo, /You joined/).click();
  await send(bo, 'Hello <b>flat</b>');
  await expect(mainTab(ana, 'Chats')).toHaveAccessibleName('Chats, 2 unread');
  await button(ana, /Bo: Hello <b>flat<\/b>/).click();
  await expect(shown(messages(ana), 'Bo joined')).toBeVisible();
  await button(ana, 'Back').click();
  await expect(mainTab(ana, 'Chats')).toHaveAccessibleName('Chats');
  await button(ana, /Bo: Hello/).click();
  await send(ana, 'Welcome!');
  await expect(shown(messages(bo), 'Welcome!')).toBeVisible();

  await button(ana, 'Back').click();
  await groupTab(ana, 'Calendar').click();
  await button(ana, 'Plan an event').click();
  await field(ana, 'Title').fill('Housewarming');
  await button(ana, 'Create event').click();

  await button(bo, 'Back').click();
  await mainTab(bo, 'To-do').click();
  await bo.getByRole('tab', { name: 'Calendar' }).click();
  await button(bo, /^Housewarming/).click();
  await bo.getByRole('radio', { name: 'Going' }).click();
  await expect(guest(ana, 'Going', 'Bo')).toBeVisible();
});
