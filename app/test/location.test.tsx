import { expect, jest, test } from '@jest/globals';
import { cleanup, render, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { App } from '../src/App';
import { createDevice } from '../src/device/createDevice';
import { gps, moveInBackground } from './native/location';
import { databasesAtRest } from './native/sqlite';
import { see, server, signUp, tap } from './phone';

/** Ends the app, and loads its code again as the entry point does. */
async function start(state: 'active' | 'background') {
  cleanup();
  await databasesAtRest();
  AppState.currentState = state;
  const device = createDevice();
  device.location.background.receive(device.ports);
  jest.mocked(Linking.getInitialURL).mockResolvedValue('friendgroup://nearby');
  if (state === 'active') render(<App device={device} />);
}

const latitudes = async () =>
  [...(await server.pool.query('select lat from locations')).rows].map(({ lat }) => lat);

async function share() {
  await tap('Share location');
  await tap('Until I switch it off');
}

test('shares once permitted, goes on without a screen, and stops when hidden from another device or signed out', async () => {
  const { makeGroup } = await host.import('@friends/dev/harness/circle');
  const { befriend } = await host.import('@friends/dev/harness/friends');
  const { setCloseFriend } = await host.import('@friends/core/friends/commands');
  const { hideLocation } = await host.import('@friends/core/nearby/commands');
  await start('active');
  await signUp('Ana');
  await see('Nobody sees you');
  const [laptop, bo] = [await server.signIn('Ana'), await server.signIn('Bo')];
  await befriend(laptop, bo, await makeGroup(laptop, [bo]));
  await laptop.act(setCloseFriend, { personId: bo.personId, isClose: true });
  await (
    await (await host.import('@friends/dev/harness/nearby')).shareWith(bo, [laptop])
  )({ lat: 9, lng: 9 });
  await see('Bo');

  gps.answer = { granted: false, canAskAgain: false };
  await share();
  await see('Location is off for this app');
  await see('Bo');
  await tap('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await bo.client.signOut();
  expect([gps.task, await latitudes()]).toEqual([undefined, []]);

  gps.answer = { granted: true, canAskAgain: true };
  await share();
  await see('1 close friend sees you');
  expect(await latitudes()).toEqual([52]);

  await start('background');
  await moveInBackground(53);
  expect(await latitudes()).toEqual([53]);

  await laptop.act(hideLocation, { hours: null });
  await start('background');
  await moveInBackground(54);
  expect([gps.task, await latitudes()]).toEqual([undefined, []]);

  await start('active');
  await tap('Stop hiding');
  await see('1 close friend sees you');
  expect([gps.task, await latitudes()]).toEqual(['location', [54]]);
  await tap('You', 'tab');
  await tap(/Settings/);
  await tap('Sign out');
  await tap('Sign out', 'button', -1);
  await waitFor(async () => expect([gps.task, await latitudes()]).toEqual([undefined, []]));
});
