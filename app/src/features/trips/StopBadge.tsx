import type { StopRow } from '@friends/core/trips/rows';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDates } from '../../session/useDates';
import { Text } from '../../ui/Text';
import { radius, themedStyles } from '../../ui/theme';

export interface NumberedStop {
  stop: StopRow;
  /** From 1. */
  number: number;
}

/** The same on the map and in the list. One that is still to come is hollow. */
export function StopBadge({ stop, number }: NumberedStop): ReactNode {
  const styles = useStyles();
  const isPlanned = stop.data.date > useDates().today;
  return (
    <View aria-hidden style={[styles.badge, isPlanned && styles.planned]}>
      <Text
        variant="tab"
        weight="bold"
        color={isPlanned ? 'accentText' : 'onAccent'}
        allowFontScaling={false}
      >
        {number}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  planned: { backgroundColor: colors.surface },
}));
