import { NOBODY, recordActivity } from '../activity/rows';
import type { PersonId } from '../ids';
import { chatSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { Message, type NoticeType } from './rows';

/** Tells the group in its first chat and in its activity. */
export function announce(tx: Transaction, groupId: string, type: NoticeType, personId: PersonId): void {
  tx.create(Message, chatSpace(groupId), {
    id: `${tx.commandId}/${type}`,
    parent: groupId,
    data: { authorId: tx.actor, at: tx.now, text: '', notice: { type, personId } },
  });
  const isDeparture = type === 'left' || type === 'removed';
  recordActivity(tx, groupId, { type, subjectId: personId }, isDeparture ? NOBODY : undefined);
}
