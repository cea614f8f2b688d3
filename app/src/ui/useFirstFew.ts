import { useDeferredValue } from 'react';

/** Only the first items until those are painted, so that a screen does not wait for what is out of sight. */
export function useFirstFew<Item>(items: readonly Item[], count: number): readonly Item[] {
  const isOpening = useDeferredValue(false, items.length > count);
  return isOpening ? items.slice(0, count) : items;
}
