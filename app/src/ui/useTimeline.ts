import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const DURATION_MS = 1400;

/** A style's value, from those that it has at some moments. The start is 0 and the end 1. */
export type Timeline = (
  moments: number[],
  values: number[] | string[],
) => Animated.AnimatedInterpolation<number>;

/** Plays once `isOpen`, and is back at its start otherwise. */
export function useTimeline(isOpen: boolean): { at: Timeline; isPlaying: boolean } {
  const duration = useReducedMotion() ? 0 : DURATION_MS;
  const [time] = useState(() => new Animated.Value(0));
  const [hasEnded, setHasEnded] = useState(false);

  useEffect(() => {
    if (!isOpen) return undefined;
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(time, { toValue: 1, duration, easing: Easing.linear, useNativeDriver }).start(
      ({ finished }) => setHasEnded(finished),
    );
    return () => {
      time.setValue(0);
      setHasEnded(false);
    };
  }, [duration, isOpen, time]);

  return {
    at: (inputRange, outputRange) => time.interpolate({ inputRange, outputRange, extrapolate: 'clamp' }),
    isPlaying: isOpen && !hasEnded,
  };
}
