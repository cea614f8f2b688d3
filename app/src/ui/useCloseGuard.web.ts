import { useEffect } from 'react';

/** Has the browser ask before its tab is reloaded or closed. */
export function useCloseGuard(wouldLoseText: boolean): void {
  useEffect(() => {
    if (!wouldLoseText) return undefined;
    const guard = new AbortController();
    addEventListener('beforeunload', (event) => event.preventDefault(), { signal: guard.signal });
    return () => guard.abort();
  }, [wouldLoseText]);
}
