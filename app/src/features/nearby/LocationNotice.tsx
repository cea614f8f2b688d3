import { shareFromDevice } from '@friends/core/nearby/commands';
import { isLocating } from '@friends/core/nearby/rows';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useDevice } from '../../session/contexts';
import { useLive, useSignal } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import type { Action } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { myFixIn, sightingsIn, useSharing, useSharingDevice } from './useSharing';

/** What keeps this device from knowing or sending my location, and the way past it. */
export function LocationNotice(): ReactNode {
  const { location } = useDevice();
  const permission = useSignal(location.permission);
  const sharing = useSharing();
  const isSilent = useLive((session) => sightingsIn(session) !== undefined && !myFixIn(session), []);
  const { withThisDevice } = useSharingDevice();
  const run = useRun();
  const show = useDialog();

  // No page can open a browser's settings.
  const explainSettings = (): void =>
    show({
      type: 'custom',
      title: 'Allow location',
      render: () => (
        <Text color="muted">
          Open this site’s settings, beside your browser’s address bar, and allow Location. Browsers offer
          that only at an https:// address.
        </Text>
      ),
    });

  if (permission === 'blocked')
    return (
      <Notice
        title="Location is off for this app"
        detail="You still see friends. Allow it to share your own."
        action={{ label: 'Settings', onPress: location.openSettings ?? explainSettings }}
      />
    );
  if (!isLocating(sharing)) return null;
  if (sharing.isFromHere)
    return (
      permission === 'unasked' && (
        <Notice
          title="Sharing has paused"
          detail="This device needs your permission again."
          action={{ label: 'Allow', onPress: () => void location.ask() }}
        />
      )
    );
  return (
    isSilent && (
      <Notice
        title={`No location from ${sharing.device?.name}`}
        detail="Open the app there, or share from here."
        action={{
          label: 'Use this device',
          onPress: () => withThisDevice((device) => run(shareFromDevice, { device })),
        }}
      />
    )
  );
}

function Notice({ action, ...words }: { title: string; detail: string; action: Action }): ReactNode {
  return (
    <Card>
      <Row {...words} leading={<Icon glyph={MapPinOff} />} controls={<Chip {...action} />} />
    </Card>
  );
}
