import { InGroup } from '../groups/access';
import { defineJob } from '../sync/job';
import type { Transaction } from '../sync/transaction';
import { SECOND } from '../time/durations';

/** Longer than Undo is offered for. */
const UNDO_MS = 20 * SECOND;

/** Runs `mendDraws`. */
export const mendDrawsJob = defineJob({ name: 'mendDraws', payload: InGroup });

/** For after any change to who is in a group or a draw. A new name can't be taken back, so it waits for Undo. */
export function mendDrawsLater(tx: Transaction, groupId: string, mayBeUndone = false): void {
  tx.enqueue(mendDrawsJob, { groupId }, mayBeUndone ? tx.now + UNDO_MS : null);
}
