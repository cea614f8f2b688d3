import type { PersonId } from '../ids';
import type { RowRef, Thread } from './row';

/** Something that people may want an alert for. It is stored in the clear, so it holds ids only. */
export interface News extends RowRef, Thread {
  type: string;
  actor: PersonId;
  /** The row's: only those who see the row hear of it. */
  born: number;
  /** Narrows the row, as to one occurrence. */
  part?: string;
  /** Of those, only these people. */
  to?: readonly PersonId[];
}
