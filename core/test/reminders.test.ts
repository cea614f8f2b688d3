import { expect, test } from 'vitest';
import { cancelEvent, deleteEvent } from '../src/events/commands';
import { editAbout } from '../src/people/commands';
import { NO_ONE } from '../src/reminders/alarms';
import { ringAlarm } from '../src/reminders/ringAlarm';
import { DAY } from '../src/time/durations';
import { setCalendar, timeOf, TUESDAYS, ZONE } from './calendar';
import { setTable } from './table';

const alarmOf = ({ jobs }) => jobs.find(({ name }) => name === 'ringAlarm')?.payload;
const timeOfAlarm = (tx) => new Date(alarmOf(tx).at).toISOString().slice(0, 16);
const ring = ({ run }, tx, late = 0) => run(NO_ONE, ringAlarm, alarmOf(tx), alarmOf(tx).at + late);
const setChoir = () => setCalendar(timeOf('2027-01-12T19:00', TUESDAYS), { reminders: [60, 1440] });

test('each reminder rings once, for those who have not said no, and sets the next', () => {
  const choir = setChoir();
  choir.answer(choir.bo, '2027-01-12', 'no');
  const first = ring(choir, choir.created);
  expect(first.news).toMatchObject([
    { type: 'eventReminder', to: [choir.ana, choir.cleo], part: '2027-01-12' },
  ]);
  expect(ring(choir, choir.created).news).toEqual([]);
  expect([choir.created, first, ring(choir, first)].map(timeOfAlarm)).toEqual([
    '2027-01-11T18:00',
    '2027-01-12T17:00',
    '2027-01-18T18:00',
  ]);
});

test.each([
  ['moved', ({ edit }) => edit('2027-01-12', 'one', { time: timeOf('2027-01-14T19:00') })],
  ['cancelled', ({ run, ana }) => run(ana, cancelEvent, { occurrence: '2027-01-12', scope: 'one' })],
  ['deleted', ({ run, ana }) => run(ana, deleteEvent)],
  ['left without reminders', ({ edit }) => edit('2027-01-12', 'all', { reminders: [] })],
])('nothing rings at the old time for an occurrence that was %s', (_, change) => {
  const choir = setChoir();
  change(choir);
  expect(ring(choir, choir.created).news).toEqual([]);
});

test('after an outage, reminders for what has begun are dropped, and later ones still ring', () => {
  const choir = setChoir();
  const second = ring(choir, ring(choir, choir.created, 3 * DAY), 2 * DAY);
  expect([second.news.length, ring(choir, second).news.length]).toEqual([0, 1]);
});

test('a birthday on 29 February rings on the 28th in other years, in the morning', () => {
  const table = setTable();
  const given = table.run(table.bo, editAbout, {
    changes: { birthday: { month: 2, day: 29, year: null } },
    zone: ZONE,
  });
  const rung = ring(table, given);
  expect([given, rung].map(timeOfAlarm)).toEqual(['2027-02-28T08:00', '2028-02-29T08:00']);
  expect(rung.news).toMatchObject([{ type: 'birthday', space: `${table.bo}/friends` }]);
});
