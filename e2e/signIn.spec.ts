import { makeGroup } from '@friends/dev/harness/circle';
import { button, choose, expect, field, groupCard, shown, test, title } from './steps';

test('with the server down, sign-in says so and works once it is back', async ({ page, server }) => {
  await page.goto('/');
  await field(page, 'E-mail address').fill('ana@example.com');
  await server.stop();
  await button(page, 'Send code').click();
  await expect(shown(page, 'Sign-in unavailable, retry')).toBeVisible();

  await server.start();
  await button(page, 'Send code').click();
  await expect(title(page)).toHaveText('Check your e-mail');
});

test('a phone number can be corrected, and a wrong code replaced', async ({ page, codeFor }) => {
  await page.goto('/');
  await button(page, 'Use phone instead').click();
  await field(page, 'Phone number').fill('+31 6 1234 5670');
  await button(page, 'Send code').click();
  await button(page, 'Change number').click();
  await expect(field(page, 'Phone number')).toHaveValue('+31 6 1234 5670');
  await field(page, 'Phone number').fill('+31 6 1234 5678');
  await button(page, 'Send code').click();

  const first = await codeFor('+31612345678');
  await field(page, 'Code').fill(first === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
  await button(page, 'Send a new code').click();
  await field(page, 'Code').fill(await codeFor('+31612345678'));
  await button(page, 'Sign in').click();
  await expect(field(page, 'Your name')).toBeVisible();
});

test('after signing out, the next person starts at an empty Home', async ({ server, openAs, signUp }) => {
  await makeGroup(await server.signIn('Ana'));
  const page = await openAs('Ana', '/settings');
  await button(page, 'Sign out').click();
  await choose(page, 'Sign out');

  await signUp(page, 'Bo');
  await expect(button(page, 'Create your first group')).toBeVisible();
  await expect(groupCard(page, 'Flat')).toBeHidden();
});
