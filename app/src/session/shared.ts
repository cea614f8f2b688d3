import { getOrCreate } from '@friends/core/collections';
import { computed, type ReadonlySignal } from '@preact/signals-core';

/** For a costly live read that several parts make: it runs once for each owner and key, and again on a change. */
export function shared<Value>(): (owner: object, key: string, read: () => Value) => Value {
  const byOwner = new WeakMap<object, Map<string, ReadonlySignal<Value>>>();
  return (owner, key, read) => {
    const byKey = getOrCreate(byOwner, owner, () => new Map());
    return getOrCreate(byKey, key, () => computed(read)).value;
  };
}
