import type { Session } from '@friends/client/types';
import { computed, type ReadonlySignal } from '@preact/signals-core';
import { createContext, type DependencyList, use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { useSession } from './contexts';

/** Screens under the top one stay mounted. They catch up when shown again, so that they slow no tap. */
export const InFrontContext = createContext<ReadonlySignal<boolean>>(computed(() => true));

export function useSignal<Value>(signal: ReadonlySignal<Value>): Value {
  const isInFront = use(InFrontContext);
  const subscribe = useCallback(
    (onChange: () => void) =>
      computed(() => (isInFront.value ? [signal.value] : null)).subscribe((shown) => shown && onChange()),
    [isInFront, signal],
  );
  return useSyncExternalStore(subscribe, () => signal.peek());
}

/** How a screen reads: it renders again when a row or signal that `read` touched changes. */
export function useLive<Value>(read: (session: Session) => Value, dependencies: DependencyList): Value {
  const session = useSession();
  // oxlint-disable-next-line react/exhaustive-deps, react/use-memo -- the caller lists what `read` depends on
  return useSignal(useMemo(() => computed(() => read(session)), [session, ...dependencies]));
}
