import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cancelEvent, restoreEvent } from '../src/events/commands';
import { eventOf } from '../src/events/rows';
import { Series } from '../src/events/Series';
import { nextPlan, planNear } from '../src/events/views';
import { repeatsFrom } from '../src/repeats/choices';
import { addDays } from '../src/time/days';
import { setDateByDate, timeOf, TUESDAYS, ZONE } from './calendar';

const instants = (plans) => plans.map(({ when }) => new Date(when.startsAt).toISOString().slice(5, 16));

function setChoir(repeat = TUESDAYS) {
  const calendar = setDateByDate(timeOf('2027-01-12T19:00', repeat));
  calendar.answer(calendar.bo, '2027-01-19');
  calendar.answer(calendar.cleo, '2027-01-26');
  return calendar;
}

test('a repeat keeps its wall-clock time when the clocks change, and its day when they skip that time', () => {
  const daily = (time) =>
    setDateByDate(timeOf(`2027-03-27T${time}`, { unit: 'day', every: 1 })).plans('2027-03-28');
  expect(instants(daily('07:30'))).toEqual(['03-27T06:30', '03-28T05:30']);
  expect(instants(daily('02:30'))).toEqual(['03-27T01:30', '03-28T01:30']);
});

test('Tuesdays at 21:00 in Chicago stay on Tuesday there, and are on Wednesday in Amsterdam', () => {
  const { reader, groupId, eventId, plans } = setDateByDate(
    timeOf('2027-01-12T21:00', TUESDAYS, 'America/Chicago'),
  );
  const next = nextPlan(reader, eventOf(reader, groupId, eventId), Date.parse('2027-01-13T07:00Z'), ZONE);
  expect(next.occurrence.time.start).toBe('2027-01-19T21:00');
  expect(plans('2027-01-19').map(({ when }) => when.firstDay)).toEqual(['2027-01-13']);
});

test('whole days are the same dates in Honolulu and Auckland', () => {
  const { plans } = setDateByDate({ start: '2027-01-15', end: '2027-01-17', zone: ZONE });
  for (const zone of ['Pacific/Honolulu', 'Pacific/Auckland'])
    expect(plans('2027-01-15', zone)).toMatchObject([
      { when: { firstDay: '2027-01-15', lastDay: '2027-01-17' } },
    ]);
});

test('a moved occurrence shows once, at its new time, with its answers', () => {
  const { edit, lines, bo } = setChoir();
  const { news } = edit('2027-01-19', 'one', { time: timeOf('2027-01-28T20:00') });
  expect(lines()).toEqual(['01-12T19:00 Ana', '01-26T19:00 Cleo', '01-28T20:00 Bo', '02-02T19:00']);
  expect(news.map(({ to }) => to)).toEqual([[bo]]);
});

test('moving the following, or all, keeps the answers and the last occurrence', () => {
  const until = '2027-02-02';
  const { edit, lines, bo, cleo } = setChoir({ ...TUESDAYS, until });
  const { news } = edit('2027-01-19', 'following', {
    time: timeOf('2027-01-20T18:00', { ...TUESDAYS, weekdays: [3], until }),
  });
  expect(lines()).toEqual(['01-12T19:00 Ana', '01-20T18:00 Bo', '01-27T18:00 Cleo', '02-03T18:00']);
  expect(news.map(({ to }) => to)).toEqual([[bo, cleo]]);
  edit('2027-01-26', 'all', { time: timeOf('2027-01-25T17:00', { ...TUESDAYS, weekdays: [1] }) });
  expect(lines()).toEqual(['01-11T17:00 Ana', '01-18T17:00 Bo', '01-25T17:00 Cleo', '02-01T17:00']);
});

test('answers to dates that a new repeat leaves out count again when those come back', () => {
  const { edit, lines } = setChoir();
  const before = lines();
  edit('2027-01-26', 'all', { time: timeOf('2027-01-26T19:00', { ...TUESDAYS, every: 2 }) });
  expect(lines()).toEqual(['01-12T19:00 Ana', '01-26T19:00 Cleo']);
  edit('2027-01-26', 'all', { time: timeOf('2027-01-26T19:00', TUESDAYS) });
  expect(lines()).toEqual(before);
});

test('answers follow from the second Tuesday to the second Wednesday, also where that is six days earlier', () => {
  const second = (weekday) => ({ unit: 'month', every: 1, on: { nth: 2, weekday } });
  const { edit, answer, lines, bo } = setDateByDate(timeOf('2027-08-10T19:00', second(2)));
  answer(bo, '2027-09-14');
  edit('2027-08-10', 'all', { time: timeOf('2027-08-11T19:00', second(3)) });
  expect(lines('2027-09-30')).toEqual(['08-11T19:00 Ana', '09-08T19:00 Bo']);
});

test('when Tuesdays become Mondays, answers stay in their week', () => {
  const { edit, lines } = setChoir();
  edit('2027-01-12', 'all', { time: timeOf('2027-01-12T19:00', { ...TUESDAYS, weekdays: [1] }) });
  expect(lines()).toEqual(['01-11T19:00 Ana', '01-18T19:00 Bo', '01-25T19:00 Cleo', '02-01T19:00']);
});

test('a cancellation can still be undone after a new repeat has left out its first date', () => {
  const { run, edit, lines, ana } = setChoir({ ...TUESDAYS, weekdays: [2, 4] });
  run(ana, cancelEvent, { occurrence: '2027-01-21', scope: 'following' });
  edit('2027-01-12', 'all', { time: timeOf('2027-01-12T19:00', { ...TUESDAYS, weekdays: [2, 5] }) });
  expect(lines().slice(2)).toEqual(['01-19T19:00 Bo', '01-22T19:00 ✗']);
  run(ana, restoreEvent, { occurrence: '2027-01-22' });
  expect(lines().slice(3, 5)).toEqual(['01-22T19:00', '01-26T19:00 Cleo']);
});

