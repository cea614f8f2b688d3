import type { Fix } from '@friends/core/nearby/fixes';
import type { LocationServices } from './services';

type Watch = LocationServices['watch'];

/** One of the system's watches for all listeners. In Chromium a second one hears nothing until the device moves. */
export function sharedWatch(start: Watch): Watch {
  const listeners = new Set<(fix: Fix) => void>();
  let latest: Fix | undefined;
  let stop: (() => void) | undefined;

  function tell(fix: Fix): void {
    if (listeners.size > 0) latest = fix;
    for (const listener of listeners) listener(fix);
  }

  return (listener) => {
    listeners.add(listener);
    if (latest) listener(latest);
    stop ??= start(tell);
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      stop?.();
      stop = latest = undefined;
    };
  };
}
