import { useEffect } from 'react';

/** Has the browser ask before its tab is reloaded or closed. A function is asked at that moment. */
export function useCloseGuard(wouldLoseText: boolean | (() => boolean)): void {
  useEffect(() => {
    if (!wouldLoseText) return undefined;
    const guard = new AbortController();
    const ask = (event: Event): void => {
      if (wouldLoseText === true || wouldLoseText()) event.preventDefault();
    };
    addEventListener('beforeunload', ask, { signal: guard.signal });
    return () => guard.abort();
  }, [wouldLoseText]);
}
