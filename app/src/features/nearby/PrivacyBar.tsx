import { stopHiding } from '@friends/core/nearby/commands';
import { isLocating } from '@friends/core/nearby/rows';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useRun } from '../../session/useRun';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { space } from '../../ui/theme';
import { useExposure } from './useExposure';
import { useSharing } from './useSharing';
import { useSharingSheets } from './useSharingSheets';
import { WhoSeesMe } from './WhoSeesMe';

/** Who sees me at a glance, and the way to hide. */
export function PrivacyBar(): ReactNode {
  const { icon, headline } = useExposure();
  const sharing = useSharing();
  const { hide } = useSharingSheets();
  const go = useGo();
  const run = useRun();
  const show = useDialog();

  function showViewers(): void {
    show({
      type: 'custom',
      title: 'Who sees me now',
      render: (close) => (
        <>
          <WhoSeesMe />
          <Button
            variant="secondary"
            label="Location settings"
            onPress={() => {
              close();
              go.to('LocationSettings');
            }}
          />
        </>
      ),
    });
  }

  return (
    <View aria-live="polite" style={styles.bar}>
      <Chip label={headline} icon={icon} onPress={showViewers} />
      {sharing.hiddenUntil ? (
        <Chip label="Stop hiding" icon={Eye} onPress={() => run(stopHiding, {})} />
      ) : (
        (isLocating(sharing) || sharing.checkIn) && <Chip label="Hide" icon={EyeOff} onPress={hide} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    pointerEvents: 'box-none',
  },
});
