import { hideLocation, startSharing } from '@friends/core/nearby/commands';
import { closeFriendsOf } from '@friends/core/nearby/views';
import Clock from 'lucide-react-native/icons/clock';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useDevice, useSession } from '../../session/contexts';
import { useRun } from '../../session/useRun';
import { MenuBody, useDialog } from '../../ui/dialogs';
import { Text } from '../../ui/Text';
import { wordViewers } from '../friends/AudiencePicker';
import { useCloseFriendsSheet } from './CloseFriendsSheet';
import { useSharingDevice } from './useSharing';
import { DURATIONS, wordReach } from './wording';

/** Each asks for how long, and then does it. */
export function useSharingSheets(): { share: () => void; hide: () => void } {
  const { view, personId } = useSession();
  const { location } = useDevice();
  const { withAnyDevice } = useSharingDevice();
  const chooseCloseFriends = useCloseFriendsSheet();
  const run = useRun();
  const show = useDialog();

  function askHowLong(title: string, body: string, onChoose: (hours: number | null) => void): void {
    const actions = DURATIONS.map(({ hours, label }) => ({
      label,
      icon: hours ? Clock : InfinityIcon,
      onPress: () => onChoose(hours),
    }));
    show({
      type: 'custom',
      title,
      render: (close) => (
        <>
          <Text color="muted">{body}</Text>
          <MenuBody actions={actions} close={close} />
        </>
      ),
    });
  }

  function share(): void {
    const closeFriends = closeFriendsOf(view, personId);
    if (closeFriends.length === 0) return chooseCloseFriends(share);
    askHowLong(
      'Share my location',
      `Only close friends can see it: ${wordViewers(closeFriends)}. ${wordReach(location)} The server keeps just your latest point, for a day at most.`,
      (hours) =>
        withAnyDevice(
          (device) => run(startSharing, { device, hours }) && !hours && location.background?.askForAlways(),
        ),
    );
  }

  return {
    share,
    hide: () =>
      askHowLong(
        'Go undercover',
        'Your location and any check-in are removed. Nobody is told: it looks the same as not sharing.',
        (hours) => run(hideLocation, { hours }),
      ),
  };
}
