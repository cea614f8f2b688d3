import { type InGroup, membersOrSelf } from '../groups/access';
import type { PersonId } from '../ids';
import type { Refusal } from '../refusal';
import type { Transaction } from '../sync/transaction';
import { ownRef, tripOf, type TripRef, type TripRow } from './rows';

export const inTrips = {
  tool: 'trip',
  homes: ({ groupId }: InGroup, actor: PersonId): string[] => [...new Set([groupId, actor])],
  allow: membersOrSelf,
};

/** Changes a trip and, if it is a group's, the actor's own copy of it, where a refusal is no matter. */
export function withCopy(
  tx: Transaction,
  ref: TripRef,
  change: (trip: TripRow) => Refusal | void,
  find = tripOf,
): Refusal | void {
  const trip = find(tx, ref);
  const copy = ref.groupId !== tx.actor && find(tx, ownRef(ref, tx.actor));
  if (!trip) return 'not_found';
  const refusal = change(trip);
  if (copy && !refusal) change(copy);
  return refusal;
}
