import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';
import { useDevice } from '../session/contexts';

/** Keeps the display on while this screen is on top, if the device allows it. */
export function useStayAwake(isWanted = true): void {
  const device = useDevice();
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      if (!isWanted) return undefined;
      let steps = Promise.resolve();
      function next(step: (tag: string) => Promise<void>): void {
        steps = steps.then(() => step(tag)).catch(() => undefined);
      }
      next(activateKeepAwakeAsync);
      // A browser lets go whenever its tab is hidden.
      const stopListening = device.onWake(() => [deactivateKeepAwake, activateKeepAwakeAsync].forEach(next));
      return () => {
        stopListening();
        next(deactivateKeepAwake);
      };
    }, [device, isWanted, tag]),
  );
}
