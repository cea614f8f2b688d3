import { randomUUID } from 'node:crypto';
import { deleteAccountEndpoint } from '@friends/core/account/endpoints';
import {
  checkIn,
  hideLocation,
  shareFromDevice,
  startJourney,
  stopHiding,
  stopSharing,
} from '@friends/core/nearby/commands';
import { REPORTS_PER_MINUTE } from '@friends/core/nearby/fixes';
import { HEARTBEAT_MS } from '@friends/core/sync/wire';
import { DAY, HOUR, MINUTE } from '@friends/core/time/durations';
import { permitFor } from '@friends/dev/harness/account';
import { valueOf } from '@friends/dev/harness/Device';
import { befriend } from '@friends/dev/harness/friends';
import { reportAs, shareWith } from '@friends/dev/harness/nearby';
import { expect, test } from 'vitest';
import { dumpOf, lockHome, reconnect, startWorld } from '../sync/world';
import { withoutTimers } from './steps';

const STATION = { lat: 52.378901, lng: 4.900581 };
const CAFE = { id: 'osm-n1', name: 'Corner Café', category: 'cafe', point: { lat: 52.36, lng: 4.88 } };

/** Bo watches Ana, who shares from her phone. */
async function startWatching(hours = null) {
  const world = await startWorld();
  const { server, clock, groupId } = world;
  const [phone, bo] = await Promise.all(
    ['Ana', 'Bo'].map((name) => world.signIn(name, { clock: withoutTimers(clock) })),
  );
  await befriend(phone, bo, groupId);
  const report = await shareWith(phone, [bo], hours);
  const { personId } = phone;
  const seen = () => bo.session.live.value?.get(personId);
  const stored = async () => (await server.pool.query('select lat, lng from locations')).rows;
  async function appear(through = report) {
    await through(STATION);
    await expect.poll(() => seen()?.fix).toMatchObject(STATION);
  }
  await appear();
  return { ...world, phone, bo, report, seen, stored, appear };
}

test('an hour’s sharing ends on time though the phone died, and a point is gone within a day', async () => {
  const { server, clock, ana, seen, stored, appear, phone } = await startWatching(1);
  await phone.act(checkIn, { place: CAFE, audience: 'closeFriends' });
  clock.advance(10 * MINUTE);
  await phone.client.close();
  clock.advance(50 * MINUTE - 1000);
  // No heartbeat falls in the last second, so only the server's own timer can end it.
  await ana.act(checkIn, { place: { ...CAFE, name: 'Tea room' }, audience: 'closeFriends' });
  await expect.poll(seen).toMatchObject({ fix: STATION, checkIn: { place: { name: 'Tea room' } } });
  clock.advance(1000);
  await expect.poll(() => Object.keys(seen())).toEqual(['checkIn']);

  clock.advance(2 * HOUR);
  await expect.poll(seen).toBeUndefined();
  await server.pool.query(`update graphile_worker._private_jobs set run_at = now(); notify "jobs:insert"`);
  await expect.poll(stored).toEqual([]);
  expect(await dumpOf(server)).not.toContain('Tea room');

  await reconnect(ana);
  await appear(await shareWith(ana, []));
  clock.advance(DAY);
  await expect.poll(seen).toBeUndefined();
  await expect.poll(stored).toEqual([]);
});

test('a queued point that arrives after hiding began is seen by nobody, and is not kept', async () => {
  const { server, clock, phone, bo, report, seen, stored, appear } = await startWatching();
  const lock = await lockHome(server, phone.personId);
  phone.run(hideLocation, { hours: 8 });
  await lock.untilWaiting(1);
  const racing = report({ lat: 11.111111, lng: 1 });
  await lock.untilWaiting(2);
  lock.release();
  expect(await racing, 'the phone stays ready for when hiding ends').toBe(true);
  await expect.poll(seen).toBeUndefined();
  expect(await stored()).toEqual([]);

  clock.advance(HOUR);
  await phone.act(stopHiding, {});
  await report({ lat: 22.222222, lng: 2 }, MINUTE);
  expect(await stored()).toEqual([]);
  await appear();
  expect(bo.network.received.join()).not.toMatch(/11\.111111|22\.222222/);
});

test('a journey ends on arrival', async () => {
  const { phone, bo, seen, stored, appear } = await startWatching();
  const device = { key: randomUUID(), name: 'Phone' };
  const report = reportAs(phone, device.key);
  await phone.act(stopSharing, {});
  await expect.poll(seen).toBeUndefined();
  await phone.act(startJourney, { device, title: 'Dinner', people: [bo.personId], destination: CAFE.point });
  await appear(report);
  expect(seen().headingTo).toBe('Dinner');

  expect(await report({ lat: 52.3605, lng: 4.88 })).toBe(false);
  await expect.poll(seen).toBeUndefined();
  expect(await stored()).toEqual([]);
});

test('one device shares at a time, and its point goes with signing out or deleting the account', async () => {
  const { server, clock, ana: laptop, phone, report, seen, stored, appear } = await startWatching();
  const device = { key: randomUUID(), name: 'Laptop' };
  clock.advance(1000);
  await laptop.act(shareFromDevice, { device });
  await expect.poll(seen).toBeUndefined();
  expect([await report(STATION), await stored()]).toEqual([false, []]);

  await appear(reportAs(laptop, device.key));
  await laptop.client.signOut();
  await expect.poll(seen).toBeUndefined();

  await appear(await shareWith(phone, []));
  await phone.act(checkIn, { place: CAFE, audience: 'friends' });
  const permit = await permitFor(phone, server.inbox, 'deleteAccount');
  valueOf(await phone.client.call(deleteAccountEndpoint, { permit }));
  await expect.poll(seen).toBeUndefined();
  expect(await dumpOf(server)).not.toMatch(/52\.378901|Corner Café/);
});

test('a viewer holds nothing while offline or with the tool off, and reports have a limit', async () => {
  const { server, clock, bo, report, seen } = await startWatching();
  bo.network.become('offline');
  await expect.poll(() => bo.session.live.value).toBeUndefined();
  await reconnect(bo);
  await expect.poll(seen).toBeDefined();

  await Promise.all(Array.from({ length: REPORTS_PER_MINUTE - 1 }, () => report(STATION)));
  await expect(report(STATION)).rejects.toThrow('too_many_requests');

  await server.pool.query(`update config set tools_off = '{nearby}'`);
  clock.advance(3 * HEARTBEAT_MS);
  await expect.poll(seen).toBeUndefined();
  expect(await report(STATION)).toBe(false);
});
