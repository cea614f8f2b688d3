import { DINNER } from '@friends/dev/harness/circle';
import { Random } from '@friends/dev/harness/Random';
import { expect, test } from 'vitest';
import { sendMessage } from '../src/chat/commands';
import { fullTitleOf } from '../src/chat/place';
import { chatSummaries, isListed } from '../src/chat/views';
import { addChild, addGuardian } from '../src/children/commands';
import { createEvent } from '../src/events/commands';
import { startEventChat } from '../src/events/eventChat';
import { model } from '../src/features';
import {
  acceptFriend,
  askFriend,
  blockPerson,
  forgetFriend,
  setCloseFriend,
  unblockPerson,
  unfriend,
} from '../src/friends/commands';
import { leavePairChat, startPairChat } from '../src/friends/pairs';
import { blockOf, friendOf, pairOf } from '../src/friends/rows';
import { forgetMember } from '../src/groups/memberCommands';
import { pairHome } from '../src/homes';
import { setStatus } from '../src/people/commands';
import { interestsIn, TypedInterests } from '../src/people/interests';
import { Audience, statusOf } from '../src/people/rows';
import { closeSpace, friendsSpace, homeOf } from '../src/sync/space';
import { setTable } from './table';

const MOVES = [
  ...[askFriend, acceptFriend, setCloseFriend, unblockPerson].flatMap((move) => [move, move, move]),
  unfriend,
  blockPerson,
  startPairChat,
  setStatus,
];

function historyOf(seed, length) {
  const random = new Random(seed);
  const { ana, bo, cleo } = setTable();
  return Array.from({ length }, () => {
    const actor = random.pick([ana, bo, cleo]);
    const personId = random.pick([ana, bo, cleo].filter((each) => each !== actor));
    const choices = { isClose: random.chance(0.8), audience: random.pick(Audience.options) };
    return [actor, random.pick(MOVES), { personId, name: 'Them', text: 'Chess', ...choices }];
  });
}

const reads = (reader, person, space) =>
  model.grants(reader, homeOf(space)).some((grant) => grant.person === person && grant.space === space);

test('friendship needs the wish of both, never stands beside a block, and decides who reads what', () => {
  const met = new Set();
  for (let seed = 0; seed < 30; seed++) {
    const { reader, run, ana, bo, cleo } = setTable();
    const wishes = new Set();
    for (const [actor, command, input] of historyOf(seed, 60)) {
      const [mine, theirs] = [actor + input.personId, input.personId + actor];
      if (run(actor, command, input).refusal) continue;
      if (command === askFriend || command === acceptFriend) wishes.add(mine);
      if (command === unfriend || command === blockPerson) {
        if (wishes.has(mine)) wishes.delete(theirs);
        wishes.delete(mine);
      }

      for (const a of [ana, bo, cleo])
        for (const b of [ana, bo, cleo].filter((each) => each !== a)) {
          const side = friendOf(reader, a, b)?.data;
          const areFriends = wishes.has(a + b) && wishes.has(b + a);
          const found = {
            areFriends: side?.status === 'friends',
            isBesideBlock: Boolean(side && blockOf(reader, a, b)),
            isChatOpen: pairOf(reader, pairHome(a, b))?.data.isOpen ?? areFriends,
            readsProfile: reads(reader, b, friendsSpace(a)),
            readsClose: reads(reader, b, closeSpace(a)),
          };
          met.add(JSON.stringify(found));
          expect(found, `seed ${seed}, ${command.name}`).toEqual({
            areFriends,
            isBesideBlock: false,
            isChatOpen: areFriends,
            readsProfile: areFriends,
            readsClose: areFriends && side.isClose && statusOf(reader, a)?.audience === 'closeFriends',
          });
        }
    }
  }
  expect(met.size, 'strangers, friends and close friends all came up').toBe(3);
});

