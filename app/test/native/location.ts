// The native half of expo-location, with the shapes that its sources send.

import { moduleWith, runTask } from './notifications';

const UNASKED = { granted: false, canAskAgain: true };

/** `answer` is what the person says to the system's question. */
export const gps = { answer: UNASKED, permission: UNASKED, lat: 52, task: undefined };

const found = (age) => ({
  coords: { latitude: gps.lat, longitude: 4.89, accuracy: 30 },
  // iOS gives fractions of a millisecond.
  timestamp: Date.now() - age - 0.25,
});

export function moveInBackground(lat) {
  const earlier = found(60_000);
  gps.lat = lat;
  return runTask({ locations: [earlier, found(0)] }, gps.task);
}

export const ExpoLocation = moduleWith({
  getForegroundPermissionsAsync: async () => gps.permission,
  requestForegroundPermissionsAsync: async () => (gps.permission = gps.answer),
  getBackgroundPermissionsAsync: async () => UNASKED,
  requestBackgroundPermissionsAsync: async () => UNASKED,
  async watchPositionImplAsync(watchId) {
    const kept = { ...found(3_600_000), coords: { latitude: 1, longitude: 1, accuracy: 5 } };
    for (const location of [kept, found(0)]) ExpoLocation.emit('Expo.locationChanged', { watchId, location });
  },
  async removeWatchAsync() {},
  async startLocationUpdatesAsync(name) {
    if (!gps.permission.granted) throw new Error('Missing permission');
    gps.task = name;
  },
  hasStartedLocationUpdatesAsync: async (name) => gps.task === name,
  async stopLocationUpdatesAsync() {
    gps.task = undefined;
  },
});
