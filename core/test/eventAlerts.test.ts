import { expect, test } from 'vitest';
import { addChild, addChildToGroup } from '../src/children/commands';
import { answerEvent, nudgeGuests } from '../src/events/answers';
import { cancelEvent } from '../src/events/commands';
import { editAlertSettings } from '../src/notifications/commands';
import { alertFor } from '../src/notifications/rules';
import { NO_ONE } from '../src/reminders/alarms';
import { ringAlarm } from '../src/reminders/ringAlarm';
import { HOUR } from '../src/time/durations';
import { setDateByDate, timeOf, TUESDAYS, ZONE } from './calendar';
import { NOW } from './table';

const [FIRST, SECOND] = ['2027-01-12', '2027-01-19'];
const DUE = Date.parse('2027-01-12T17:00Z');

/** Bo's device is known to be in the event's zone and Cleo's in Auckland. Ana's has not said. */
function setChoir(details = {}, time = timeOf(`${FIRST}T19:00`, TUESDAYS)) {
  const choir = setDateByDate(time, { placeName: 'The hall', reminders: [60], ...details });
  choir.run(choir.bo, editAlertSettings, { zone: ZONE });
  choir.run(choir.cleo, editAlertSettings, { zone: 'Pacific/Auckland' });
  const alarm = choir.created.jobs.find(({ name }) => name === 'ringAlarm').payload;
  return {
    ...choir,
    ring: () => choir.run(NO_ONE, ringAlarm, alarm, alarm.at),
    alert: ({ news }, person, now = NOW) =>
      alertFor(choir.reader, news.at(-1), person, { now, toolsOff: [] }),
  };
}

test('a reminder is right in every zone, and has buttons for whoever has not answered', () => {
  const { ring, alert, ana, bo, cleo } = setChoir();
  const rung = ring();
  expect([ana, bo, cleo].map((person) => alert(rung, person, DUE))).toMatchObject([
    {
      title: 'Choir · Flat',
      body: 'Starts in 1 hour: Tue 12 Jan, 19:00 Amsterdam time · The hall',
      buttons: undefined,
    },
    { body: 'Starts in 1 hour: Tue 12 Jan, 19:00 · The hall', buttons: { set: 'answer' } },
    { body: 'Starts in 1 hour: Wed 13 Jan, 07:00 Auckland time · The hall' },
  ]);
});

test('a reminder of whole days names the same dates everywhere', () => {
  const { ring, alert, cleo } = setChoir(
    { reminders: [1440] },
    { start: FIRST, end: '2027-01-14', zone: ZONE },
  );
  expect(alert(ring(), cleo, Date.parse('2027-01-11T08:00Z')).body).toBe(
    'Reminder: Tue 12 Jan – Thu 14 Jan · The hall',
  );
});

test.each([
  ['a no', ({ answer, bo }) => answer(bo, FIRST, 'no'), DUE],
  ['a cancellation', ({ run, ana }) => run(ana, cancelEvent), DUE],
  ['a move', ({ edit }) => edit(FIRST, 'one', { time: timeOf('2027-01-14T19:00') }), DUE],
  ['the start', () => undefined, DUE + 2 * HOUR],
])('a reminder that rang but was held up is not sent after %s', (_, change, now) => {
  const choir = setChoir();
  const rung = choir.ring();
  change(choir);
  expect(choir.alert(rung, choir.bo, now)).toBeUndefined();
});

test('a nudge asks a guardian about their child too, and its button answers', () => {
  const { run, alert, lines, newId, ana, bo, cleo } = setChoir();
  const childId = newId();
  run(bo, addChild, { childId, name: 'Mia', birthday: null });
  run(bo, addChildToGroup, { childId });
  const nudged = run(ana, nudgeGuests, { occurrence: SECOND });
  expect(alert(nudged, bo).body).toBe('Ana asks: can you and Mia come? Tue 19 Jan, 19:00 · The hall');

  const { command, input } = alert(nudged, cleo).buttons.actions.going;
  expect(command).toBe(answerEvent.name);
  run(cleo, answerEvent, input);
  expect(lines(SECOND)).toEqual(['01-12T19:00 Ana', '01-19T19:00 Cleo']);
  expect(alert(nudged, cleo)).toBeUndefined();
});

test('a new limit tells those who get or lose a place on any date, while that still holds', () => {
  const { answer, edit, alert, ana, bo } = setChoir({ seats: 1 });
  for (const person of [ana, bo]) answer(person, SECOND);
  const raised = edit(FIRST, 'all', { seats: 2 });
  expect(alert(raised, bo).body).toBe('A place came free for you. Tue 19 Jan, 19:00 · The hall');
  expect(alert(edit(FIRST, 'all', { seats: 1 }), bo).body).toBe(
    'Ana changed how many can come, which puts you on the waiting list. Tue 19 Jan, 19:00 · The hall',
  );
  expect(alert(raised, bo)).toBeUndefined();
});

test('a changed time or place tells those coming what it is now', () => {
  const { answer, edit, alert, bo, cleo } = setChoir();
  answer(bo, FIRST);
  const moved = edit(FIRST, 'one', { time: timeOf('2027-01-14T20:00'), placeName: 'The church' });
  expect(alert(moved, bo).body).toBe(
    'Ana changed the time and place of Choir: now Thu 14 Jan, 20:00 · The church',
  );
  expect(alert(moved, cleo)).toBeUndefined();
  expect(alert(edit(FIRST, 'one', { placeName: 'The pub' }), bo).body).toMatch(/^Ana changed the place of/);
  expect(alert(edit(FIRST, 'one', { time: timeOf('2027-01-14T21:00') }), bo).body).toMatch(
    /^Ana changed the time of/,
  );
});
