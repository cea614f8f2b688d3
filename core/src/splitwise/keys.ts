import { v5 } from 'uuid';
import { counter } from '../collections';
import { fold } from '../fold';

// Stored ids depend on it.
const IMPORTS = '0b6f3c1e-58a4-4d27-9c83-e41a7f52d9b6';

export const idFrom = (...parts: (string | number)[]): string => v5(parts.join('\n'), IMPORTS);

/** How Splitwise marks the name of someone who has left its group. */
export const HAS_LEFT = / \(removed\)$/i;

export const plainName = (name: string): string => fold(name).replace(HAS_LEFT, '');

/** A second Alex becomes "Alex (2)". */
export function distinct(names: readonly string[]): string[] {
  const count = counter();
  return names.map((name) => {
    const before = count(plainName(name));
    return before === 0 ? name : `${name} (${before + 1})`;
  });
}
