import { Random } from '@friends/dev/harness/Random';
import { expect, test } from 'vitest';
import { addChild, addChildToGroup } from '../src/children/commands';
import { takeOverMembership } from '../src/children/handOver';
import { createDraw, deleteDraw, editDraw } from '../src/draws/commands';
import { drawNames, unwrapName } from '../src/draws/drawing';
import { addExclusion, removeExclusion } from '../src/draws/exclusions';
import { hatOf, obstacleIn } from '../src/draws/hat';
import { endSeatLink, makeSeatLink, openSeat, seatAt } from '../src/draws/heldSeats';
import { joinDraw, leaveDraw } from '../src/draws/joining';
import { MAX_WISHES } from '../src/draws/limits';
import { LUCK_LENGTH } from '../src/draws/luck';
import { mendDraws } from '../src/draws/mending';
import { participantsOf } from '../src/draws/participants';
import { DrawDetails, drawOf, secretSpace, Slip } from '../src/draws/rows';
import { pageOf } from '../src/draws/seatPage';
import { setWish, wishesIn } from '../src/draws/wishes';
import { model } from '../src/features';
import { joinGroup, openInvite } from '../src/groups/inviteCommands';
import { answerJoinRequest, forgetMember, leaveGroup, removeMember } from '../src/groups/memberCommands';
import { addPlaceholder, removeManaged } from '../src/groups/placeholders';
import { alertFor } from '../src/notifications/rules';
import { NO_ONE } from '../src/reminders/alarms';
import { mainSpace } from '../src/sync/space';
import { DAY } from '../src/time/durations';
import { NOW, setTable } from './table';

const DETAILS = { title: 'Midwinter', description: '', budget: null, occasion: { date: '2027-01-20' } };

/** Ana organises a draw that nobody is in yet, in a group of seven. */
function setDraw(seed = 1) {
  const table = setTable();
  const { reader, groupId, newId, ana, bo, cleo } = table;
  const [drawId, random] = [newId(), new Random(seed)];
  const luck = Array.from({ length: LUCK_LENGTH }, () => random.below(2 ** 32));
  const draw = () => drawOf(reader, groupId, drawId);
  const slipOf = (id) => reader.get(Slip, secretSpace(groupId, id), drawId)?.data;
  let mended;

  /** Also runs the job that mends draws, if the command asked for it at once. Returns the refusal. */
  function act(actor, command, input = {}, now = NOW) {
    const { refusal, jobs } = table.run(actor, command, { drawId, luck, ...input }, now);
    if (!refusal && jobs.some(({ name, runAt }) => name === 'mendDraws' && !runAt))
      mended = table.run(NO_ONE, mendDraws, { luck }, now);
    return refusal;
  }

  function made(actor, command, idField, input) {
    const id = newId();
    expect(act(actor, command, { [idField]: id, ...input })).toBeUndefined();
    return id;
  }

  act(ana, createDraw, { details: DETAILS, people: [] });
  return {
    ...table,
    others: [bo, cleo, ...['Dev', 'Eli', 'Fay', 'Gus'].map((name) => table.admit(name))],
    draw,
    act,
    made,
    slipOf,
    lastMending: () => mended,
    /** What the last mending told someone, other than a new name. */
    toldTo: (me) =>
      mended.news
        .filter(({ space }) => space === mainSpace(groupId))
        .flatMap((news) => alertFor(reader, news, me, { now: NOW, toolsOff: [] })?.body ?? []),
    seat: (...people) => act(ana, joinDraw, { people }),
    exclude: (people, giverId?) => made(ana, addExclusion, 'exclusionId', { people, giverId }),
    claim: (claims, actor) =>
      act(actor, joinGroup, { inviteId: made(ana, openInvite, 'inviteId', { withHistory: false, claims }) }),
    pairs: () =>
      new Map(
        participantsOf(reader, draw()).map(({ entry: { data } }) => [
          data.personId,
          slipOf(data.personId)?.recipientId,
        ]),
      ),
    /** The names in every slip that a person's device would be sent. */
    seenBy: (me) =>
      model
        .grants(reader, groupId)
        .filter(({ person }) => person === me)
        .flatMap(({ space }) => reader.list(Slip, space).map(({ data }) => data.recipientId)),
  };
}

