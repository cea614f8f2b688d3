import { expect, test } from 'vitest';
import { addChild, addChildToGroup } from '../src/children/commands';
import { claimChild, openChildLink, takeOverMembership } from '../src/children/handOver';
import { nudgeGuests } from '../src/events/answers';
import { sendQuickReply } from '../src/events/eventChat';
import { seatingsIn, unseatedBy } from '../src/events/seating';
import { Series } from '../src/events/Series';
import { stakeOf } from '../src/events/stakes';
import { joinGroup, openInvite } from '../src/groups/inviteCommands';
import { answerJoinRequest, leaveGroup } from '../src/groups/memberCommands';
import { addPlaceholder } from '../src/groups/placeholders';
import { setCalendar, timeOf, TUESDAYS } from './calendar';
import { NOW } from './table';

const DAY = '2027-01-12';
const setDinner = (details) => setCalendar(timeOf(`${DAY}T19:00`), details);

test('a seat that comes free goes to whoever has waited longest, who is told', () => {
  const { run, answer, edit, lines, newId, admit, ana, bo, cleo } = setDinner({ seats: 2 });
  const [dev, eli] = [admit('Dev'), admit('Eli')];
  for (const person of [bo, dev, cleo, eli, dev]) answer(person, DAY);
  expect(lines()).toEqual(['01-12T19:00 Ana Bo Dev… Cleo… Eli…']);
  const { news } = run(ana, sendQuickReply, { occurrence: DAY, messageId: newId(), reply: 'cantMakeIt' });
  expect(news.find(({ type }) => type === 'seated')).toMatchObject({ to: [dev], part: DAY });
  run(bo, leaveGroup);
  answer(ana, DAY);
  expect(lines()).toEqual(['01-12T19:00 Dev Cleo Eli… Ana…']);
  expect(edit(DAY, 'all', { seats: 3 }).news).toMatchObject([{ type: 'seated', to: [eli] }]);
});

test('plus-ones need seats of their own, and never take someone else’s', () => {
  const { answer, lines, ana, bo, cleo } = setDinner({ seats: 3, allowsPlusOnes: true });
  expect(answer(bo, DAY, 'going', { plusOnes: 3 }).refusal).toBe('event_full');
  answer(bo, DAY, 'going', { plusOnes: 1 });
  expect(answer(ana, DAY, 'going', { plusOnes: 1 }).refusal).toBe('event_full');
  answer(cleo, DAY);
  expect(lines()).toEqual(['01-12T19:00 Ana Bo Cleo…']);
});

test('a guardian answers for a child and is nudged for it, once in a while', () => {
  const { run, answer, lines, newId, ana, bo, cleo } = setDinner();
  const childId = newId();
  run(bo, addChild, { childId, name: 'Kim', birthday: null });
  run(bo, addChildToGroup, { childId });
  answer(bo, DAY, 'no');
  expect(run(ana, nudgeGuests, { occurrence: DAY }).news).toMatchObject([{ to: [cleo, bo] }]);
  expect(run(ana, nudgeGuests, { occurrence: DAY }).refusal).toBe('nudged_lately');
  expect([ana, bo].map((person) => answer(person, DAY, 'going', { personId: childId }).refusal)).toEqual([
    'not_allowed',
    undefined,
  ]);
  expect(lines()).toEqual(['01-12T19:00 Ana Kim']);
});

test('whoever claims a placeholder keeps its answer and its seat, until they answer otherwise', () => {
  const { run, answer, lines, newId, signUp, ana, bo } = setDinner({ seats: 2 });
  const [personId, inviteId, samira] = [newId(), newId(), signUp('Samira')];
  run(bo, addPlaceholder, { personId, name: 'Sam' });
  answer(bo, DAY, 'going', { personId });
  answer(bo, DAY);
  run(ana, openInvite, { inviteId, withHistory: false, claims: personId });
  run(samira, joinGroup, { inviteId });
  answer(samira, DAY);
  expect(lines()).toEqual(['01-12T19:00 Ana Samira Bo…']);
  answer(samira, DAY, 'no');
  expect(lines()).toEqual(['01-12T19:00 Ana Bo']);
});

