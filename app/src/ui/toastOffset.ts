import { signal } from '@preact/signals-core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSignal } from '../session/useLive';
import { space } from './theme';

export const ABOVE_TAB_BAR = 80;

const bar = signal({ height: 0 });

/** How far from the bottom toasts show. */
export const useToastOffset = (): number => Math.max(ABOVE_TAB_BAR, useSignal(bar).height + space.md);

/** Keeps toasts above a bar at the bottom of a screen, with `below` under it. Returns the bar's `onLayout`. */
export function useToastsAbove(below = 0): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      const own = { height };
      bar.value = own;
      return () => {
        // The next screen may have had its turn already.
        if (bar.value === own) bar.value = { height: 0 };
      };
    }, [height]),
  );
  return ({ nativeEvent }) => setHeight(below + nativeEvent.layout.height);
}
