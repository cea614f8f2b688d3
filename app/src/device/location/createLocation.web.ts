import { signal } from '@preact/signals-core';
import type { LocationPermission, LocationServices } from './services';
import { sharedWatch } from './sharedWatch';

export function createLocation(): LocationServices {
  const permission = signal<LocationPermission>();
  // Safari and Firefox still say "prompt" after an answer that holds for this visit only.
  let answer: LocationPermission = 'unasked';
  let followed: PermissionStatus | undefined;

  async function check(): Promise<void> {
    const status = await navigator.permissions.query({ name: 'geolocation' });
    if (!followed) (followed = status).addEventListener('change', () => void check());
    permission.value = ({ granted: 'granted', denied: 'blocked', prompt: answer } as const)[status.state];
  }

  return {
    permission,
    check,
    async ask() {
      answer = await new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
          () => resolve('granted'),
          (error) => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
          // The time runs from the person's answer, which is all that is wanted here.
          { maximumAge: Infinity, timeout: 1 },
        );
      });
      return (permission.value = answer);
    },
    watch: sharedWatch((listener) => {
      const watching = navigator.geolocation.watchPosition(({ coords }) =>
        listener({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy }),
      );
      return () => navigator.geolocation.clearWatch(watching);
    }),
  };
}
