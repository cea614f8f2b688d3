import { NO_ROWS } from '@friends/dev/harness/invariants';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { model } from '../src/features';
import { activeMembers } from '../src/groups/rows';
import { runCommand } from '../src/sync/command';
import { Layer } from '../src/sync/layer';
import { Reader } from '../src/sync/source';

const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const [groupId, inviteId] = [uuid(1), uuid(2)];
const people = [uuid(3), uuid(4), uuid(5)];
const time = { start: '2027-03-28T02:30', end: null, zone: 'Europe/Amsterdam' };
const details = { title: 'Dinner', time, placeName: '', description: '' };
const photo = { id: `${people[0]}_${uuid(12)}`, type: 'photo', name: '', bytes: 1 };

// One input with the fields of every command: each schema keeps its own.
const anyStep = fc.record({
  name: fc.constantFrom(...model.commands.keys()),
  actor: fc.constantFrom(...people),
  input: fc.record({
    personId: fc.constantFrom(...people),
    messageId: fc.constantFrom(uuid(6), uuid(7), uuid(13)),
    eventId: fc.constantFrom(uuid(8), uuid(9)),
    chatId: fc.constantFrom(groupId, uuid(10)),
    role: fc.constantFrom('admin', 'member'),
    approve: fc.boolean(),
    changes: fc.record({ needsApproval: fc.boolean(), title: fc.constant('Lunch') }),
  }),
});
const anyHistory = fc.array(anyStep, { minLength: 20, maxLength: 60 });
const fixedInput = {
  groupId,
  chatId: groupId,
  inviteId,
  details,
  name: 'Name',
  purpose: 'friends',
  text: 'Hi',
  upTo: 2,
  tool: 'menu',
  on: true,
  withHistory: false,
  occurrence: '2027-03-28',
  answer: 'maybe',
  deletedAt: 1000,
  emoji: '🎉',
  choices: [1],
  isClosed: true,
  isPinned: true,
  until: null,
  isOn: false,
  level: 'mentions',
  quietFrom: '23:00',
  albumId: groupId,
  items: [{ itemId: uuid(11), file: photo }],
  itemIds: [uuid(11)],
  url: 'https://photos.example/a',
  avatar: photo,
  cover: photo,
  space: `${groupId}/main`,
  kind: 'group',
  id: groupId,
  fileId: photo.id,
  facts: { state: 'ready' },
};
const opening = [
  ...people.map((actor) => ({ name: 'setName', actor })),
  ...['createGroup', 'openInvite'].map((name) => ({ name, actor: people[0] })),
  { name: 'joinGroup', actor: people[1] },
  {
    name: 'sendMessage',
    actor: people[1],
    input: { messageId: uuid(6), poll: { options: ['A', 'B'], allowsMany: false } },
  },
  { name: 'sendMessage', actor: people[1], input: { messageId: uuid(7) } },
  { name: 'editGroup', actor: people[0], input: { changes: { needsApproval: true } } },
];

function play(steps, afterEachStep = () => {}) {
  const rows = new Layer(NO_ROWS);
  const accepted = [];
  for (const [index, { name, actor, input }] of [...opening, ...steps].entries()) {
    const command = model.commands.get(name);
    const circumstances = { commandId: uuid(100 + index), actor, at: 1000, now: 1000 };
    const tx = runCommand(command, command.input.parse({ ...fixedInput, ...input }), rows, circumstances);
    if (tx.refusal) continue;
    accepted.push({ name, rows: tx.written(), jobs: tx.jobs });
    if (tx.erasedHomes.length > 0) break;
    for (const row of tx.written()) rows.put(row);
    if (index >= opening.length) afterEachStep(new Reader(rows));
  }
  return accepted;
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test('every command writes the same whatever the machine’s clock and zone', () => {
  const tried = new Set();
  function playIn(zone, now, steps) {
    vi.stubEnv('TZ', zone);
    vi.setSystemTime(now);
    return play(steps);
  }
  fc.assert(
    fc.property(anyHistory, (steps) => {
      const accepted = playIn('Pacific/Honolulu', '2001-01-01', steps);
      expect(playIn('Pacific/Auckland', '2044-06-06', steps)).toEqual(accepted);
      for (const { name } of accepted) tried.add(name);
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(tried).toEqual(new Set(model.commands.keys()));
});

test('whatever its people do, a group has an admin, and only its members read it', () => {
  fc.assert(
    fc.property(anyHistory, (steps) => {
      play(steps, (reader) => {
        const members = activeMembers(reader, groupId);
        expect(members.map(({ data }) => data.role)).toContain('admin');
        expect(new Set(model.grants(reader, groupId).map(({ person }) => person))).toEqual(
          new Set(members.map(({ id }) => id)),
        );
      });
    }),
    { seed: 2, numRuns: 300 },
  );
});

test.each([
  ['createGroup', 60, (name) => ({ name })],
  ['setName', 60, (name) => ({ name })],
  ['sendMessage', 4000, (text) => ({ text })],
  ['createEvent', 100, (title) => ({ details: { ...details, title } })],
])('%s takes text of up to %i characters, but not more and not blank', (name, limit, inputWith) => {
  const takes = (text) =>
    model.commands
      .get(name)
      .input.safeParse({ ...fixedInput, messageId: uuid(6), eventId: uuid(8), ...inputWith(text) }).success;
  expect(
    ['x'.repeat(limit), ` ${'x'.repeat(limit)}\n`, '🌮', 'x'.repeat(limit + 1), ' \n\u200b'].map(takes),
  ).toEqual([true, true, true, false, false]);
});

test.each([
  [{ start: '2027-02-30T10:00' }],
  [{ start: '2027-02-03T24:00' }],
  [{ end: time.start }],
  [{ zone: 'Mars/Olympus' }],
  [{ zone: '+02:00' }],
])('an event’s time can’t be %o', (wrong) => {
  const { input } = model.commands.get('editEvent');
  expect(
    input.safeParse({ groupId, eventId: uuid(8), changes: { time: { ...time, ...wrong } } }).success,
  ).toBe(false);
});
