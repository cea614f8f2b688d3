import { MAX_ITEMS_AT_ONCE } from '@friends/core/albums/commands';

/** As many in each as one command takes. */
export function inBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_ITEMS_AT_ONCE) }, (_, batch) =>
    items.slice(batch * MAX_ITEMS_AT_ONCE, (batch + 1) * MAX_ITEMS_AT_ONCE),
  );
}
