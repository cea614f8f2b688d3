import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { ToggleChip } from '../../ui/ToggleChip';
import { TimeField } from '../notifications/TimeField';
import { twoHoursAfter, type UsualTime } from './usualTime';

const MOST_DAYS = 31;

export function UsualTimeField({
  value,
  onChange,
}: {
  value: UsualTime;
  onChange: (value: UsualTime) => void;
}): ReactNode {
  const { from, to, wholeDays } = value;
  const change = (changes: Partial<UsualTime>): void => onChange({ ...value, ...changes });
  return (
    <View style={styles.fields}>
      {wholeDays > 0 ? (
        <View style={styles.stepper}>
          <Text weight="semibold">Days in a row</Text>
          <Stepper
            of="days"
            value={wholeDays}
            min={1}
            max={MOST_DAYS}
            onChange={(days) => change({ wholeDays: days })}
          />
        </View>
      ) : (
        <>
          <TimeField label="From" value={from} onChange={(time) => change({ from: time })} />
          {to === null ? (
            <Chip label="End time" icon={Plus} onPress={() => change({ to: twoHoursAfter(from) })} />
          ) : (
            <View style={styles.end}>
              <TimeField label="Until" value={to} onChange={(time) => change({ to: time })} />
              <IconButton
                label="Remove end time"
                icon={X}
                variant="quiet"
                onPress={() => change({ to: null })}
              />
            </View>
          )}
        </>
      )}
      <ToggleChip
        label="All day"
        isOn={wholeDays > 0}
        onChange={(isOn) => change({ wholeDays: Number(isOn) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
  end: { flexDirection: 'row', alignItems: 'flex-end' },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
