import { signal } from '@preact/signals-core';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { InFrontContext } from '../session/useLive';

function RestWhileCovered({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [{ isInFront, set }] = useState(() => {
    const state = signal(isFocused);
    return { isInFront: state, set: (value: boolean) => void (state.value = value) };
  });
  useLayoutEffect(() => set(isFocused), [isFocused, set]);
  return <InFrontContext value={isInFront}>{children}</InFrontContext>;
}

/** A navigator's `screenLayout`. */
export const restWhileCovered = ({ children }: { children: ReactNode }): ReactElement => (
  <RestWhileCovered>{children}</RestWhileCovered>
);
