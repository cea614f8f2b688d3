import type { Point } from '@friends/core/places/geo';
import { useEffect, useState } from 'react';
import type { LocationPermission } from '../../device/location/services';
import { useDevice } from '../../session/contexts';

export interface MyPosition {
  /** Undefined without permission, and until the device has found itself. */
  point: Point | undefined;
  /** Undefined until the system has said. */
  permission: LocationPermission | undefined;
  /** Shows the system's question. Call it from a tap. */
  ask: () => Promise<LocationPermission>;
}

/** Where this device is. It never asks by itself, and tells nobody. */
export function useMyPosition(): MyPosition {
  const { location, onWake } = useDevice();
  const [permission, setPermission] = useState<LocationPermission>();
  const [point, setPoint] = useState<Point>();

  useEffect(() => {
    const check = (): void => void location.permission().then(setPermission);
    check();
    return onWake(check);
  }, [location, onWake]);
  useEffect(
    () => (permission === 'granted' ? location.watch(({ lat, lng }) => setPoint({ lat, lng })) : undefined),
    [location, permission],
  );

  async function ask(): Promise<LocationPermission> {
    const answer = await location.ask();
    setPermission(answer);
    return answer;
  }
  return { point, permission, ask };
}
