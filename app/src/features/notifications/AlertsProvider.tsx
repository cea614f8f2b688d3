import { effect } from '@preact/signals-core';
import { createContext, type ReactNode, useEffect, useMemo } from 'react';
import { WAITING_TAG } from '../../device/push/shownAlert';
import { useGo } from '../../navigation/useGo';
import { useClient, useDevice, useProvided, useSession } from '../../session/contexts';
import { useSignal } from '../../session/useLive';
import { DeviceAlerts } from './DeviceAlerts';
import { useFollowZone } from './useFollowZone';

const DeviceAlertsContext = createContext<DeviceAlerts | null>(null);

export const useDeviceAlerts = (): DeviceAlerts => useProvided(DeviceAlertsContext);

/** Registers the device if it is permitted, follows taps on alerts, and clears them on signing out. */
export function AlertsProvider({ children }: { children: ReactNode }): ReactNode {
  const { push, onWake } = useDevice();
  const client = useClient();
  const session = useSession();
  const go = useGo();
  const alerts = useMemo(() => new DeviceAlerts(push, session, client.call), [client, push, session]);
  useFollowZone(useSignal(alerts.state) === 'on');

  useEffect(() => {
    const check = (): void => void alerts.check();
    const stops = [onWake(check), session.connection.subscribe(check)];
    return () => {
      for (const stop of stops) stop();
      if (client.session.peek() !== session) void push?.clear();
    };
  }, [alerts, client, onWake, push, session]);

  useEffect(
    () =>
      push?.listen({
        onOpen: go.toPath,
        onQueued: () => void session.refresh(),
        onRenewed: () => void alerts.renew(),
      }),
    [alerts, go, push, session],
  );

  useEffect(() => {
    let mayBeShown = true;
    return effect(() => {
      if (session.connection.value !== 'online') mayBeShown = true;
      else if (session.pendingCount.value === 0 && mayBeShown) {
        mayBeShown = false;
        void push?.clear(WAITING_TAG);
      }
    });
  }, [push, session]);

  return <DeviceAlertsContext value={alerts}>{children}</DeviceAlertsContext>;
}
