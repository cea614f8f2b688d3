import type { Fix } from '@friends/core/nearby/fixes';
import type { LocationObject } from 'expo-location';

export const fixOf = ({ coords }: LocationObject): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy ?? 0,
});
