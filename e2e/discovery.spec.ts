import { lookUpEndpoint } from '@friends/core/discovery/numbers';
import { replaceLinkEndpoint } from '@friends/core/discovery/personalLinks';
import { acceptFriend } from '@friends/core/friends/commands';
import { standingWith } from '@friends/core/friends/views';
import { setDiscovery } from '@friends/core/people/commands';
import { addPhone } from '@friends/dev/harness/account';
import { button, choose, expect, INSTALLED, shown, test } from './steps';

test('a personal link leads someone new to a request, shows offline, and can be replaced', async ({
  server,
  openAs,
  page: bo,
  signUp,
}) => {
  const phone = await server.signIn('Ana');
  const ana = await openAs('Ana', '/friends/add', INSTALLED);
  const link = await shown(ana, /\/add\//).textContent();

  await bo.goto(link);
  await expect(shown(bo, 'Ana')).toBeVisible();
  await signUp(bo, 'Bo');
  await button(bo, 'Send friend request').click();
  await expect(shown(bo, /^Request sent/)).toBeVisible();
  const { personId } = await server.signIn('Bo');
  await phone.session.refresh();
  await phone.act(acceptFriend, { personId });
  await expect(shown(bo, 'You are friends.')).toBeVisible();

  await button(ana, 'Replace').click();
  await choose(ana, 'Replace link');
  await expect(shown(ana, /\/add\//)).not.toHaveText(link);
  await bo.reload();
  await expect(shown(bo, 'This link has ended')).toBeVisible();

  const { token } = (await phone.client.call(replaceLinkEndpoint, {})).value;
  await expect(shown(ana, /\/add\//)).toContainText(token);
  await ana.evaluate(() => navigator.serviceWorker.ready);
  await server.stop();
  await ana.reload();
  await expect(shown(ana, /\/add\//)).toContainText(token);
  await expect(ana.getByRole('img', { name: 'QR code of your link' })).toBeVisible();
});

test('picked contacts add up, only their numbers are sent, and they can be removed', async ({
  server,
  page,
  signIn,
}) => {
  const [ana, bo] = await Promise.all([server.signIn('Ana'), server.signIn('Bo')]);
  await addPhone(ana, server.inbox, '+31611110001');
  await addPhone(bo, server.inbox, '+31622220002');
  await bo.act(setDiscovery, { discoverableBy: 'everyone' });
  const boFinds = async () => (await bo.client.call(lookUpEndpoint, { number: '06 1111 0001' })).value;
  // Only Chrome on Android has the picker. An empty answer is how it says that it was closed.
  await page.addInitScript(() => {
    const picks = [
      [],
      [
        { name: ['Bo from choir'], tel: ['06 2222 0002 (new phone)'] },
        { name: ['No number'], tel: [] },
      ],
      [{ name: ['Cleo'], tel: ['06-33330003'] }],
    ];
    navigator.contacts = { select: async () => picks.shift() };
    window.open = (address) => void (window.opened = address);
    const { fetch } = window;
    window.fetch = (request, options) => {
      if (request.url?.includes('/discovery/contacts')) window.sent = request.clone().json();
      return fetch(request, options);
    };
  });
  await page.goto('/friends/add');
  await signIn(page, 'Ana');
  await button(page, 'Find in your contacts').click();
  await expect(shown(page, /^Only phone numbers leave this device/)).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Continue').click();
  await expect
    .poll(() => page.evaluate(() => window.sent))
    .toEqual({
      numbers: ['06 2222 0002'],
      isWhole: false,
      region: expect.not.stringMatching('NL'),
    });

  await button(page, 'Choose more contacts').click();
  await expect(shown(page, '2 numbers shared')).toBeVisible();
  await expect(shown(page, 'Saved as Bo from choir')).toBeVisible();
  await button(page, 'Add Bo').click();
  await expect.poll(() => standingWith(bo.view, bo.personId, ana.personId)).toBe('askedMe');
  await button(page, 'Invite Cleo').click();
  await choose(page, 'Text 06-33330003');
  expect(await page.evaluate(() => window.opened)).toMatch(
    /^sms:0633330003\?body=.*%2Fadd%2F[\w-]{46}[^_-]$/,
  );

  expect(await boFinds()).toMatchObject({ name: 'Ana' });
  await button(page, 'Remove shared contacts').click();
  await choose(page, 'Remove contacts');
  await expect(shown(page, '2 numbers shared')).toBeHidden();
  expect(await boFinds()).toBeNull();
});