test('a change to all goes over earlier changes of the same field, and of no other', () => {
  const { edit, plans } = setChoir();
  edit('2027-01-19', 'one', { title: 'Concert', placeName: 'Church' });
  edit('2027-01-26', 'following', { placeName: 'School' });
  const places = () => plans().map(({ occurrence }) => `${occurrence.title} ${occurrence.placeName}`);
  expect(places()).toEqual(['Choir ', 'Concert Church', 'Choir School', 'Choir School']);
  edit('2027-01-12', 'all', { placeName: 'Hall' });
  expect(places()).toEqual(['Choir Hall', 'Concert Hall', 'Choir Hall', 'Choir Hall']);
});

test('cancelling one, the following or all is undone step by step, with every answer', () => {
  const { run, lines, answer, ana, bo } = setChoir();
  const states = [lines()];
  const steps = [
    ['2027-01-19', 'one'],
    ['2027-01-26', 'following'],
    ['2027-01-12', 'all'],
  ];
  for (const [occurrence, scope] of steps) {
    run(ana, cancelEvent, { occurrence, scope });
    states.push(lines());
  }
  expect(states.slice(2)).toEqual([
    ['01-12T19:00 Ana', '01-19T19:00 Bo ✗', '01-26T19:00 Cleo ✗'],
    ['01-12T19:00 Ana ✗'],
  ]);
  expect(answer(bo, '2027-02-02').refusal).toBe('event_cancelled');
  for (const [index, [occurrence]] of [...steps.entries()].reverse()) {
    run(ana, restoreEvent, { occurrence });
    expect(lines()).toEqual(states[index]);
  }
});

test('after any edits, the edited occurrence is at its new time with its answer, and no key shows twice', () => {
  const anyEdit = fc.record({
    which: fc.nat(5),
    scope: fc.constantFrom('one', 'following', 'all'),
    days: fc.integer({ min: -9, max: 9 }),
    repeat: fc.nat(9),
  });
  fc.assert(
    fc.property(fc.array(anyEdit, { minLength: 1, maxLength: 5 }), (edits) => {
      const { edit, answer, plans, lines, bo } = setDateByDate(timeOf('2027-03-30T19:00', TUESDAYS));
      for (const [index, { which, scope, days, repeat }] of edits.entries()) {
        const before = plans('2027-08-31');
        const { key, time } = before[which % before.length]?.occurrence ?? {};
        if (!key) return;
        const date = addDays(time.start.slice(0, 10), days);
        answer(bo, key);
        expect(
          edit(key, scope, { time: timeOf(`${date}T0${index}:00`, repeatsFrom(date)[repeat]) }).refusal,
        ).toBeUndefined();
        const keys = plans('2027-09-30').map(({ occurrence }) => occurrence.key);
        expect(lines('2027-09-30')[keys.indexOf(key)]).toMatch(
          new RegExp(`^${date.slice(5)}T0${index}:00.* Bo`),
        );
        expect(new Set(keys).size).toBe(keys.length);
        const untouched = before.filter(({ occurrence }) =>
          scope === 'one' ? occurrence.key !== key : scope === 'following' && occurrence.key < key,
        );
        for (const { occurrence } of untouched) expect(keys).toContain(occurrence.key);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('a new hour for all, given at an occurrence that was moved, leaves the others on their dates', () => {
  const { edit, answer, lines, bo } = setDateByDate(
    timeOf('2027-01-12T19:00', { ...TUESDAYS, until: '2027-01-26' }),
  );
  answer(bo, '2027-01-19');
  expect(edit('2027-01-26', 'one', { time: timeOf('2027-01-29T19:00') }).refusal).toBeUndefined();
  edit('2027-01-19', 'one', { time: timeOf('2027-01-21T19:00') });
  edit('2027-01-19', 'all', { time: timeOf('2027-01-21T20:00', { ...TUESDAYS, until: '2027-01-26' }) });
  expect(lines()).toEqual(['01-12T20:00 Ana', '01-19T20:00 Bo', '01-29T19:00']);
});

test('stepping visits each listed occurrence both ways, and a stale link leads to the nearest', () => {
  const { reader, groupId, eventId, edit, run, plans, ana } = setDateByDate(
    timeOf('2027-01-12T19:00', TUESDAYS),
  );
  edit('2027-01-26', 'following', { time: timeOf('2027-01-28T19:00', { unit: 'day', every: 3 }) });
  run(ana, cancelEvent, { occurrence: '2027-01-19', scope: 'one' });
  run(ana, cancelEvent, { occurrence: '2027-02-01', scope: 'following' });
  const keys = ['2027-01-12', '2027-01-19', '2027-01-26', '2027-01-29', '2027-02-01'];
  expect(plans('2027-12-31').map(({ occurrence }) => occurrence.key)).toEqual(keys);

  const series = new Series(reader, plans()[0].event);
  expect(keys.map((key) => series.beside(key, 1)?.key)).toEqual([...keys.slice(1), undefined]);
  expect(keys.map((key) => series.beside(key, -1)?.key)).toEqual([undefined, ...keys.slice(0, -1)]);
  const near = (occurrence) => planNear(reader, { groupId, eventId, occurrence }, 'UTC').occurrence.key;
  expect(['2026-01-01', '2027-01-17', '2027-01-21', '2030-01-02', 'nonsense'].map(near)).toEqual([
    keys[0],
    keys[1],
    keys[1],
    keys[4],
    keys[0],
  ]);
});
