import { editGroup } from '@friends/core/groups/groupCommands';
import { invite, makeGroup } from '@friends/dev/harness/circle';
import { button, choose, expect, field, groupCard, groupTab, shown, test, title } from './steps';

async function openSettings(server, openAs) {
  const groupId = await makeGroup(await server.signIn('Ana'), [await server.signIn('Bo')]);
  return Promise.all(['Ana', 'Bo'].map((name) => openAs(name, `/groups/${groupId}/settings`)));
}

test('an admin’s settings reach the members, who can’t change them', async ({ server, openAs }) => {
  const [ana, bo] = await openSettings(server, openAs);
  await expect(bo.getByRole('main').getByRole('button')).toHaveText([
    '',
    /^Notifications/,
    /Ana/,
    /Bo \(you\)/,
    /^Add people/,
    'Leave group',
  ]);
  await expect(bo.getByRole('switch')).toHaveCount(0);
  await button(bo, 'Back').click();

  await button(ana, /^Name/).click();
  await field(ana, 'Group name').fill('Attic');
  await choose(ana, 'Save');
  await button(ana, /^Purpose/).click();
  await choose(ana, 'Team');
  await ana.getByRole('switch', { name: 'Calendar' }).click();
  await ana.getByRole('switch', { name: 'Members may invite' }).press('Space');

  await expect(title(bo)).toHaveText('Attic');
  await expect(shown(bo, 'Team · 2 people')).toBeVisible();
  await expect(groupTab(bo, 'Calendar')).toBeHidden();
  await expect(button(bo, 'Invite people')).toBeVisible();
});

test('roles change, a member is removed, and the last to leave erases the group', async ({
  server,
  openAs,
}) => {
  const [ana, bo] = await openSettings(server, openAs);
  await button(ana, 'Options for Ana').click();
  await choose(ana, 'Make member');
  await expect(shown(ana, 'A group needs an admin. Make someone else admin first.')).toBeVisible();
  await button(ana, 'Options for Bo').click();
  await choose(ana, 'Make admin');

  await button(bo, 'Options for Ana').click();
  await choose(bo, 'Remove from group', 'Remove');
  await expect(shown(ana, 'This group isn’t available')).toBeVisible();

  await button(bo, 'Leave group').click();
  await choose(bo, 'Leave and erase');
  await expect(button(bo, 'Create your first group')).toBeVisible();
});

test('members are told of a deleted group, and an admin restores it', async ({ server, openAs }) => {
  const [ana, bo] = await openSettings(server, openAs);
  await button(ana, /^Delete group/).click();
  await button(bo, 'Go to Home').click();
  await expect(shown(bo, /^Ana deleted it/)).toBeVisible();
  await expect(button(bo, 'Restore Flat')).toBeHidden();

  await button(ana, 'Restore Flat').click();
  await expect(groupCard(bo, 'Flat')).toBeVisible();
});

test('my invite link is reused until I revoke it', async ({ server, openAs, page: stranger }) => {
  const groupId = await makeGroup(await server.signIn('Ana'));
  const ana = await openAs('Ana', `/groups/${groupId}/invite`);
  const link = await ana.getByText('/join/').innerText();
  await button(ana, 'Back').click();
  await button(ana, 'Group settings').click();
  await expect(button(ana, 'Revoke Your link')).toBeVisible();
  await button(ana, 'Invite').click();
  await expect(shown(ana, link)).toBeVisible();

  await button(ana, 'Back').click();
  await button(ana, 'Revoke Your link').click();
  await choose(ana, 'Revoke');
  await stranger.goto(link);
  await expect(shown(stranger, 'This invite has ended. Ask for a new link.')).toBeVisible();
});

test('a pasted invite waits for approval, then opens the group', async ({ server, openAs }) => {
  const admin = await server.signIn('Ana');
  await server.signIn('Bo');
  const groupId = await makeGroup(admin);
  const ana = await openAs('Ana', `/groups/${groupId}/settings`);
  await ana.getByRole('switch', { name: 'Approve new members' }).click();

  const bo = await openAs('Bo');
  await button(bo, 'I have an invite').click();
  await field(bo, 'Invite link').fill('come and join');
  await choose(bo, 'Continue');
  await expect(bo.getByRole('alert')).toHaveText('Paste the whole link that you were sent.');
  await field(bo, 'Invite link').fill(`Join us: ${server.origin}/join/${await invite(admin, groupId)}!`);
  await choose(bo, 'Continue');
  await button(bo, 'Ask to join').click();
  await expect(shown(bo, 'Waiting for approval')).toBeVisible();

  await button(ana, 'Approve Bo').click();
  await expect(title(bo)).toHaveText('Flat');
});

test('a request to join shows on the admin’s Home, and whoever is declined is told', async ({
  server,
  openAs,
}) => {
  const admin = await server.signIn('Ana');
  await server.signIn('Bo');
  const groupId = await makeGroup(admin);
  await admin.act(editGroup, { groupId, changes: { needsApproval: true } });
  const [ana, bo] = [await openAs('Ana'), await openAs('Bo', `/join/${await invite(admin, groupId)}`)];
  await expect(shown(bo, 'Waiting for approval')).toBeVisible();
  await bo.reload();
  await button(bo, 'Go to Home').click();
  await expect(shown(bo, 'You asked to join')).toBeVisible();

  await button(ana, 'Decline Bo').click();
  await choose(ana, 'Decline');
  await expect(shown(bo, 'Your request was declined')).toBeVisible();
  await button(bo, 'Hide Flat').click();
  await expect(shown(bo, 'Flat')).toBeHidden();
});
