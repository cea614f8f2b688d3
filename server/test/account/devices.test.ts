import { accountEndpoint, signOutOthersEndpoint } from '@friends/core/account/endpoints';
import { HOUR, MINUTE } from '@friends/core/time/durations';
import { say, write } from '@friends/dev/harness/circle';
import { textsIn } from '@friends/dev/harness/contents';
import { valueOf } from '@friends/dev/harness/Device';
import { until } from '@friends/dev/harness/until';
import { expect, test } from 'vitest';
import { post } from '../http/post';
import { diskOf, startWorld } from '../sync/world';

const FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';

const devicesOf = async (device) => valueOf(await device.client.call(accountEndpoint, {})).devices;

test('a person sees their devices, and signs out one or all the others', async () => {
  const { server, clock, signIn, ana, bo, groupId } = await startWorld();
  await say(ana, groupId, 'stored');
  const tablet = await signIn('Ana');
  const own = { channel: 'email', address: 'ana@example.com' };
  await post(server.origin, '/api/sign-in/request-code', own);
  const attempt = { ...own, code: server.inbox.codes[0].code, deviceName: 'Web browser', keepIn: 'cookie' };
  await post(server.origin, '/api/sign-in/verify-code', attempt, { 'user-agent': FIREFOX });
  clock.advance(HOUR);
  await tablet.session.refresh();
  await until(async () => (await devicesOf(ana))[1].lastSeenAt === clock.now());

  const listed = await devicesOf(ana);
  expect(listed).toMatchObject([
    { name: 'Node', isThisOne: true },
    { name: 'Node', isThisOne: false, lastSeenAt: clock.now() },
    { name: 'Firefox on Windows', isThisOne: false, lastSeenAt: clock.now() - HOUR },
  ]);
  await bo.client.call(signOutOthersEndpoint, { deviceId: listed[1].id });
  await ana.client.call(signOutOthersEndpoint, { deviceId: listed[2].id });
  expect(await devicesOf(ana)).toEqual(listed.slice(0, 2));

  await ana.client.call(signOutOthersEndpoint, {});
  await until(() => tablet.client.ending.value === 'revoked');
  expect(tablet.client.session.value).toBeNull();
  expect(await diskOf(tablet)).toBe('');
  expect(await devicesOf(ana)).toEqual(listed.slice(0, 1));
  expect(await devicesOf(bo)).toHaveLength(1);
});

test('signing out offline wipes at once, and the server hears after a wait, a restart or the next sign-in', async () => {
  const { clock, signIn, ana, groupId } = await startWorld();
  await say(ana, groupId, 'stored');
  for (const comeBack of [
    () => clock.advance(MINUTE),
    (phone) => phone.restart(),
    (phone) => signIn('Bo', phone.ports),
  ]) {
    const phone = await signIn('Ana');
    phone.network.become('offline');
    write(phone, groupId, 'unsent');
    await phone.session.local.set('draft', 'half a thought');
    await phone.client.signOut();
    expect(await diskOf(phone)).not.toMatch(/stored|unsent|thought|Ana/);
    await phone.restart();
    expect(phone.client.session.value).toBeNull();
    expect(await devicesOf(ana)).toHaveLength(2);

    phone.network.become('online');
    await comeBack(phone);
    await until(async () => (await devicesOf(ana)).length === 1);
  }
  await ana.session.refresh();
  expect(textsIn(ana, groupId)).toEqual(['stored']);
});
