import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { Fix, LocationPermission, LocationServices } from './services';

const WATCHING = { accuracy: Location.Accuracy.Balanced, distanceInterval: 25 };

export const createLocation = (): LocationServices => ({
  permission: async () => permissionOf(await Location.getForegroundPermissionsAsync()),
  ask: async () => permissionOf(await Location.requestForegroundPermissionsAsync()),
  watch(listener) {
    // It rejects while the phone's location is switched off.
    const watching = Location.watchPositionAsync(WATCHING, (found) => listener(fixOf(found))).catch(
      () => undefined,
    );
    return () => void watching.then((subscription) => subscription?.remove());
  },
  openSettings: () => void Linking.openSettings(),
});

function fixOf({ coords, timestamp }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy ?? 0, at: timestamp };
}

function permissionOf({ granted, canAskAgain }: Location.PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'blocked';
}
