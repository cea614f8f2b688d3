import type { Session } from '@friends/client/types';
import { computed, type ReadonlySignal } from '@preact/signals-core';
import { type DependencyList, useCallback, useMemo, useSyncExternalStore } from 'react';
import { useSession } from './contexts';

export function useSignal<Value>(signal: ReadonlySignal<Value>): Value {
  const subscribe = useCallback((onChange: () => void) => signal.subscribe(onChange), [signal]);
  return useSyncExternalStore(subscribe, () => signal.peek());
}

/** How a screen reads: it renders again when a row or signal that `read` touched changes. */
export function useLive<Value>(read: (session: Session) => Value, dependencies: DependencyList): Value {
  const session = useSession();
  // oxlint-disable-next-line react/exhaustive-deps, react/use-memo -- the caller lists what `read` depends on
  return useSignal(useMemo(() => computed(() => read(session)), [session, ...dependencies]));
}