test('a seat passes on when its holder leaves the group, and is not theirs again when they come back', () => {
  const { run, answer, lines, newId, ana, bo, cleo } = setCalendar(timeOf('2027-01-12T19:00'), { seats: 2 });
  for (const person of [bo, cleo]) answer(person, '2027-01-12');
  expect(run(bo, leaveGroup).news).toContainEqual(expect.objectContaining({ type: 'seated', to: [cleo] }));
  const inviteId = newId();
  run(ana, openInvite, { inviteId, withHistory: false });
  run(bo, joinGroup, { inviteId });
  expect(lines()).toEqual(['01-12T19:00 Ana Cleo Bo…']);
});

test('a seat that passed on while a handed-over child waited for approval stays where it is', () => {
  const { run, answer, lines, newId, signUp, ana, bo, cleo } = setDinner({ seats: 2 });
  const [childId, linkId, kim] = [newId(), newId(), signUp('Kimberley')];
  run(bo, addChild, { childId, name: 'Kim', birthday: null });
  run(bo, addChildToGroup, { childId });
  answer(bo, DAY, 'going', { personId: childId });
  run(bo, openChildLink, { childId, linkId });
  run(kim, claimChild, { childId, linkId });
  run(kim, takeOverMembership, { childId, guardianId: bo });
  answer(cleo, DAY);
  run(ana, answerJoinRequest, { personId: kim, approve: true });
  expect(lines()).toEqual(['01-12T19:00 Ana Cleo Kimberley…']);
});

test('someone’s own standing answer goes over that of a placeholder they claim', () => {
  const { run, answerFrom, lines, newId, ana, bo } = setCalendar(timeOf(`${DAY}T19:00`, TUESDAYS));
  const [personId, inviteId] = [newId(), newId()];
  run(ana, addPlaceholder, { personId, name: 'Bob' });
  answerFrom(ana, '2027-01-26', 'going', { personId });
  answerFrom(bo, '2027-01-19', 'no');
  run(ana, openInvite, { inviteId, withHistory: false, claims: personId });
  run(bo, joinGroup, { inviteId });
  expect(lines().at(-1)).toBe('02-02T19:00 Ana');
});

test('a standing answer that counts again after a No queues behind whoever took the seat', () => {
  const { answer, answerFrom, lines, bo, cleo } = setCalendar(timeOf(`${DAY}T19:00`, TUESDAYS), { seats: 2 });
  answerFrom(bo, DAY);
  answer(bo, '2027-01-19', 'no');
  answer(cleo, '2027-01-19');
  answer(bo, '2027-01-19', null);
  expect(lines('2027-01-19')).toEqual(['01-12T19:00 Ana Bo', '01-19T19:00 Ana Cleo Bo…']);
});

test('what an answer or a lower limit would give away is known beforehand', () => {
  const { reader, plans, answer, admit, ana, bo, cleo } = setDinner({ seats: 3, allowsPlusOnes: true });
  const seatings = () =>
    seatingsIn(reader, new Series(reader, plans()[0].event), { scope: 'all', occurrence: DAY }, NOW);
  const stake = (personId, given, plusOnes?) => stakeOf(seatings(), { personId, answer: given, plusOnes });
  const dev = admit('Dev');
  answer(bo, DAY, 'going', { plusOnes: 1 });
  expect(stake(bo, 'no')).toBeUndefined();
  for (const person of [cleo, dev]) answer(person, DAY);
  expect([ana, cleo, dev].map((person) => stake(person, 'maybe'))).toEqual(['place', 'turn', undefined]);
  expect([stake(bo, null), stake(bo, 'going', 0), stake(bo, 'going')]).toEqual([
    'place',
    'plusOne',
    undefined,
  ]);
  const losers = (seats) => unseatedBy(reader, seatings(), { seats }).map(({ person }) => person.name);
  expect([2, 4, null].map(losers)).toEqual([['Bo'], [], []]);
});
