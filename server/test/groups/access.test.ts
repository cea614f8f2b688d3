import { randomUUID } from 'node:crypto';
import { addToAlbum } from '@friends/core/albums/commands';
import { createChat } from '@friends/core/chat/chatCommands';
import { sendMessage } from '@friends/core/chat/commands';
import { createEvent, deleteEvent } from '@friends/core/events/commands';
import { Event } from '@friends/core/events/rows';
import { model } from '@friends/core/features';
import { editGroup } from '@friends/core/groups/groupCommands';
import { removeMember } from '@friends/core/groups/memberCommands';
import { groupOf, Invite } from '@friends/core/groups/rows';
import { mainSpace } from '@friends/core/sync/space';
import {
  DINNER,
  DINNER_DATE,
  invite,
  join,
  makeGroup,
  promisedPhoto,
  say,
} from '@friends/dev/harness/circle';
import { contentsOf } from '@friends/dev/harness/contents';
import { expect, test } from 'vitest';
import { pushDirectly, startWorld } from '../sync/world';

/** Ana's group with one of everything, and for each command an input that Ana may run, in this order. */
async function startFurnishedWorld() {
  const world = await startWorld();
  const { ana, bo, groupId, signIn } = world;
  const [former, applicant, stranger] = await Promise.all(
    ['Former', 'Applicant', 'Stranger'].map((name) => signIn(name)),
  );
  const token = await invite(ana, groupId);
  await join(former, token);
  await ana.session.refresh();
  await ana.act(removeMember, { groupId, personId: former.personId });
  await ana.act(editGroup, { groupId, changes: { needsApproval: true } });
  await join(applicant, token);
  const eventId = randomUUID();
  await ana.act(createEvent, { groupId, eventId, details: DINNER });
  const messageId = await say(ana, groupId, 'hello');
  const [chatId, pollId, itemId] = [randomUUID(), randomUUID(), randomUUID()];
  const poll = { options: ['Yes', 'No'], allowsMany: false };
  ana.run(createChat, { groupId, chatId, name: 'Side' });
  ana.run(sendMessage, { groupId, chatId: groupId, messageId: pollId, text: 'Pizza?', poll });
  await ana.act(addToAlbum, { groupId, albumId: groupId, items: [{ itemId, file: promisedPhoto(ana) }] });
  const inviteId = ana.view.list(Invite, mainSpace(groupId))[0].id;

  // `needs` is who may run it; `refers` is set if it names a row that exists.
  const rules = {
    sendMessage: {
      needs: 'member',
      refers: true,
      input: { chatId: groupId, messageId: randomUUID(), text: 'hi' },
    },
    markRead: { needs: 'member', refers: true, input: { chatId: groupId, upTo: 1 } },
    react: { needs: 'member', refers: true, input: { messageId, emoji: '🎉' } },
    pinMessage: { needs: 'member', refers: true, input: { messageId, isPinned: true } },
    vote: { needs: 'member', refers: true, input: { messageId: pollId, choices: [0] } },
    closePoll: { needs: 'author', refers: true, input: { messageId: pollId, isClosed: true } },
    createChat: { needs: 'member', input: { chatId: randomUUID(), name: 'Another' } },
    muteChat: { needs: 'member', refers: true, input: { chatId, until: null } },
    renameChat: { needs: 'author', refers: true, input: { chatId, name: 'Aside' } },
    deleteChat: { needs: 'author', refers: true, input: { chatId } },
    addToAlbum: {
      needs: 'member',
      refers: true,
      input: (device) => ({
        albumId: eventId,
        items: [{ itemId: randomUUID(), file: promisedPhoto(device) }],
      }),
    },
    deleteFromAlbum: { needs: 'author', refers: true, input: { albumId: groupId, itemIds: [itemId] } },
    linkAlbum: {
      needs: 'member',
      refers: true,
      input: { albumId: groupId, url: 'https://photos.example/a' },
    },
    setGroupAlerts: { needs: 'member', input: { level: 'mentions' } },
    setCover: { needs: 'admin', input: (device) => ({ cover: promisedPhoto(device) }) },
    editMessage: { needs: 'author', refers: true, input: { messageId, text: 'edited' } },
    deleteMessage: { needs: 'author', refers: true, input: { messageId } },
    createEvent: { needs: 'member', input: { eventId: randomUUID(), details: DINNER } },
    answerEvent: { needs: 'member', refers: true, input: { eventId, occurrence: DINNER_DATE, answer: 'no' } },
    editEvent: { needs: 'author', refers: true, input: { eventId, changes: { title: 'Lunch' } } },
    cancelEvent: { needs: 'author', refers: true, input: { eventId } },
    restoreEvent: { needs: 'author', refers: true, input: { eventId } },
    deleteEvent: { needs: 'author', refers: true, input: { eventId } },
    editGroup: { needs: 'admin', input: { changes: { name: 'Renamed' } } },
    switchTool: { needs: 'admin', input: { tool: 'menu', on: true } },
    revokeInvite: { needs: 'author', refers: true, input: { inviteId } },
    answerJoinRequest: {
      needs: 'admin',
      refers: true,
      input: { personId: applicant.personId, approve: true },
    },
    setRole: { needs: 'admin', refers: true, input: { personId: bo.personId, role: 'admin' } },
    removeMember: { needs: 'admin', refers: true, input: { personId: bo.personId } },
    deleteGroup: { needs: 'admin', input: {} },
    restoreGroup: { needs: 'admin', input: {} },
    leaveGroup: { needs: 'member', input: {} },
  };

  async function expectRefusals(device, expectedOf, inGroup = groupId) {
    const tried = Object.entries(rules).filter(([, rule]) => expectedOf(rule) !== undefined);
    const refusals = await pushDirectly(
      device,
      ...tried.map(([name, { input }]) => [
        { name },
        { groupId: inGroup, ...(typeof input === 'function' ? input(device) : input) },
      ]),
    );
    expect(tried.map(([name], index) => [name, refusals[index]])).toEqual(
      tried.map(([name, rule]) => [name, expectedOf(rule)]),
    );
  }
  return { ...world, former, applicant, stranger, eventId, messageId, inviteId, rules, expectRefusals };
}

