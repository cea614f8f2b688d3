import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { scatter } from './scatter';
import { useTheme } from './theme';
import type { Timeline } from './useTimeline';

const PIECES = 28;

/** Bursts from the box and comes to rest on both sides of the picture, clear of the words. */
export function Confetti({ at }: { at: Timeline }): ReactNode {
  const { colors, tint } = useTheme();
  const inks = [colors.accent, tint('violet').ink, colors.good, colors.surface, tint('pink').ink];
  const flying = (to: number): ReturnType<Timeline> => at([0.32, 0.5, 1], [0, to * 0.8, to]);
  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            {
              height: index % 3 ? 12 : 6,
              backgroundColor: inks[index % inks.length],
              opacity: at([0.3, 0.36], [0, 1]),
              transform: [
                { translateX: flying((index % 2 ? 1 : -1) * (56 + 110 * scatter(index, 2))) },
                { translateY: flying(-14 - 92 * scatter(index, 3)) },
                { rotate: at([0.32, 1], ['0deg', `${720 * scatter(index, 5)}deg`]) },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 124, left: '50%' },
  piece: { position: 'absolute', width: 6, borderRadius: 3 },
});