function expectWhole(pairs, people) {
  expect([new Set(pairs.keys()), new Set(pairs.values())]).toEqual([new Set(people), new Set(people)]);
  expect([...pairs].filter(([giver, name]) => giver === name)).toEqual([]);
}

const giverOf = (pairs, name) => [...pairs.keys()].find((giver) => pairs.get(giver) === name);
const changed = (before, after) => [...after.keys()].filter((id) => after.get(id) !== before.get(id));

test.each([1, 2, 3, 4, 5])(
  'in a draw of four with the organiser out, nobody gets themselves, and there is no second go (luck %i)',
  (seed) => {
    const { ana, bo, others, act, seat, pairs, seenBy } = setDraw(seed);
    seat(...others.slice(0, 4));
    expect([act(bo, drawNames), act(ana, drawNames)]).toEqual(['not_allowed', undefined]);
    const drawn = pairs();
    expectWhole(drawn, others.slice(0, 4));
    expect([seenBy(ana), seenBy(bo)]).toEqual([[], [drawn.get(bo)]]);

    act(ana, drawNames, { luck: Array(LUCK_LENGTH).fill(0) });
    expect(seat(ana)).toBe('already_drawn');
    expect(pairs()).toEqual(drawn);
  },
);

test('a draw needs three people, and the organiser counts only when in', () => {
  const { ana, bo, cleo, act, seat } = setDraw();
  seat(bo, cleo);
  expect(act(ana, drawNames)).toBe('too_few_to_draw');
  seat(ana);
  expect(act(ana, drawNames)).toBeUndefined();
});

test.each([
  [2, 1],
  [3, 2],
])('households of %i + %i are refused, naming who has too few to draw', (larger, smaller) => {
  const { reader, ana, others, draw, act, seat, exclude } = setDraw();
  const [people, options] = [others.slice(0, larger), others.slice(larger, larger + smaller)];
  seat(...people, ...options);
  exclude(people);
  exclude(options);
  expect(obstacleIn(hatOf(reader, draw()))).toEqual({ lacking: 'names', people, options });
  expect(act(ana, drawNames)).toBe('draw_impossible');
});

test('an exclusion can be one-way, and someone whom nobody may draw is named', () => {
  const { reader, ana, bo, cleo, others, draw, act, seat, exclude, pairs } = setDraw();
  seat(ana, bo, cleo, others[2]);
  const [exclusionId] = [ana, cleo, others[2]].map((giver) => exclude([bo], giver));
  expect(obstacleIn(hatOf(reader, draw()))).toEqual({ lacking: 'givers', people: [bo], options: [] });
  act(ana, removeExclusion, { exclusionId });
  exclude([ana, others[2]], bo);
  act(ana, drawNames);
  expect([pairs().get(ana), pairs().get(bo)]).toEqual([bo, cleo]);
});

test.each([
  ['drops out', ({ bo }) => [bo, leaveDraw]],
  ['is taken out', ({ ana }) => [ana, leaveDraw]],
  ['leaves the group', ({ bo }) => [bo, leaveGroup]],
  ['is removed from it', ({ ana }) => [ana, removeMember]],
  ['deletes their account', ({ bo }) => [bo, forgetMember]],
])(
  'when one of six %s after the draw, only their giver gets a new name, and only they are told',
  (_, how) => {
    const table = setDraw();
    const { reader, groupId, ana, bo, others, act, seat, pairs, slipOf, lastMending, toldTo } = table;
    seat(...others);
    act(ana, drawNames);
    const before = pairs();
    const giver = giverOf(before, bo);
    expect(act(...how(table), { personId: bo })).toBeUndefined();

    expectWhole(pairs(), others.slice(1));
    expect([changed(before, pairs()), slipOf(bo)]).toEqual([[giver], undefined]);
    const { news } = lastMending();
    expect(news.map(({ space }) => space)).toEqual([secretSpace(groupId, giver), mainSpace(groupId)]);
    expect([ana, ...others].flatMap(toldTo)).toEqual([]);
    expect(alertFor(reader, news[0], giver, { now: NOW, toolsOff: [] }).body).toBe(
      'Someone dropped out, so you have a new name to unwrap',
    );
  },
);

