import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nudgeGuests } from '../src/events/answers';
import { cancelEvent, restoreEvent } from '../src/events/commands';
import { guestsOf, idsOf, isGoing } from '../src/events/guests';
import { joinGroup, openInvite } from '../src/groups/inviteCommands';
import { leaveGroup } from '../src/groups/memberCommands';
import { addPlaceholder } from '../src/groups/placeholders';
import { NO_ONE } from '../src/reminders/alarms';
import { ringAlarm } from '../src/reminders/ringAlarm';
import { setCalendar, timeOf, TUESDAYS } from './calendar';

const DATES = ['2027-01-12', '2027-01-19', '2027-01-26', '2027-02-02'];
const [FIRST, SECOND, THIRD] = DATES;
const WEEKLY = timeOf(`${FIRST}T19:00`, TUESDAYS);

function setChoir(details = {}, time = WEEKLY) {
  const choir = setCalendar(time, details);
  return { ...choir, going: () => choir.lines().map((line) => line.slice(12)) };
}

const told = ({ news }, type) => news.filter((each) => each.type === type);

test('an answer stands from its date on, under answers to single dates, until it is ended', () => {
  const { answer, answerFrom, going, ana, bo } = setChoir();
  answer(bo, THIRD, 'no');
  answerFrom(bo, SECOND);
  expect(going()).toEqual(['Ana', 'Ana Bo', 'Ana', 'Ana Bo']);
  answerFrom(ana, THIRD, null);
  expect(going()).toEqual(['Ana', 'Ana Bo', 'Ana', 'Bo']);
});

test('an organiser who makes an event repeat is going to every date', () => {
  const { edit, going } = setChoir({}, timeOf(`${FIRST}T19:00`));
  edit(FIRST, 'all', { time: WEEKLY });
  expect(going()).toEqual(['Ana', 'Ana', 'Ana', 'Ana']);
});

test('reminders, nudges and news of a change follow standing answers', () => {
  const { created, run, answer, answerFrom, edit, admit, ana, bo, cleo } = setChoir({ reminders: [60] });
  const dev = admit('Dev');
  answerFrom(bo, FIRST);
  answerFrom(cleo, FIRST, 'no');
  const ring = ({ jobs }) => {
    const alarm = jobs.find(({ name }) => name === 'ringAlarm').payload;
    return run(NO_ONE, ringAlarm, alarm, alarm.at);
  };
  expect(ring(ring(created)).news).toMatchObject([{ part: SECOND, to: [ana, bo, dev] }]);
  expect(run(ana, nudgeGuests, { occurrence: THIRD }).news).toMatchObject([{ to: [dev] }]);
  answer(bo, THIRD, 'no');
  expect(edit(THIRD, 'one', { placeName: 'Church' }).news).toMatchObject([{ to: [ana] }]);
  expect(edit(THIRD, 'following', { placeName: 'Hall' }).news).toMatchObject([{ to: [ana, bo] }]);
  for (const command of [cancelEvent, restoreEvent])
    expect(run(ana, command, { occurrence: THIRD, scope: 'following' }).news).toMatchObject([
      { to: [ana, bo] },
    ]);
});

test('whoever waits with a standing answer is told once of the places that come free', () => {
  const { run, answer, answerFrom, going, bo, cleo } = setChoir({ seats: 2 });
  for (const person of [bo, cleo]) answerFrom(person, FIRST);
  answer(cleo, FIRST, 'no');
  expect(told(run(bo, leaveGroup), 'seated')).toMatchObject([{ to: [cleo], part: SECOND }]);
  expect(going()).toEqual(['Ana', 'Ana Cleo', 'Ana Cleo', 'Ana Cleo']);
});

test('whoever claims a placeholder keeps its standing answer, and can change it', () => {
  const { run, answerFrom, going, newId, signUp, ana, bo } = setChoir();
  const [personId, inviteId, samira] = [newId(), newId(), signUp('Samira')];
  run(bo, addPlaceholder, { personId, name: 'Sam' });
  answerFrom(bo, THIRD, 'going', { personId });
  run(ana, openInvite, { inviteId, withHistory: false, claims: personId });
  run(samira, joinGroup, { inviteId });
  expect(going()).toEqual(['Ana', 'Ana', 'Ana Samira', 'Ana Samira']);
  answerFrom(samira, THIRD, 'no');
  expect(going()).toEqual(['Ana', 'Ana', 'Ana', 'Ana']);
});

test('no answer, standing or not, takes a place from someone else on any date', () => {
  const anyAnswer = fc.record({
    who: fc.constantFrom('ana', 'bo', 'cleo'),
    how: fc.constantFrom('answer', 'answerFrom'),
    date: fc.constantFrom(...DATES),
    given: fc.constantFrom('going', 'going', 'no', null),
  });
  fc.assert(
    fc.property(fc.array(anyAnswer, { minLength: 8 }), (answers) => {
      const choir = setChoir({ seats: 1 });
      const plans = choir.plans('2027-02-09');
      const places = () =>
        plans.flatMap((plan) =>
          idsOf(guestsOf(choir.reader, plan).filter(isGoing)).map((id) => id + plan.occurrence.key),
        );
      for (const { who, how, date, given } of answers) {
        const ofOthers = places().filter((place) => !place.startsWith(choir[who]));
        choir[how](choir[who], date, given);
        expect(places()).toEqual(expect.arrayContaining(ofOthers));
      }
    }),
    { seed: 3, numRuns: 30 },
  );
});
