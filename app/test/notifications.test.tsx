import { messagesOf } from '@friends/core/chat/views';
import { alertSettingsOf } from '@friends/core/notifications/rows';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, NativeModules, Platform } from 'react-native';
import { App } from '../src/App';
import { createDevice } from '../src/device/createDevice';
import {
  changeToken,
  forgetListeners,
  receivePush,
  resetSystem,
  respond,
  system,
} from './native/notifications';
import { databasesAtRest } from './native/sqlite';
import { see, server, signUp, tap } from './phone';

Constants.expoConfig.extra.eas = { projectId: 'a project' };

let isOffline = false;
const { fetch } = host;
host.fetch = async (url, request) => {
  if (isOffline) throw new Error('No signal');
  if (url.startsWith(server.origin)) return fetch(url, request);
  // Expo's service, which trades the system's token for its own.
  const data = { expoPushToken: `ExponentPushToken[${system.deviceToken}]` };
  return { status: 200, headers: [], text: async () => JSON.stringify({ data }) };
};

beforeEach(resetSystem);

/** Ends the app, and loads its code again as the entry point does, without a screen. */
async function startCode() {
  cleanup();
  forgetListeners();
  await databasesAtRest();
  const device = createDevice();
  device.push.receive(device.ports);
  return device;
}

function showApp(device, link = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  render(<App device={device} />);
}

const targets = async () =>
  (await server.pool.query('select target from push_targets')).rows.map(({ target }) => ({ ...target }));
const expectToken = (name) =>
  waitFor(async () =>
    expect(await targets()).toEqual([
      { service: 'expo', platform: Platform.OS, token: `ExponentPushToken[${name}]` },
    ]),
  );
const shown = () => [...system.tray.values()].map(({ request }) => request.content);

async function turnOn() {
  showApp(await startCode(), 'friendgroup://settings/notifications');
  await signUp('Ana');
  await see('Notify on this device');
  expect(system.timesAsked).toBe(0);
  await tap('Notify on this device', 'switch');
  await expectToken('first');
  return server.signIn('Ana');
}

test('replies from an alert once, with the app closed and without a signal, and opens its chat at a tap', async () => {
  const { makeGroup, say } = await host.import('@friends/dev/harness/circle');
  const bo = await server.signIn('Bo');
  const groupId = await makeGroup(bo, [await turnOn()]);
  const textsAtBo = () =>
    messagesOf(bo.view, { groupId, chatId: groupId }).flatMap(({ data }) => data.text || []);
  async function boSays(text) {
    await say(bo, groupId, text);
    await waitFor(() => expect(server.alerts.sent.at(-1)?.alert.body).toBe(`Bo: ${text}`));
    const { alert } = server.alerts.sent.at(-1);
    await Promise.all([receivePush(alert), receivePush(alert)]);
    return [...system.tray.values()].at(-1);
  }

  await startCode();
  const question = await boSays('Coming?');
  expect(shown()).toMatchObject([{ title: 'Flat', body: 'Bo: Coming?', categoryIdentifier: 'reply' }]);
  expect(system.categories.get('reply')).toMatchObject([
    { identifier: 'reply', textInput: {}, options: { opensAppToForeground: Platform.OS === 'ios' } },
  ]);
  await Promise.all([respond(question, 'Yes'), respond(question, 'Yes')]);
  await waitFor(() =>
    expect([textsAtBo(), shown(), system.lastResponse]).toEqual([['Coming?', 'Yes'], [], null]),
  );

  isOffline = true;
  await respond(question, 'In a tunnel');
  await waitFor(() =>
    expect(shown()).toMatchObject([{ title: expect.stringContaining('Not sent yet'), body: 'In a tunnel' }]),
  );
  isOffline = false;

  const later = await boSays('Good');
  forgetListeners();
  await respond(later);
  showApp(await startCode());
  await screen.findAllByLabelText('Message');
  await waitFor(() => expect(textsAtBo()).toEqual(['Coming?', 'Yes', 'Good', 'In a tunnel']));
  await waitFor(() => expect(shown().map(({ body }) => body)).not.toContain('In a tunnel'));
});

test('follows a new token and a permission that was taken back, and picks quiet hours', async () => {
  const laptop = await turnOn();
  changeToken('second');
  await expectToken('second');

  await tap(/Quiet hours/, 'switch');
  const picked = { timestamp: Date.parse('2000-01-01T23:30Z'), utcOffset: 0 };
  NativeModules.RNCTimePicker.open.mockResolvedValueOnce({ action: 'timeSetAction', ...picked });
  if (Platform.OS === 'ios')
    fireEvent(await screen.findByLabelText('From'), 'change', { nativeEvent: picked });
  else await tap(/From/);
  await waitFor(() =>
    expect(alertSettingsOf(laptop.view, laptop.personId)).toMatchObject({
      hasQuietHours: true,
      quietFrom: '23:30',
      zone: 'Europe/Amsterdam',
    }),
  );

  system.permission = { granted: false, canAskAgain: false };
  showApp(await startCode(), 'friendgroup://settings/notifications');
  await tap(/Blocked on this device/);
  expect(Linking.openSettings).toHaveBeenCalled();
  await waitFor(async () => expect(await targets()).toHaveLength(0));
});
