import { expect, test } from 'vitest';
import { findCities } from '../../app/src/features/events/editor/cities';
import { asWholeDays, withTimesOf } from '../../app/src/features/events/editorTime';

test.each([
  ['2027-03-05T20:00', null, null],
  ['2027-03-05T20:00', '2027-03-06T01:00', null],
  ['2027-03-05T16:00', '2027-03-07T11:00', '2027-03-07'],
])('%s to %s as whole days ends on %s, and switching back restores it', (start, end, lastDay) => {
  const timed = { start, end, zone: 'UTC' };
  const days = asWholeDays(timed);
  expect(days).toEqual({ start: '2027-03-05', end: lastDay, zone: 'UTC' });
  expect(withTimesOf(timed, days)).toEqual(timed);
});

test.each([
  ['São Paulo', 'America/Sao_Paulo'],
  [' san francisco', 'America/Los_Angeles'],
  ['MUMBAI', 'Asia/Kolkata'],
  ['japan', 'Asia/Tokyo'],
  ['utc', 'UTC'],
])('%j finds the zone %s first', (typed, zone) => {
  expect(findCities(typed)[0].zone).toBe(zone);
});
