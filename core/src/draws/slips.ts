import { memberOf } from '../groups/rows';
import type { PersonId } from '../ids';
import type { DataOf } from '../sync/row';
import { homeOf } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { DrawEntry, type DrawRow, type EntryRow, secretSpace, Slip, slipOf } from './rows';

export function handSlip(
  tx: Transaction,
  draw: DrawRow,
  giverId: PersonId,
  { recipientId, round }: Pick<DataOf<typeof Slip>, 'recipientId' | 'round'>,
): void {
  const groupId = homeOf(draw.space);
  const accountId = memberOf(tx, groupId, giverId)?.data.type ? undefined : giverId;
  const data = { recipientId, round, isUnwrapped: false, accountId };
  tx.put(Slip, secretSpace(groupId, giverId), { id: draw.id, data });
}

/** Along with its slip. */
export function removeEntry(tx: Transaction, draw: DrawRow, entry: EntryRow): void {
  const slip = slipOf(tx, draw, entry.data.personId);
  if (slip) tx.remove(Slip, slip);
  tx.remove(DrawEntry, entry);
}
