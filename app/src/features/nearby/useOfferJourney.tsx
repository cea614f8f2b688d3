import type { Plan } from '@friends/core/events/views';
import { shownTools } from '@friends/core/groups/views';
import { startJourney } from '@friends/core/nearby/commands';
import { journeyTo } from '@friends/core/nearby/journeyTo';
import { useDevice, useSession } from '../../session/contexts';
import { useRun } from '../../session/useRun';
import { Button } from '../../ui/Button';
import { useDialog } from '../../ui/dialogs';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { wordViewers } from '../friends/AudiencePicker';
import { useSharingDevice } from './useSharing';
import { wordReach } from './wording';

/** Returns a function that offers to share my way to an event, if anyone there could follow it. */
export function useOfferJourney(plan: Plan): () => void {
  const { view, personId, toolsOff } = useSession();
  const { ports, location } = useDevice();
  const { withAnyDevice } = useSharingDevice();
  const run = useRun();
  const show = useDialog();

  return () => {
    const offer = journeyTo(view, plan, personId, ports.clock.now());
    if (!offer || !plan.group || !shownTools(plan.group, toolsOff.value).includes('nearby')) return;
    const { title, destination, guests } = offer;
    const people = guests.map(({ id }) => id);
    const start = (): void =>
      withAnyDevice(
        (device) =>
          run(startJourney, { device, title, destination, people }) &&
          showToast('Sharing your way. You can stop it on Nearby.'),
      );
    const words = [
      `Only your close friends among the guests see it: ${wordViewers(guests)}.`,
      destination ? 'It stops when you arrive, or after two hours.' : 'It stops after two hours.',
      wordReach(location),
    ];
    show({
      type: 'custom',
      title: 'Share your location on the way?',
      render: (close) => (
        <>
          <Text color="muted">{words.join(' ')}</Text>
          <Button
            label="Share my way"
            onPress={() => {
              close();
              start();
            }}
          />
          <Button variant="secondary" label="Not now" onPress={close} />
        </>
      ),
    });
  };
}
