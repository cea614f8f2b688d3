import { type Fix, reportFixEndpoint, reportOf } from '@friends/core/nearby/fixes';
import { periodOf, Sharing } from '@friends/core/nearby/rows';
import { mainSpace } from '@friends/core/sync/space';
import { MINUTE, SECOND } from '@friends/core/time/durations';
import { useEffect } from 'react';
import { Pacer } from '../../device/location/Pacer';
import { DUTY, type Duty } from '../../device/location/services';
import { useClient, useDevice, useSession } from '../../session/contexts';
import { useIsAppInFront } from '../../session/useIsAppInFront';
import { useIsOffline } from '../../session/useIsOffline';
import { useLive, useSignal } from '../../session/useLive';
import { useHasNearby, useSharing } from './useSharing';

const GAP_MS = 5 * SECOND;

/** Sends this device's points while it is the one that shares. */
export function LocationReporter(): null {
  const { location } = useDevice();
  const sharing = useSharing();
  const period = useHasNearby() && sharing.isFromHere && periodOf(sharing);
  const duty = period && sharing.device ? { ...period, deviceKey: sharing.device.key } : undefined;
  const isInFront = useIsAppInFront();
  const isAble = useSignal(location.permission) === 'granted' && isInFront;

  useEffect(() => {
    if (isInFront) void location.check();
  }, [isInFront, location]);
  useReportingInFront(isAble && !sharing.hiddenUntil ? duty?.deviceKey : undefined);
  useBackgroundDuty(duty, isAble);
  return null;
}

function useReportingInFront(deviceKey: string | undefined): void {
  const { location, ports } = useDevice();
  const { call } = useClient();
  const isOffline = useIsOffline();
  // A change can remove my point from the server, so each confirmed one starts the reports afresh.
  const version = useLive(({ view, personId }) => {
    const row = view.get(Sharing, mainSpace(personId), personId);
    return row?.pending ? undefined : row?.seq;
  }, []);

  useEffect(() => {
    if (!deviceKey || !version || isOffline) return undefined;
    const { clock } = ports;
    const pacer = new Pacer(
      clock,
      GAP_MS,
      async (fix) => (await call(reportFixEndpoint, reportOf(deviceKey, fix, clock.now()))).ok,
    );
    let cancelRepeat: (() => void) | undefined;
    // A watch is silent for as long as the device stays where it is.
    function offer(fix: Fix): void {
      cancelRepeat?.();
      cancelRepeat = clock.after(MINUTE, () => offer(fix));
      void pacer.offer({ ...fix, at: clock.now() });
    }
    const stopWatching = location.watch(offer);
    return () => {
      stopWatching();
      cancelRepeat?.();
      pacer.stop();
    };
  }, [call, deviceKey, isOffline, location, ports, version]);
}

function useBackgroundDuty(duty: Duty | undefined, canStart: boolean): void {
  const { background } = useDevice().location;
  const client = useClient();
  const session = useSession();
  const stored = duty && JSON.stringify(duty);

  useEffect(() => {
    if (!background) return;
    if (stored !== session.local.get(DUTY)) void session.local.set(DUTY, stored);
    if (!stored || canStart) void background.setRunning(Boolean(stored));
  }, [background, canStart, session, stored]);

  useEffect(
    () => () => {
      if (client.session.peek() !== session) void background?.setRunning(false);
    },
    [background, client, session],
  );
}
