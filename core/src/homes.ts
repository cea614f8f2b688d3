import { v5 } from 'uuid';
import type { Reader } from './sync/source';
import { mainSpace } from './sync/space';

// Stored ids depend on it.
const PAIRS = 'a3c5f0de-6b1f-4c5e-9d1a-7e2b8c4f6a90';

/** The home of two people's own chat. Both can work it out, offline too. */
export const pairHome = (a: string, b: string): string => v5([a, b].sort().join(), PAIRS);

/** Every other home has a random id, of version 4. */
export const isPairHome = (home: string): boolean => home[14] === '5';

/** Whether a new group or child may have this id. One made in another's home would open that to its maker. */
export const isFreeHome = (reader: Reader, home: string): boolean =>
  !isPairHome(home) && reader.head(mainSpace(home)) === 0;
