import { MINUTE } from '@friends/core/time/durations';
import { signal } from '@preact/signals-core';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { receive, setRunning } from './backgroundTask';
import { fixOf } from './phoneFix';
import type { LocationPermission, LocationServices } from './services';
import { sharedWatch } from './sharedWatch';

const WATCHING: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 25,
  // Android's dialog takes the app out of the front, so declining it would bring it up again.
  mayShowUserSettingsDialog: false,
};
/** A watch can start with a point that the system kept from somewhere else. */
const STALE_MS = 2 * MINUTE;

export function createLocation(): LocationServices {
  const permission = signal<LocationPermission>();
  const isAllowedAlways = signal(false);
  const note = ({ granted, canAskAgain }: Location.PermissionResponse): LocationPermission =>
    (permission.value = granted ? 'granted' : canAskAgain ? 'unasked' : 'blocked');

  return {
    permission,
    async check() {
      isAllowedAlways.value = (await Location.getBackgroundPermissionsAsync()).granted;
      note(await Location.getForegroundPermissionsAsync());
    },
    ask: async () => note(await Location.requestForegroundPermissionsAsync()),
    watch: sharedWatch((listener) => {
      // It rejects while the phone's location is switched off.
      const watching = Location.watchPositionAsync(WATCHING, (found) => {
        if (Date.now() - found.timestamp < STALE_MS) listener(fixOf(found));
      }).catch(() => undefined);
      return () => void watching.then((subscription) => subscription?.remove());
    }),
    openSettings: () => void Linking.openSettings(),
    background: {
      receive,
      setRunning,
      isAllowedAlways,
      async askForAlways() {
        isAllowedAlways.value = (await Location.requestBackgroundPermissionsAsync()).granted;
      },
    },
  };
}
