import {
  askByNumberEndpoint,
  discoveryStateEndpoint,
  removeContactsEndpoint,
  shareContactsEndpoint,
} from '@friends/core/discovery/numbers';
import { DAY } from '@friends/core/time/durations';
import { expect, test } from 'vitest';
import { mapInSlices } from '../../src/http/mapInSlices';
import { post } from '../http/post';
import { call, lookUp, numbersFrom, share, startTown } from './steps';

const RANGE = numbersFrom(31612345000, 1000);
const kindsOf = (findings) => [...new Set(findings)];

async function shareFrom(address, server, device, numbers) {
  const headers = { 'x-forwarded-for': address, authorization: `Bearer ${await device.ports.vault.read()}` };
  const { body } = await post(server.origin, shareContactsEndpoint.path, { numbers, isWhole: true }, headers);
  return kindsOf(body);
}

test('a walk through a range is stopped on every route, and the rest of a book still counts', async () => {
  const { server, clock, join } = await startTown();
  const [walker, ana, bo] = await Promise.all([
    join('Walker', '+31619990000'),
    join('Ana', RANGE[500], 'everyone'),
    join('Bo', '+31622220002', 'everyone'),
  ]);

  expect(kindsOf(await share(walker, [...RANGE, '+31622220002']))).toEqual(['crowded', bo.found]);
  expect(await lookUp(ana, '+31619990000')).toEqual(walker.found);

  expect(kindsOf(await share(walker, RANGE.slice(0, 20)))).toEqual([null]);
  const atOnce = await Promise.all(RANGE.slice(20, 30).map((number) => lookUp(walker, number)));
  expect(atOnce.filter((answer) => answer === null)).toHaveLength(5);
  expect(await lookUp(walker, RANGE[0])).toBeNull();

  await call(walker, removeContactsEndpoint);
  await share(bo, [RANGE[500]]);
  clock.advance(29 * DAY);
  expect(await lookUp(walker, RANGE[500])).toBe('too_many_requests');
  expect(await share(walker, [RANGE[500]], { isWhole: false })).toEqual(['crowded']);
  expect(await call(walker, askByNumberEndpoint, { number: RANGE[500], personId: ana.personId })).toBe(
    'too_many_requests',
  );

  clock.advance(DAY);
  await server.pool.query(`select graphile_worker.add_job('prune')`);
  await expect
    .poll(async () => (await server.pool.query('select person from checked_numbers')).rows)
    .toEqual([{ person: bo.personId }]);
  expect(await lookUp(walker, RANGE[500])).toEqual(ana.found);
});

test('new accounts on one network share its limit on a range', async () => {
  const { server, join } = await startTown();
  const addresses = ['2001:db8::1', '2001:db8::2', '2001:db8:0:3::1', '2001:db8:0:ff04::1', '192.0.2.1'];
  const answers = [];
  for (const [index, address] of addresses.entries()) {
    const walker = await join(`Walker ${index}`);
    answers.push(await shareFrom(address, server, walker, RANGE.slice(index * 25).slice(0, 25)));
  }

  expect(answers).toEqual([[null], [null], [null], ['crowded'], [null]]);
});

test('a book of 3,000 numbers works, and still does once the budgets for new numbers are spent', async () => {
  const { server, join } = await startTown();
  const book = (nth) => numbersFrom(31610000000 + nth * 1e6, 3000, 50);
  const [ana, bo, cleo, dev] = await Promise.all([
    join('Ana'),
    join('Bo', book(0)[2999], 'everyone'),
    join('Cleo'),
    join('Dev'),
  ]);
  const atHome = (device, numbers) => shareFrom('192.0.2.1', server, device, numbers);

  for (const findings of await Promise.all([atHome(ana, book(0)), atHome(ana, book(0))]))
    expect(findings).toEqual([null, bo.found]);
  expect(await atHome(ana, book(1))).toEqual([null]);
  expect(await lookUp(ana, '+31655550005')).toBe('too_many_requests');
  expect(await atHome(ana, [...book(0), '+31655550005'])).toEqual([null, bo.found, 'overBudget']);

  for (const input of [
    { numbers: book(2), isWhole: false },
    { numbers: [...book(2), ...book(3)], isWhole: true },
  ])
    expect(await call(ana, shareContactsEndpoint, input)).toBe('too_large');
  expect(await call(ana, discoveryStateEndpoint)).toMatchObject({ bookSize: 3001 });

  for (const device of [bo, cleo])
    expect(await atHome(device, [...book(4), ...book(5).slice(1500)])).toEqual([null]);
  expect(await atHome(dev, ['+31655550005'])).toEqual(['overBudget']);
  expect(await shareFrom('192.0.2.2', server, dev, ['+31655550005'])).toEqual([null]);
});

test('long lists are mapped a slice at a time, however many there are', async () => {
  const perTurn = [0];
  let turn = setImmediate(function count() {
    perTurn.unshift(0);
    turn = setImmediate(count);
  });
  const counted = (number) => {
    perTurn[0]++;
    return number;
  };
  const lists = await Promise.all([1, 2, 3].map(() => mapInSlices(RANGE, counted)));
  clearImmediate(turn);

  expect(lists).toEqual([RANGE, RANGE, RANGE]);
  expect(Math.max(...perTurn.slice(0, -1))).toBe(50);
});
