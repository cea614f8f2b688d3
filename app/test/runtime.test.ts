import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { toInstant, toLocalTime } from '@friends/core/time/localTime';
import { expect, jest, test } from '@jest/globals';
import { requireNativeModule } from 'expo';
import { AppState } from 'react-native';
import { readLocale } from '../src/device/locale';
import { onWake } from '../src/device/wake';

test.each([
  ['Europe/Amsterdam', '2027-03-28T01:59', '2027-03-28T00:59Z'],
  ['Europe/Amsterdam', '2027-03-28T03:00', '2027-03-28T01:00Z'],
  ['Europe/Amsterdam', '2045-07-01T19:00', '2045-07-01T17:00Z'],
  ['America/New_York', '2027-01-08T00:15', '2027-01-08T05:15Z'],
  ['Asia/Kolkata', '2027-01-08T12:30', '2027-01-08T07:00Z'],
  ['Asia/Calcutta', '2027-01-08T19:00', '2027-01-08T13:30Z'],
  ['Europe/Kyiv', '2027-01-08T19:00', '2027-01-08T17:00Z'],
  ['Australia/Lord_Howe', '2027-07-08T19:00', '2027-07-08T08:30Z'],
  ['GMT', '2027-07-08T19:00', '2027-07-08T19:00Z'],
])('a phone reads %s %s as %s', (zone, localTime, utc) => {
  expect(toInstant(localTime, zone)).toBe(Date.parse(utc));
  expect(toLocalTime(Date.parse(utc), zone)).toBe(localTime);
});

test('a time is shown in the phone’s own zone and on its kind of clock', () => {
  const format = new Intl.DateTimeFormat(readLocale().languageTag, { hour: 'numeric', minute: '2-digit' });
  expect(format.format(Date.parse('2027-01-08T18:00Z'))).toBe('19:00');
});

test('a phone can sort a copy of a list', () => {
  expect([2, 10, 1].toSorted((a, b) => a - b)).toEqual([1, 2, 10]);
});

test('the app wakes when it comes to the front or the network comes or goes, and not when it leaves the front', () => {
  const wake = jest.fn();
  onWake(wake);
  const [, changeState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  const changeNetwork = (isConnected) =>
    requireNativeModule('ExpoNetwork').emit('onNetworkStateChanged', { isConnected });

  changeState('background');
  expect(wake).not.toHaveBeenCalled();
  changeState('active');
  changeNetwork(false);
  changeNetwork(true);
  expect(wake).toHaveBeenCalledTimes(3);
});

test('a spreadsheet’s UTF-16 is read, though Expo’s TextDecoder knows only UTF-8', () => {
  expect(legacyHookDecode(Uint8Array.of(0xff, 0xfe, 0xac, 0x20, 0x35, 0))).toBe('€5');
});
