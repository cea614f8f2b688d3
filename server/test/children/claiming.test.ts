import { randomUUID } from 'node:crypto';
import { addGuardian, editChild } from '@friends/core/children/commands';
import { revokeChildLink } from '@friends/core/children/handOver';
import { CHILD_TOKEN_START, claimChildEndpoint, previewChildEndpoint } from '@friends/core/children/links';
import { myChildren } from '@friends/core/children/rows';
import { answerEvent } from '@friends/core/events/answers';
import { editGroup } from '@friends/core/groups/groupCommands';
import {
  inviteLink,
  joinEndpoint,
  previewInviteEndpoint,
  tokenInText,
} from '@friends/core/groups/inviteLinks';
import { answerJoinRequest, removeMember } from '@friends/core/groups/memberCommands';
import { addPlaceholder, removeManaged, renamePlaceholder } from '@friends/core/groups/placeholders';
import { claimOf, joinRequests } from '@friends/core/groups/views';
import { DAY } from '@friends/core/time/durations';
import { invite, join, makeGroup, say } from '@friends/dev/harness/circle';
import { textsIn } from '@friends/dev/harness/contents';
import { Device } from '@friends/dev/harness/Device';
import { handOver, inviteAs, makeChild, makePlaceholder } from '@friends/dev/harness/family';
import { befriend } from '@friends/dev/harness/friends';
import { expect, test } from 'vitest';
import { pushDirectly, startWorld } from '../sync/world';
import { answersOn, ENDED, groupsOn, planDinner } from './steps';

const claimChild = async (device, token) => (await device.client.call(claimChildEndpoint, { token })).error;

async function requestsOn(admin, groupId) {
  await admin.session.refresh();
  return joinRequests(admin.view, groupId).map((request) => [
    request.data.name,
    claimOf(admin.view, groupId, request)?.data.name,
  ]);
}

test.each([
  {
    kind: 'placeholder',
    make: makePlaceholder,
    link: inviteAs,
    endpoints: [previewInviteEndpoint, joinEndpoint],
    preview: expect.objectContaining({ meantFor: 'Sam', invitedBy: 'Ana', memberCount: 4 }),
  },
  {
    kind: 'child',
    make: (device, groupId, name) => makeChild(device, name, [groupId]),
    link: (device, _, childId) => handOver(device, childId),
    endpoints: [previewChildEndpoint, claimChildEndpoint],
    preview: { name: 'Sam', sentBy: 'Ana' },
  },
])(
  'a $kind’s link works once, and gives its answers to a new account or a member',
  async ({ make, link, endpoints: [look, follow], preview }) => {
    const { server, ana, bo, groupId, signIn } = await startWorld();
    const [sam, bobby] = [await make(ana, groupId, 'Sam'), await make(ana, groupId, 'Bobby')];
    const first = await planDinner(ana, groupId, { [sam]: 'going', [bobby]: 'maybe', [ana.personId]: 'no' });
    const second = await planDinner(bo, groupId, { [bo.personId]: 'no' });
    await ana.session.refresh();
    await ana.act(answerEvent, { ...second, personId: bobby, answer: 'going' });
    await say(ana, groupId, 'earlier');

    const token = tokenInText(`For you: ${inviteLink(server.origin, await link(ana, groupId, sam))}.`);
    const { client: signedOut } = await Device.open(server.origin);
    expect((await signedOut.call(look, { token })).value).toEqual(preview);
    expect((await signedOut.call(follow, { token })).error).toBe('signed_out');
    expect((await ana.client.call(follow, { token })).error).toBe('own_link');

    const rivals = [await signIn('Samira'), await signIn('Samira', { email: 'other@example.com' })];
    const results = await Promise.all(rivals.map(({ client }) => client.call(follow, { token })));
    expect(results.filter(({ ok }) => !ok)).toEqual([ENDED]);
    const [samira, late] = results[0].ok ? rivals : rivals.reverse();
    expect((await bo.client.call(follow, { token: await link(ana, groupId, bobby) })).ok).toBe(true);

    expect(await answersOn(samira, first)).toEqual({ Ana: 'no', Bo: 'maybe', Samira: 'going' });
    expect(await answersOn(samira, second)).toEqual({ Ana: null, Bo: 'no', Samira: null });
    expect([textsIn(samira, groupId), await groupsOn(late)]).toEqual([[], []]);
    expect(await pushDirectly(ana, [answerEvent, { ...first, personId: sam, answer: 'no' }])).toEqual([
      'not_allowed',
    ]);
    await samira.act(answerEvent, { ...first, answer: 'maybe' });
    expect(await answersOn(ana, first)).toMatchObject({ Samira: 'maybe' });
    expect(myChildren(ana.view, ana.personId)).toEqual([]);
  },
);

