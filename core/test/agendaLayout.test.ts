import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clashesAmong } from '../src/agenda/clashes';
import { barsOn, blocksOn, fillsDays, hoursFor, isAboveHours } from '../src/agenda/layout';
import { eachDay, monthOf, shifted, weekOf, weeksOf } from '../src/agenda/periods';
import { whenIn } from '../src/events/time';
import { addDays, weekdayOf } from '../src/time/days';
import { HOUR } from '../src/time/durations';

const SEEDED = { seed: 2027, numRuns: 100 };
const ZONE = 'Europe/Amsterdam';
/** The clocks go forward on the 28th. */
const DAYS = { from: '2027-03-27', to: '2027-03-29' };

const local = (halfHours) =>
  new Date(Date.parse('2027-03-26') + (halfHours * HOUR) / 2).toISOString().slice(0, 16);
const entryAt = (start, end, key = start) => ({ key, when: whenIn(ZONE, { start, end, zone: ZONE }) });

const someEntries = fc
  .array(
    fc.record({
      from: fc.nat(4 * 48),
      length: fc.option(fc.integer({ min: 3, max: 60 })),
      digits: fc.constantFrom(16, 16, 16, 10),
      zone: fc.constantFrom(ZONE, 'America/Chicago', 'Asia/Kolkata'),
      state: fc.constantFrom(undefined, undefined, 'unanswered', 'declined', 'cancelled'),
    }),
    { maxLength: 16, size: 'max' },
  )
  .map((all) =>
    all
      .map(({ from, length, digits, zone, state }, index) => {
        const [start, end] = [local(from).slice(0, digits), length && local(from + length).slice(0, digits)];
        return { key: String(index), state, when: whenIn(ZONE, { start, end, zone }) };
      })
      .sort((a, b) => a.when.startsAt - b.when.startsAt),
  );

const keysOf = (entries) => entries.map(({ key }) => key).sort((a, b) => a - b);
const on = (entries, day) => entries.filter(({ when }) => when.firstDay <= day && day <= when.lastDay);
const covering = (placed, point) => placed.filter(({ from, to }) => from <= point && point < to);
const lanesOf = (placed) => new Set(placed.map(({ lane }) => lane));

test('exactly those clash that share a half hour with another, and each names such a one', () => {
  function halfHoursOf({ state, when: { isAllDay, startsAt, endsAt } }) {
    if (isAllDay || state === 'declined' || state === 'cancelled') return [];
    const length = endsAt === null ? 2 : (2 * (endsAt - startsAt)) / HOUR;
    return Array.from({ length }, (_, index) => startsAt + (index * HOUR) / 2);
  }
  fc.assert(
    fc.property(someEntries, (entries) => {
      const clashes = clashesAmong(entries);
      for (const entry of entries) {
        const own = new Set(halfHoursOf(entry));
        const others = entries.filter(
          (other) => other !== entry && halfHoursOf(other).some((at) => own.has(at)),
        );
        expect(others.length > 0 ? others : [undefined]).toContain(clashes.get(entry.key));
      }
    }),
    SEEDED,
  );
});

test('bars cover just their entries’ days, and never each other', () => {
  fc.assert(
    fc.property(someEntries, (entries) => {
      const bars = barsOn(entries, DAYS);
      for (const [index, day] of eachDay(DAYS).entries()) {
        const there = covering(bars, index);
        expect(keysOf(there.map(({ entry }) => entry))).toEqual(keysOf(on(entries, day)));
        expect(lanesOf(there).size).toBe(there.length);
      }
      expect([...covering(bars, -1), ...covering(bars, 3)]).toEqual([]);
    }),
    SEEDED,
  );
});

test('a day’s blocks stay within it, never cover each other, and take no more lanes than they need', () => {
  fc.assert(
    fc.property(someEntries, fc.constantFrom(...eachDay(DAYS)), (entries, day) => {
      const clusters = blocksOn(entries, day, ZONE);
      const blocks = clusters.flatMap(({ placed }) => placed);
      expect(keysOf(blocks.map(({ entry }) => entry))).toEqual(
        keysOf(on(entries, day).filter((entry) => !fillsDays(entry))),
      );
      expect(blocks.filter(({ from, to }) => from < 0 || to > 24 * 60 || to - from < 60)).toEqual([]);
      for (const { lanes, placed } of clusters) {
        const stacks = placed.map(({ from }) => covering(blocks, from));
        for (const stack of stacks) expect(lanesOf(stack).size).toBe(stack.length);
        expect(lanes).toBe(Math.max(...stacks.map(({ length }) => length)));
      }
    }),
    SEEDED,
  );
});

test('blocks follow the clock through the night on which it changes, and end at midnight', () => {
  const entries = [
    entryAt('2027-03-27T22:00', '2027-03-28T04:00'),
    entryAt('2027-03-28T20:00', '2027-03-29T00:00'),
  ];
  const hours = (day) => blocksOn(entries, day, ZONE).map(({ from, to }) => `${from / 60}-${to / 60}`);
  expect(eachDay(DAYS).map(hours)).toEqual([['22-24'], ['0-4', '20-24'], []]);
});

test('a month is the fewest whole weeks that hold it, whichever day they start on', () => {
  expect(weekOf('2027-01-10', 1)).toEqual({ from: '2027-01-04', to: '2027-01-10' });
  expect(weekOf('2027-01-10', 7)).toEqual({ from: '2027-01-10', to: '2027-01-16' });
  expect(shifted('2027-01-31', 'month', 1)).toBe('2027-02-28');
  fc.assert(
    fc.property(fc.nat(4000), fc.integer({ min: 1, max: 7 }), (offset, firstWeekday) => {
      const day = addDays('2024-01-01', offset);
      const isInMonth = (date) => date.slice(0, 7) === day.slice(0, 7);
      const { from, to } = monthOf(day, firstWeekday);
      expect([addDays(from, -1), addDays(to, 1)].filter(isInMonth)).toEqual([]);
      for (const week of weeksOf({ from, to }))
        expect([weekdayOf(week.from), eachDay(week).some(isInMonth), week.to <= to]).toEqual([
          firstWeekday,
          true,
          true,
        ]);
    }),
    SEEDED,
  );
});

test('the hours open near the first start, whatever runs on past midnight', () => {
  const party = entryAt('2027-01-15T22:00', '2027-01-16T03:00');
  const ferry = entryAt('2027-01-15T23:00', '2027-01-16T11:00');
  const brunch = entryAt('2027-01-16T10:30', null);
  expect(hoursFor([party], ZONE, 6)).toEqual([16, 17, 18, 19, 20, 21, 22, 23]);
  expect(hoursFor([party], ZONE, 0)).toEqual([21, 22, 23]);
  expect(hoursFor([party, ferry, brunch], ZONE, 6)[0]).toBe(9);
  expect(blocksOn([party, ferry], '2027-01-16', ZONE, 9)).toMatchObject([
    { from: 9 * 60, to: 11 * 60, lanes: 1 },
  ]);
  expect(isAboveHours(party, { from: '2027-01-16', to: '2027-01-16' })).toBe(true);
});
