import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSignal } from '../../../session/useLive';
import { scatter } from '../../../ui/scatter';
import { useReducedMotion } from '../../../ui/useReducedMotion';
import { useReading } from '../reading/Reading';

const DURATION_MS = 2600;
const LARGEST = 64;

/** Over the messages, without taking their taps. */
export function Bursts(): ReactNode {
  const burst = useSignal(useReading().burst);
  const isReduced = useReducedMotion();
  if (!burst || isReduced) return null;
  const { text, burst: count = 0 } = burst.message.data;
  return <Flight key={burst.turn} emoji={text} count={count} />;
}

function Flight({ emoji, count }: { emoji: string; count: number }): ReactNode {
  const reading = useReading();
  const { height } = useWindowDimensions();
  const [time] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const flight = Animated.timing(time, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    flight.start(({ finished }) => finished && reading.endBurst());
    return () => flight.stop();
  }, [reading, time]);

  return (
    <View aria-hidden style={styles.sky}>
      {Array.from({ length: count }, (_, index) => {
        const start = 0.4 * scatter(index, 2);
        const inputRange = [start, start + 0.4 + 0.2 * scatter(index, 3)];
        const moved = (by: number): Animated.AnimatedInterpolation<number> =>
          time.interpolate({ inputRange, outputRange: [0, by], extrapolate: 'clamp' });
        const own = {
          left: `${88 * scatter(index, 7)}%` as const,
          fontSize: LARGEST * (0.4 + 0.6 * scatter(index, 5)),
          transform: [
            { translateX: moved(120 * (scatter(index, 11) - 0.5)) },
            { translateY: moved(-height) },
          ],
        };
        return (
          <Animated.Text key={index} allowFontScaling={false} style={[styles.emoji, own]}>
            {emoji}
          </Animated.Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  emoji: { position: 'absolute', top: '100%' },
});