test('a new name is unwrapped unseen by the group, and not by a late word about the old one', () => {
  const { reader, groupId, ana, bo, others, act, seat, pairs, slipOf } = setDraw();
  seat(...others);
  act(ana, drawNames);
  const personId = giverOf(pairs(), bo);
  act(bo, leaveDraw, { personId: bo });
  act(personId, unwrapName, { personId, round: 1 });
  expect(slipOf(personId).isUnwrapped).toBe(false);
  const head = reader.head(mainSpace(groupId));
  act(personId, unwrapName, { personId, round: 2 });
  expect([slipOf(personId).isUnwrapped, reader.head(mainSpace(groupId))]).toEqual([true, head]);
});

test('a drop-out that leaves no draw breaks no exclusion: the giver waits until one is removed', () => {
  const { ana, bo, others, act, seat, exclude, pairs, toldTo } = setDraw();
  seat(...others);
  exclude(others.slice(0, 3));
  const exclusionId = exclude(others.slice(3));
  act(ana, drawNames);
  const before = pairs();
  const giver = giverOf(before, bo);
  expect(act(ana, removeExclusion, { exclusionId })).toBe('already_drawn');
  act(bo, leaveDraw, { personId: bo });
  expect([changed(before, pairs()), pairs().get(giver)]).toEqual([[giver], null]);
  expect(toldTo(ana)).toEqual(['Someone dropped out, and now not everyone can get a name']);
  act(ana, removeExclusion, { exclusionId });
  expectWhole(pairs(), others.slice(1));
  expect(changed(before, pairs())).toEqual([giver]);
});

test('leaving after the gifts were given changes nobody’s name, unless the day is then moved', () => {
  const { ana, bo, others, act, seat, pairs } = setDraw();
  seat(...others);
  act(ana, drawNames);
  const [before, later] = [pairs(), NOW + 14 * DAY];
  act(bo, leaveGroup, {}, later);
  expect(changed(before, pairs())).toEqual([]);
  act(ana, editDraw, { changes: { occasion: { date: '2027-02-20' } } }, later);
  expectWhole(pairs(), others.slice(1));
});

test('a guardian sees their child’s name until the child has an account, which keeps its place while it waits', () => {
  const { ana, bo, cleo, act, made, signUp, seat, pairs, seenBy } = setDraw();
  const childId = made(bo, addChild, 'childId', { name: 'Kim', birthday: null });
  act(bo, addChildToGroup, { childId });
  expect([cleo, bo].map((actor) => act(actor, joinDraw, { people: [childId] }))).toEqual([
    'not_allowed',
    undefined,
  ]);
  seat(ana, cleo);
  act(ana, drawNames);
  const name = pairs().get(childId);
  expect([seenBy(bo), seenBy(ana)]).toEqual([[name], [pairs().get(ana)]]);

  const teen = signUp('Kim');
  act(teen, takeOverMembership, { childId, guardianId: bo });
  expect([seenBy(bo), seenBy(teen)]).toEqual([[], []]);
  act(ana, answerJoinRequest, { personId: teen, approve: true });
  expect([seenBy(bo), seenBy(teen)]).toEqual([[], [name]]);
});

/** Bo, Cleo, Dev and a seat that is held for Gran have drawn. */
function setHeldSeat() {
  const table = setDraw();
  const { reader, groupId, ana, others, act, made, seat } = table;
  const gran = made(ana, addPlaceholder, 'personId', { name: 'Gran' });
  seat(gran, ...others.slice(0, 3));
  act(ana, drawNames);
  const newLink = () => made(ana, makeSeatLink, 'linkId', { personId: gran });
  const open = (linkId, device) =>
    act(gran, openSeat, { linkId, device }) ?? pageOf(reader, seatAt(reader, { groupId, linkId, device }));
  return { ...table, gran, name: table.pairs().get(gran), linkId: newLink(), newLink, open };
}

