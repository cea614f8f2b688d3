import { checkIn, checkOut, stopHiding } from '@friends/core/nearby/commands';
import type { Place } from '@friends/core/places/place';
import { useRun } from '../../session/useRun';
import { useDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { useSharing } from './useSharing';

export function useCheckIn(): { arrive: (place: Place, onDone?: () => void) => void; leave: () => void } {
  const { hiddenUntil, sharedUntil, checkIn: current } = useSharing();
  const run = useRun();
  const show = useDialog();
  return {
    arrive(place, onDone) {
      const finish = (): unknown => run(checkIn, { place, audience: 'closeFriends' }) && onDone?.();
      if (!hiddenUntil) return void finish();
      show({
        type: 'confirm',
        title: 'Stop hiding?',
        body: `Close friends will see your check-in${sharedUntil ? ', and your location again' : ''}.`,
        action: { label: 'Stop hiding and check in', onPress: () => run(stopHiding, {}) && finish() },
      });
    },
    leave() {
      if (current && run(checkOut, {}))
        showToast(`You left ${current.place.name}`, () => run(checkIn, current));
    },
  };
}
