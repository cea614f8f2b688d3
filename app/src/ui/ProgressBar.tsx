import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from './theme';

interface ProgressBarProps {
  value: number;
  of: number;
  height?: number;
}

/** Decoration: say the same in words beside it. */
export function ProgressBar({ value, of, height = 6 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const share = Math.min(Math.max(value / of, 0), 1);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { height, width: `${100 * share}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  bar: { borderRadius: radius.pill, backgroundColor: colors.accent },
}));
