import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Color, useTheme } from '../../ui/theme';

const HEIGHT = 26;

interface WaveformProps {
  levels: readonly number[];
  ink: Color;
  /** The share that has been played, from 0 to 1. */
  played: number;
}

export function Waveform({ levels, ink, played }: WaveformProps): ReactNode {
  const backgroundColor = useTheme().colors[ink];
  return (
    <View aria-hidden style={styles.bars}>
      {levels.map((level, bar) => (
        <View
          key={bar}
          style={[
            styles.bar,
            { backgroundColor, height: (level / 99) * HEIGHT },
            bar >= played * levels.length && styles.ahead,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
    pointerEvents: 'none',
  },
  bar: { flex: 1, maxWidth: 3, minHeight: 3, borderRadius: 2 },
  ahead: { opacity: 0.5 },
});
