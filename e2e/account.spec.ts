import { readFile } from 'node:fs/promises';
import { blockOf } from '@friends/core/friends/rows';
import { personIn } from '@friends/core/groups/views';
import { makeGroup, say } from '@friends/dev/harness/circle';
import { act, button, chatPath, choose, expect, field, shown, test, title } from './steps';

test('an account gets a number, loses a device, is downloaded, and is deleted by a plain address', async ({
  server,
  page,
  signIn,
  codeFor,
}) => {
  const [phone, bo] = await Promise.all([server.signIn('Ana'), server.signIn('Bo')]);
  const { personId } = phone;
  const groupId = await makeGroup(phone, [bo]);
  await say(phone, groupId, 'hello all');
  async function giveCode(address, label) {
    await button(page, 'Send code').click();
    await field(page, 'Code').fill(await codeFor(address));
    await button(page, label).click();
  }

  await page.goto('/account/delete');
  await expect(shown(page, 'To delete your account, sign in to it first.')).toBeVisible();
  await signIn(page, 'Ana');
  await expect(shown(page, 'Bo becomes admin of Flat.')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Download my data/).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('"text": "hello all"');

  await button(page, 'Back').click();
  await button(page, /^Add phone number/).click();
  await giveCode('ana@example.com', 'Continue');
  await field(page, 'Phone number').fill('+31 6 1234 5678');
  await giveCode('+31612345678', 'Save');
  await expect(shown(page, '+31 6 12345678')).toBeVisible();

  await button(page, 'Sign out Node').click();
  await choose(page, 'Sign out');
  await expect(button(page, 'Sign out Node')).toBeHidden();
  await expect.poll(() => phone.client.session.value).toBeNull();

  await button(page, 'Delete my account').click();
  await page.getByRole('radio', { name: '+31 6 12345678' }).click();
  await giveCode('+31612345678', 'Delete my account for good');
  await expect(shown(page, 'Your account is deleted.')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect.poll(() => personIn(bo.view, groupId, personId).name).toBe('Deleted person');
});

test('a message is reported, and signing out offline holds in every tab despite the cookie', async ({
  server,
  openAs,
}) => {
  const [ana, bo] = await Promise.all([server.signIn('Ana'), server.signIn('Bo')]);
  const groupId = await makeGroup(ana, [bo]);
  await say(bo, groupId, 'nasty words');
  const count = async (rows) => (await server.pool.query(`select from ${rows}`)).rowCount;

  const page = await openAs('Ana', chatPath(groupId));
  await act(page, 'nasty words', 'Report', 'Send report');
  await expect(shown(page, 'Choose a reason.')).toBeVisible();
  await page.getByRole('radio', { name: /^Bullying/ }).click();
  await page.getByRole('switch', { name: 'Also block Bo' }).click();
  await choose(page, 'Send report');
  await expect.poll(() => blockOf(ana.view, ana.personId, bo.personId)).toBeDefined();
  expect(await count('reports')).toBe(1);

  const context = page.context();
  const settings = await context.newPage();
  await settings.goto('/settings');
  await button(settings, 'Sign out').click();
  await context.setOffline(true);
  await choose(settings, 'Sign out');
  await expect(field(settings, 'E-mail address')).toBeVisible();
  await settings.close();
  expect(await count(`devices where name <> 'Node'`)).toBe(1);

  await context.setOffline(false);
  await expect(title(page)).toHaveText('Friend Group Social');
  await expect.poll(() => context.cookies()).toEqual([]);
  expect(await count(`devices where name <> 'Node'`)).toBe(0);
});
