import type { Point } from '@friends/core/places/geo';
import { effect } from '@preact/signals-core';
import { use, useEffect, useState } from 'react';
import type { LocationPermission } from '../../device/location/services';
import { useDevice } from '../../session/contexts';
import { useIsAppInFront } from '../../session/useIsAppInFront';
import { InFrontContext, useSignal } from '../../session/useLive';

export interface MyPosition {
  /** Undefined without permission, and until the device has found itself. */
  point: Point | undefined;
  /** Undefined until the system has said. */
  permission: LocationPermission | undefined;
  /** Shows the system's question. Call it from a tap. */
  ask: () => Promise<LocationPermission>;
}

/** Where this device is, while the screen is on show. It never asks by itself, and tells nobody. */
export function useMyPosition(): MyPosition {
  const { location } = useDevice();
  const permission = useSignal(location.permission);
  const isUncovered = use(InFrontContext);
  const isWatching = useIsAppInFront() && permission === 'granted';
  const [point, setPoint] = useState<Point>();

  useEffect(
    () =>
      effect(() =>
        isWatching && isUncovered.value
          ? location.watch(({ lat, lng }) => setPoint({ lat, lng }))
          : undefined,
      ),
    [isUncovered, isWatching, location],
  );
  return { point: permission === 'granted' ? point : undefined, permission, ask: location.ask };
}
