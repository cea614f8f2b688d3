import type { Transaction } from '../sync/transaction';
import { copyOf, ownWays, SharedPayTo } from './rows';

/** If the actor shares their payment details with this group, brings its copy up to date. */
export function refreshPayTo(tx: Transaction, groupId: string): void {
  const copy = copyOf(tx, groupId, tx.actor);
  if (copy) tx.update(SharedPayTo, copy, { ways: ownWays(tx, tx.actor) });
}

export function withdrawPayTo(tx: Transaction, groupId: string, personId: string): void {
  const copy = copyOf(tx, groupId, personId);
  if (copy) tx.remove(SharedPayTo, copy);
}
