import { v5 } from 'uuid';
import { fold } from '../search/match';

// Stored ids depend on it.
const IMPORTS = '0b6f3c1e-58a4-4d27-9c83-e41a7f52d9b6';

export const idFrom = (...parts: (string | number)[]): string => v5(parts.join('\n'), IMPORTS);

/** How Splitwise marks the name of someone who has left its group. */
export const HAS_LEFT = / \(removed\)$/i;

export const plainName = (name: string): string => fold(name).replace(HAS_LEFT, '');

/** Returns a function that says how often it has been given this key before. */
export function counter(): (key: string) => number {
  const counts = new Map<string, number>();
  return (key) => {
    const before = counts.get(key) ?? 0;
    counts.set(key, before + 1);
    return before;
  };
}

/** A second Alex becomes "Alex (2)". */
export function distinct(names: readonly string[]): string[] {
  const count = counter();
  return names.map((name) => {
    const before = count(plainName(name));
    return before === 0 ? name : `${name} (${before + 1})`;
  });
}
