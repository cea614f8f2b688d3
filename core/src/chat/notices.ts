import type { PersonId } from '../ids';
import { chatSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { Message, type NoticeType } from './rows';

/** Tells the group in its first chat. */
export function announce(tx: Transaction, groupId: string, type: NoticeType, personId: PersonId): void {
  tx.create(Message, chatSpace(groupId), {
    id: `${tx.commandId}/${type}`,
    parent: groupId,
    data: { authorId: tx.actor, at: tx.now, text: '', notice: { type, personId } },
  });
}