test('every command has a rule here, and the admin may run each', async () => {
  const { ana, rules, expectRefusals } = await startFurnishedWorld();
  const fromDevices = [...model.commands.values()]
    .filter(({ serverOnly }) => !serverOnly)
    .map(({ name }) => name);
  expect(new Set(fromDevices)).toEqual(
    new Set([
      ...Object.keys(rules),
      'setName',
      'setAvatar',
      'createGroup',
      'dismissApplication',
      'editAlertSettings',
      'switchAlertKind',
    ]),
  );
  await expectRefusals(ana, () => null);
});

test('outsiders, applicants and former members change nothing, not through a group of their own either', async () => {
  const { ana, former, applicant, stranger, expectRefusals } = await startFurnishedWorld();
  await ana.session.refresh();
  const before = await contentsOf(ana, model);
  await expectRefusals(stranger, () => 'not_found');
  await expectRefusals(applicant, () => 'not_found');
  await expectRefusals(former, () => 'no_longer_member');
  await expectRefusals(stranger, ({ refers }) => refers && 'not_found', await makeGroup(stranger));

  await ana.session.refresh();
  expect(await contentsOf(ana, model)).toEqual(before);
  expect([stranger, applicant, former].flatMap(({ network }) => network.received).join()).not.toMatch(
    /hello|Dinner/,
  );
});

test('a plain member may run only what is for members', async () => {
  const { bo, expectRefusals } = await startFurnishedWorld();
  await expectRefusals(bo, ({ needs }) => (needs === 'member' ? null : 'not_allowed'));
});

test('nobody attaches a file that someone else uploaded', async () => {
  const { ana, bo, groupId } = await startWorld();
  const theirs = promisedPhoto(bo);
  const withPoster = { ...promisedPhoto(ana), type: 'video', posterId: theirs.id };
  const message = { groupId, chatId: groupId, messageId: randomUUID(), text: '' };
  const attempts = [
    [sendMessage, { ...message, attachments: [theirs] }],
    [sendMessage, { ...message, attachments: [withPoster] }],
    [addToAlbum, { groupId, albumId: groupId, items: [{ itemId: randomUUID(), file: theirs }] }],
    [{ name: 'setCover' }, { groupId, cover: theirs }],
    [{ name: 'setAvatar' }, { avatar: theirs }],
  ];
  expect(await pushDirectly(ana, ...attempts)).toEqual(attempts.map(() => 'not_allowed'));
});

test('a device can’t run a server-only command', async () => {
  const { stranger, groupId, inviteId } = await startFurnishedWorld();
  const serverOnly = [...model.commands.values()].filter((command) => command.serverOnly);
  const input = { groupId, inviteId, withHistory: false, deletedAt: 0 };
  expect(await pushDirectly(stranger, ...serverOnly.map((command) => [command, input]))).toEqual(
    serverOnly.map(() => 'unknown_command'),
  );
});

test('no create takes over an id that is, or was, in use', async () => {
  const { ana, bo, groupId, eventId, messageId } = await startFurnishedWorld();
  const group = { name: 'Mine', purpose: 'other' };
  const attempts = [
    [{ name: 'createGroup' }, { ...group, groupId }],
    [{ name: 'createGroup' }, { ...group, groupId: ana.personId }],
    [{ name: 'createGroup' }, { ...group, groupId: bo.personId }],
    [{ name: 'sendMessage' }, { groupId, chatId: groupId, messageId, text: 'mine' }],
    [createEvent, { groupId, eventId, details: DINNER }],
  ];
  expect(await pushDirectly(bo, ...attempts)).toEqual(attempts.map(() => 'already_exists'));
  await ana.act(deleteEvent, { groupId, eventId });
  expect(await pushDirectly(bo, attempts.at(-1))).toEqual(['already_exists']);
  expect(
    await pushDirectly(bo, [{ name: 'createGroup' }, { ...group, groupId: groupId.toUpperCase() }]),
  ).toEqual(['invalid']);
});

test('an edit can’t carry in a field that is not its to change', async () => {
  const { ana, bo, groupId, eventId } = await startFurnishedWorld();
  await pushDirectly(
    ana,
    [{ name: 'editEvent' }, { groupId, eventId, changes: { title: 'Lunch', organiserId: bo.personId } }],
    [editGroup, { groupId, changes: { name: 'New', createdBy: bo.personId } }],
  );
  await ana.session.refresh();
  expect(ana.view.all(Event)[0].data).toMatchObject({ title: 'Lunch', organiserId: ana.personId });
  expect(groupOf(ana.view, groupId).data).toMatchObject({ name: 'New', createdBy: ana.personId });
});
