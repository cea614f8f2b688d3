import type { Session } from '@friends/client/types';
import type { TimedFix } from '@friends/core/nearby/fixes';
import { type SharingDevice, sharingOf, type SharingState } from '@friends/core/nearby/rows';
import type { Sighting } from '@friends/core/nearby/sightings';
import { useDevice, useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { showToast } from '../../ui/toast';

const DEVICE_KEY = 'locationDeviceKey';

export const sightingsIn = ({ live }: Session): ReadonlyMap<string, Sighting> | undefined => live.value;

/** My latest point as the server has it, from whichever device. */
export const myFixIn = (session: Session): TimedFix | undefined =>
  sightingsIn(session)?.get(session.personId)?.fix;

export const useHasNearby = (): boolean => useLive(({ toolsOff }) => !toolsOff.value.includes('nearby'), []);

export function useSharing(): SharingState & { isFromHere: boolean } {
  const { now } = useDates();
  return useLive(
    ({ view, personId, local }) => {
      const state = sharingOf(view, personId, now);
      return { ...state, isFromHere: state.device !== null && state.device.key === local.get(DEVICE_KEY) };
    },
    [now],
  );
}

type WithDevice = (share: (device: SharingDevice) => unknown) => void;

/** Each calls `share` with the device to share from, once that may read its location. */
export function useSharingDevice(): { withThisDevice: WithDevice; withAnyDevice: WithDevice } {
  const session = useSession();
  const { location, ports } = useDevice();

  const withThisDevice: WithDevice = (share) =>
    void location.ask().then((permission) => {
      if (permission !== 'granted') return showToast('Allow location for this app first.');
      const key = session.local.get(DEVICE_KEY) ?? ports.newId();
      void session.local.set(DEVICE_KEY, key);
      return share({ key, name: ports.deviceName });
    });

  return {
    withThisDevice,
    withAnyDevice(share) {
      const { device } = sharingOf(session.view, session.personId, ports.clock.now());
      if (device && myFixIn(session)) share(device);
      else withThisDevice(share);
    },
  };
}
