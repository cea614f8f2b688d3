import { WEEKDAYS } from '@friends/core/time/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, size, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Monday is 1. */
export function Weekdays({
  value,
  onChange,
}: {
  value: number[];
  onChange: (days: number[]) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Days of the week" style={styles.days}>
      {WEEKDAYS.map((name, index) => {
        const day = index + 1;
        const isOn = value.includes(day);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isOn}
            onPress={() => onChange(isOn ? value.filter((other) => other !== day) : [...value, day])}
            style={[styles.day, isOn && styles.on]}
          >
            <Text variant="detail" weight="semibold" color={isOn ? 'onAccent' : 'text'}>
              {name.slice(0, 2)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  day: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  on: { backgroundColor: colors.accent },
}));