test('after any history, someone who is blocked is sent what they would be if unfriended and then ignored', () => {
  for (let seed = 0; seed < 40; seed++) {
    const history = historyOf(seed, 50);
    const [ifBlocked, ifIgnored] = [blockPerson, unfriend].map((ending) => {
      const { reader, run, ana, bo } = setTable();
      for (const move of history.slice(0, 25)) run(...move);
      run(ana, unblockPerson, { personId: bo });
      run(bo, unblockPerson, { personId: ana });
      const afterwards = history
        .slice(25)
        .filter(([actor, , input]) => actor !== ana || input.personId !== bo);
      return [
        [ana, ending, { personId: bo, name: 'Bo' }],
        [bo, askFriend, { personId: ana }],
        ...afterwards,
      ].map((move) => {
        const tx = run(...move);
        const rows = tx.refusal ? [] : tx.written().filter(({ space }) => reads(reader, bo, space));
        return { rows, refusal: tx.actor === bo && tx.refusal, mine: friendOf(reader, bo, ana)?.data.status };
      });
    });
    expect(ifBlocked[1].mine).toBe('asked');
    expect(ifBlocked, `seed ${seed}`).toEqual(ifIgnored);
  }
});

test('a chat is named by its place, and a friend’s or an event’s is listed once it is written in', () => {
  const { reader, run, newId, groupId, ana, bo } = setTable();
  const [home, eventId] = [pairHome(ana, bo), newId()];
  const chats = () => chatSummaries(reader, [{ id: groupId }, { id: home }], ana).filter(isListed);
  run(ana, askFriend, { personId: bo });
  for (const command of [acceptFriend, startPairChat]) run(bo, command, { personId: ana });
  for (const command of [createEvent, startEventChat]) run(bo, command, { eventId, details: DINNER });
  expect(chats().map(fullTitleOf)).toEqual(['Flat']);

  run(bo, sendMessage, { chatId: eventId, messageId: newId(), text: 'Hungry' });
  run(bo, sendMessage, { groupId: home, chatId: home, messageId: newId(), text: 'Goodbye' });
  expect(chats().map(fullTitleOf)).toEqual(['Flat', 'Dinner · Flat', 'Bo']);

  run(bo, forgetFriend, { personId: ana });
  run(bo, forgetMember, { groupId: home, personId: bo });
  expect(chats()[2]).toMatchObject({
    title: 'Deleted person',
    isOpen: false,
    unread: 0,
    latest: { data: { text: 'Goodbye' } },
  });
});

test('a message written offline reaches the new chat of two who had both deleted theirs', () => {
  const { reader, run, newId, ana, bo } = setTable();
  const home = pairHome(ana, bo);
  function makeUp() {
    run(ana, askFriend, { personId: bo });
    for (const command of [acceptFriend, startPairChat]) run(bo, command, { personId: ana });
  }
  makeUp();
  run(ana, unfriend, { personId: bo });
  for (const person of [ana, bo]) run(person, leavePairChat, { groupId: home });
  makeUp();
  run(bo, sendMessage, { groupId: home, chatId: home, messageId: newId(), text: 'Sorry' });
  expect(chatSummaries(reader, [{ id: home }], ana)).toMatchObject([{ latest: { data: { text: 'Sorry' } } }]);
});

test('naming a guardian does not tell a block from an ended friendship', () => {
  for (const ending of [blockPerson, unfriend]) {
    const { run, newId, ana, bo } = setTable();
    const childId = newId();
    run(ana, askFriend, { personId: bo });
    for (const command of [acceptFriend, ending]) run(bo, command, { personId: ana, name: 'Ana' });
    run(ana, addChild, { childId, name: 'Kim', birthday: null });
    expect(run(ana, addGuardian, { childId, personId: bo }).refusal).toBe('not_friends');
  }
});

test('interests are read as people type them', () => {
  expect(interestsIn(' Jazz,jazz, ,board games，料理、登山،شطرنج,\n')).toEqual([
    'Jazz',
    'board games',
    '料理',
    '登山',
    'شطرنج',
  ]);
  expect(TypedInterests.safeParse(`Jazz, ${'a'.repeat(41)}`).error.issues).toMatchObject([
    { path: [], message: 'Use at most 40 characters.' },
  ]);
});
