import { editAlertSettings } from '@friends/core/notifications/commands';
import type { AlertSettings } from '@friends/core/notifications/rows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../session/contexts';
import { useRun } from '../../session/useRun';
import { SwitchRow } from '../../ui/SwitchRow';
import { space } from '../../ui/theme';
import { TimeField } from './TimeField';

export function QuietHours({ settings }: { settings: AlertSettings }): ReactNode {
  const run = useRun();
  const { locale } = useDevice();
  const { hasQuietHours, quietFrom, quietUntil } = settings;
  return (
    <>
      <SwitchRow
        title="Quiet hours"
        detail={quietFrom === quietUntil ? 'No notifications all day' : 'No notifications at set times'}
        isOn={hasQuietHours}
        onChange={(isOn) => run(editAlertSettings, { hasQuietHours: isOn, zone: locale.zone() })}
      />
      {hasQuietHours && (
        <View style={styles.times}>
          <TimeField
            label="From"
            value={quietFrom}
            onChange={(time) => run(editAlertSettings, { quietFrom: time })}
          />
          <TimeField
            label="Until"
            value={quietUntil}
            onChange={(time) => run(editAlertSettings, { quietUntil: time })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, padding: space.md, paddingTop: 0 },
});