test('a replaced link ends, and the next one tells that the name has been seen', () => {
  const { ana, bo, gran, name, linkId, act, newId, newLink, open } = setHeldSeat();
  expect(act(bo, makeSeatLink, { personId: gran, linkId: newId() })).toBe('not_allowed');
  expect(act(ana, makeSeatLink, { personId: bo, linkId: newId() })).toBe('not_found');
  expect(open(linkId, 'phone')).toMatchObject({ drawn: { recipient: { id: name } }, wasOpenedBefore: false });
  expect(open(linkId, 'tablet')).toBe('seat_opened_elsewhere');
  act(ana, endSeatLink, { personId: gran, linkId });
  expect(open(linkId, 'phone')).toBe('seat_link_ended');
  expect(open(newLink(), 'tablet')).toMatchObject({
    drawn: { recipient: { id: name } },
    wasOpenedBefore: true,
  });
});

test('after a drop-out, the organiser is told to have a held seat look again, whoever got a new name', () => {
  const { ana, bo, cleo, linkId, act, open, toldTo } = setHeldSeat();
  open(linkId, 'phone');
  act(bo, leaveDraw, { personId: bo });
  expect([ana, cleo].map(toldTo)).toEqual([['Someone dropped out. Ask Gran to open their link again'], []]);
});

test('whoever claims a held seat gets its name in place of the link', () => {
  const { gran, name, linkId, signUp, claim, open, seenBy, lastMending } = setHeldSeat();
  const account = signUp('Gran');
  claim(gran, account);
  expect([seenBy(account), open(linkId, 'phone'), lastMending().news]).toEqual([
    [name],
    'seat_link_ended',
    [],
  ]);
});

test('a name that was opened stays with that device after a claim, until the link is ended', () => {
  const { ana, gran, name, linkId, act, signUp, claim, open, seenBy } = setHeldSeat();
  const account = signUp('Gran');
  open(linkId, 'phone');
  claim(gran, account);
  expect([seenBy(account), open(linkId, 'phone').drawn.recipient.id]).toEqual([[], name]);
  act(ana, endSeatLink, { personId: account, linkId });
  expect(seenBy(account)).toEqual([name]);
});

test.each([0, 1, 2])('participant %i claims a held seat, and still has one name and one giver', (at) => {
  const { gran, others, claim, pairs, seenBy, slipOf } = setHeldSeat();
  claim(gran, others[at]);
  const today = new Map([...pairs()].map(([giver, name]) => [giver, name === gran ? others[at] : name]));
  expectWhole(today, others.slice(0, 3));
  expect([seenBy(others[at]).length, slipOf(gran)]).toEqual([1, undefined]);
});

test('removing a held seat’s person from the group can be undone before anyone gets a new name', () => {
  const { ana, gran, run, act, pairs } = setHeldSeat();
  const before = pairs();
  expect(run(ana, removeManaged, { personId: gran }).jobs).toContainEqual(
    expect.objectContaining({ name: 'mendDraws', runAt: NOW + 20_000 }),
  );
  act(ana, addPlaceholder, { personId: gran, name: 'Gran' });
  act(NO_ONE, mendDraws);
  expect(pairs()).toEqual(before);
});

test('a wish list has a limit and goes with its person, and a deleted draw leaves no name behind', () => {
  const { reader, ana, bo, cleo, others, draw, act, made, newId, seat, slipOf } = setDraw();
  seat(...others);
  const wish = { personId: bo, text: 'Socks' };
  const [wishId] = Array.from({ length: MAX_WISHES }, () => made(bo, setWish, 'wishId', wish));
  expect(act(bo, setWish, { ...wish, wishId: newId() })).toBe('too_many_wishes');
  act(bo, setWish, { ...wish, wishId, text: 'Wool socks' });
  expect(wishesIn(reader, draw()).get(bo)[0].text).toBe('Wool socks');
  act(bo, leaveGroup);
  expect(wishesIn(reader, draw()).size).toBe(0);

  act(ana, drawNames);
  expect(slipOf(cleo)).toBeDefined();
  act(ana, deleteDraw);
  expect(others.flatMap((id) => slipOf(id) ?? [])).toEqual([]);
});

test.each([
  [2000, 'EUR', true],
  [0, 'EUR', false],
  [1_000_001, 'EUR', false],
  [1e12, 'no such currency', false],
])('a budget of %i %s is taken: %s', (amount, currency, isTaken) => {
  expect(DrawDetails.safeParse({ ...DETAILS, budget: { amount, currency } }).success).toBe(isTaken);
});
