import type { Point } from '@friends/core/places/geo';
import { effect } from '@preact/signals-core';
import { use, useEffect, useState } from 'react';
import type { LocationPermission } from '../../device/location/services';
import { useDevice } from '../../session/contexts';
import { useIsAppInFront } from '../../session/useIsAppInFront';
import { InFrontContext, useLive, useSignal } from '../../session/useLive';
import { myFixIn } from './useSharing';

interface MyPosition {
  /** Undefined without permission, and until the device has found itself. */
  devicePoint: Point | undefined;
  /** Where distances run from: this device or, if it doesn't know where it is, the one that I share from. */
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
  const [found, setFound] = useState<Point>();
  const shared = useLive(myFixIn, []);

  useEffect(
    () =>
      effect(() =>
        isWatching && isUncovered.value
          ? location.watch(({ lat, lng }) => setFound({ lat, lng }))
          : undefined,
      ),
    [isUncovered, isWatching, location],
  );
  const devicePoint = permission === 'granted' ? found : undefined;
  return { devicePoint, point: devicePoint ?? shared, permission, ask: location.ask };
}
