import { randomUUID } from 'node:crypto';
import { messagesOf } from '@friends/core/chat/views';
import { deleteGroup, editGroup } from '@friends/core/groups/groupCommands';
import { revokeInvite } from '@friends/core/groups/inviteCommands';
import {
  inviteLink,
  inviteLinkEndpoint,
  joinEndpoint,
  previewInviteEndpoint,
  tokenInText,
} from '@friends/core/groups/inviteLinks';
import { answerJoinRequest, leaveGroup, removeMember } from '@friends/core/groups/memberCommands';
import { Application } from '@friends/core/groups/rows';
import { joinRequests, myGroups, openInvites, reusableInvite } from '@friends/core/groups/views';
import { DAY } from '@friends/core/time/durations';
import { invite, join, makeGroup, say } from '@friends/dev/harness/circle';
import { textsIn } from '@friends/dev/harness/contents';
import { Device } from '@friends/dev/harness/Device';
import { expect, test } from 'vitest';
import { startWorld } from '../sync/world';

const ENDED = { ok: false, error: 'invite_ended' };

test('a link shows the group to someone signed out, but joining needs a sign-in', async () => {
  const { server, ana, groupId } = await startWorld();
  const token = tokenInText(`Join us! ${inviteLink(server.origin, await invite(ana, groupId))}.`);
  const { client } = await Device.open(server.origin);
  expect((await client.call(previewInviteEndpoint, { token })).value).toMatchObject({
    groupName: 'Flat',
    invitedBy: 'Ana',
    memberCount: 2,
  });
  expect(await client.call(joinEndpoint, { token })).toEqual({ ok: false, error: 'signed_out' });
});

test('a join is announced once, and only an invite that includes it opens the earlier chat', async () => {
  const { ana, groupId, signIn } = await startWorld();
  const [cleo, dev] = [await signIn('Cleo'), await signIn('Dev')];
  await say(ana, groupId, 'earlier');
  await join(cleo, await invite(ana, groupId));
  const withHistory = await invite(ana, groupId, true);
  for (const device of [dev, dev, cleo]) await join(device, withHistory);

  expect([textsIn(cleo, groupId), textsIn(dev, groupId)]).toEqual([[], ['earlier']]);
  expect(messagesOf(cleo.view, { groupId, chatId: groupId }).map(({ data }) => data.notice)).toEqual(
    [cleo, dev].map(({ personId }) => ({ type: 'joined', personId })),
  );
});

test.each([
  ['seven days have passed', ({ clock }) => clock.advance(7 * DAY)],
  [
    'it was revoked',
    ({ ana, groupId, clock }) =>
      ana.act(revokeInvite, { groupId, inviteId: openInvites(ana.view, groupId, clock.now()).at(-1).id }),
  ],
  ['its maker has left', ({ ana, groupId }) => ana.act(leaveGroup, { groupId })],
  ['the group is deleted', ({ ana, groupId }) => ana.act(deleteGroup, { groupId })],
])('a link has ended once %s', async (_, end) => {
  const world = await startWorld();
  const token = await invite(world.ana, world.groupId);
  const { client } = await world.signIn('Cleo');
  await world.ana.session.refresh();
  expect((await client.call(previewInviteEndpoint, { token })).ok).toBe(true);
  await end(world);
  expect([
    await client.call(previewInviteEndpoint, { token }),
    await client.call(joinEndpoint, { token }),
  ]).toEqual([ENDED, ENDED]);
});

test('a link that was cut short, or pieced together from two, does not work', async () => {
  const { ana, groupId, signIn } = await startWorld();
  const cleo = await signIn('Cleo');
  const [theirs, own] = [await invite(ana, groupId), await invite(cleo, await makeGroup(cleo))];
  for (const token of ['', theirs.slice(0, -2), theirs.slice(0, 44) + own.slice(44)])
    expect(await cleo.client.call(joinEndpoint, { token })).toEqual(ENDED);
});

test('someone who was removed can’t return by a link from before, so it is not handed out again', async () => {
  const { ana, bo, clock, groupId } = await startWorld();
  const token = await invite(ana, groupId);
  const toHandOut = () =>
    reusableInvite(ana.view, groupId, { createdBy: ana.personId, withHistory: false }, clock.now());
  expect(toHandOut()).toBeDefined();
  await ana.act(removeMember, { groupId, personId: bo.personId });
  expect(toHandOut()).toBeUndefined();
  expect(await bo.client.call(joinEndpoint, { token })).toEqual(ENDED);
});

test('members invite only when an admin allows it, and never with the earlier chat', async () => {
  const { ana, bo, clock, groupId } = await startWorld();
  const mayInvite = async (withHistory, inviteId = randomUUID()) =>
    (await bo.client.call(inviteLinkEndpoint, { groupId, inviteId, withHistory })).ok;
  expect(await mayInvite(false)).toBe(false);
  await invite(ana, groupId, true);
  await ana.act(editGroup, { groupId, changes: { membersCanInvite: true } });
  const adminsInvite = openInvites(ana.view, groupId, clock.now()).at(-1).id;
  expect([await mayInvite(false), await mayInvite(true), await mayInvite(false, adminsInvite)]).toEqual([
    true,
    false,
    false,
  ]);
});

test('with approval on, an applicant gets in when an admin says so, and reads from then on', async () => {
  const { ana, groupId, signIn } = await startWorld();
  const [cleo, dev] = [await signIn('Cleo'), await signIn('Dev')];
  await ana.act(editGroup, { groupId, changes: { needsApproval: true } });
  const token = await invite(ana, groupId);
  for (const device of [cleo, dev]) await join(device, token);
  await say(ana, groupId, 'shall we let them in?');
  expect(joinRequests(ana.view, groupId).map(({ data }) => data.name)).toEqual(['Cleo', 'Dev']);

  await ana.act(answerJoinRequest, { groupId, personId: cleo.personId, approve: true });
  await ana.act(answerJoinRequest, { groupId, personId: dev.personId, approve: false });
  await say(ana, groupId, 'welcome');
  await expect.poll(() => textsIn(cleo, groupId)).toEqual(['welcome']);
  expect(await dev.client.call(joinEndpoint, { token })).toEqual(ENDED);
  expect(myGroups(dev.view, dev.personId)).toEqual([]);
  expect(cleo.view.all(Application)).toEqual([]);
  await expect
    .poll(() => dev.view.all(Application))
    .toMatchObject([{ data: { groupName: 'Flat', declined: true } }]);
});
