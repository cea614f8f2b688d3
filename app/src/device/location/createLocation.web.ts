import type { LocationPermission, LocationServices } from './services';

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  prompt: 'unasked',
  denied: 'blocked',
};

export function createLocation(): LocationServices {
  // Safari and Firefox still answer "prompt" after an answer that holds for this visit only.
  let answer: LocationPermission = 'unasked';

  return {
    async permission() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      return state === 'prompt' ? answer : PERMISSIONS[state];
    },
    async ask() {
      answer = await new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
          () => resolve('granted'),
          (error) => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
          // The time runs from the person's answer, which is all that is wanted here.
          { maximumAge: Infinity, timeout: 1 },
        );
      });
      return answer;
    },
    watch(listener) {
      const watching = navigator.geolocation.watchPosition(({ coords, timestamp }) =>
        listener({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, at: timestamp }),
      );
      return () => navigator.geolocation.clearWatch(watching);
    },
  };
}