test('a placeholder is changed and given away only by an admin or its maker, under the group’s rules', async () => {
  const { ana, bo, groupId, signIn } = await startWorld();
  await ana.act(editGroup, { groupId, changes: { needsApproval: true, membersCanInvite: true } });
  const personId = await makePlaceholder(ana, groupId, 'Sam');
  const dinner = await planDinner(ana, groupId, { [personId]: 'maybe' });
  const sam = { groupId, personId, name: 'Sam' };
  await expect(inviteAs(bo, groupId, personId)).rejects.toThrow('not_allowed');
  for (const other of [bo.personId, await makeChild(bo, 'Kim', [groupId]), randomUUID()])
    await expect(inviteAs(ana, groupId, other)).rejects.toThrow('not_allowed');
  expect(await pushDirectly(bo, [renamePlaceholder, sam], [removeManaged, sam])).toEqual([
    'not_allowed',
    'not_allowed',
  ]);

  const beforeRemoval = await inviteAs(ana, groupId, personId);
  await ana.act(removeManaged, sam);
  expect(await pushDirectly(bo, [addPlaceholder, sam])).toEqual(['not_allowed']);
  await ana.act(addPlaceholder, sam);

  const [cleo, samira] = [await signIn('Cleo'), await signIn('Samira')];
  const used = await inviteAs(ana, groupId, personId);
  await join(cleo, used);
  for (const token of [beforeRemoval, used])
    expect(await samira.client.call(joinEndpoint, { token })).toEqual(ENDED);
  await join(samira, await inviteAs(ana, groupId, personId));
  await join(samira, await invite(ana, groupId));
  expect(await requestsOn(ana, groupId)).toEqual([
    ['Cleo', 'Sam'],
    ['Samira', 'Sam'],
  ]);

  await ana.act(answerJoinRequest, { groupId, personId: cleo.personId, approve: false });
  expect([await answersOn(ana, dinner), await groupsOn(samira)]).toMatchObject([{ Sam: 'maybe' }, []]);
  await ana.act(answerJoinRequest, { groupId, personId: samira.personId, approve: true });
  expect(await answersOn(samira, dinner)).toMatchObject({ Samira: 'maybe' });
});

test('a hand-over gets into a group only as far as an invite from its guardian would', async () => {
  const { ana, bo, groupId: adminsInvite, signIn } = await startWorld();
  const teen = await signIn('Kimberley');
  const [open, approves, removedFrom, left] = [
    await makeGroup(bo, [], 'Open'),
    await makeGroup(bo, [], 'Approves'),
    await makeGroup(bo, [teen], 'Removed from'),
    await makeGroup(bo, [], 'Left'),
  ];
  await bo.act(editGroup, { groupId: approves, changes: { needsApproval: true } });
  const childId = await makeChild(bo, 'Kim', [adminsInvite, open, approves, removedFrom, left]);
  const declinedDinner = await planDinner(bo, adminsInvite, { [childId]: 'maybe' });
  const leftDinner = await planDinner(bo, left, { [childId]: 'maybe' });
  await bo.act(removeManaged, { groupId: left, personId: childId });
  const token = await handOver(bo, childId);
  await bo.act(removeMember, { groupId: removedFrom, personId: teen.personId });

  expect(await claimChild(teen, token)).toBeUndefined();
  expect(await groupsOn(teen)).toEqual(['Open']);
  for (const [admin, groupId] of [
    [ana, adminsInvite],
    [bo, approves],
    [bo, removedFrom],
  ])
    expect(await requestsOn(admin, groupId)).toEqual([['Kimberley', 'Kim']]);
  expect(await requestsOn(bo, left)).toEqual([]);

  await ana.act(answerJoinRequest, { groupId: adminsInvite, personId: teen.personId, approve: false });
  expect(Object.keys(await answersOn(ana, declinedDinner)).sort()).toEqual(['Ana', 'Bo']);
  for (const [admin, dinner] of [
    [ana, declinedDinner],
    [bo, leftDinner],
  ]) {
    await join(teen, await invite(admin, dinner.groupId));
    expect(await answersOn(teen, dinner)).toMatchObject({ Kimberley: 'maybe' });
  }
});

test('a child’s link needs the age of 13, ends when revoked or old, and lends no other guardian’s rights', async () => {
  const { ana, groupId, clock, signIn } = await startWorld();
  const [eli, teen] = [await signIn('Eli'), await signIn('Kim')];
  const aged = (years) => ({ year: new Date(clock.now()).getUTCFullYear() - years, month: 1, day: 1 });
  const childId = await makeChild(ana, 'Kim', [groupId], aged(12));
  const setAge = (years) => ana.act(editChild, { childId, changes: { birthday: aged(years) } });
  await expect(handOver(ana, childId)).rejects.toThrow('too_young');
  await setAge(13);
  await expect(handOver(eli, childId)).rejects.toThrow('not_found');
  const first = await handOver(ana, childId);
  expect(await handOver(ana, childId)).toBe(first);
  await setAge(12);
  expect(await claimChild(teen, first)).toBe('too_young');
  await setAge(13);

  const forged = first.slice(0, -1) + (first.endsWith('A') ? 'B' : 'A');
  for (const token of [forged, CHILD_TOKEN_START + (await invite(ana, groupId)), ''])
    expect(await claimChild(teen, token)).toBe('invite_ended');
  await ana.act(revokeChildLink, { childId });
  const second = await handOver(ana, childId);
  expect(await claimChild(teen, first)).toBe('invite_ended');

  await befriend(ana, eli, await makeGroup(ana, [eli], 'Parents'));
  await ana.act(addGuardian, { childId, personId: eli.personId });
  const twinsLink = await handOver(ana, await makeChild(ana, 'Twin'));
  expect(await claimChild(teen, await handOver(eli, childId))).toBeUndefined();
  expect([await groupsOn(teen), await claimChild(teen, second)]).toEqual([[], 'invite_ended']);

  clock.advance(7 * DAY);
  expect(await claimChild(eli, twinsLink)).toBe('invite_ended');
});
