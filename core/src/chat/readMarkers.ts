import type { PersonId } from '../ids';
import type { Reader } from '../sync/source';
import { chatSpace, mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { Chat, Message, ReadMarker } from './rows';

export interface ChatRef {
  groupId: string;
  chatId: string;
}

const markerId = (chatId: string, personId: PersonId): string => `${chatId}/${personId}`;

export function readUpTo(reader: Reader, { groupId, chatId }: ChatRef, personId: PersonId): number {
  return reader.get(ReadMarker, mainSpace(groupId), markerId(chatId, personId))?.data.upTo ?? 0;
}

/** A marker only rises, and never past the newest message. */
export function raiseMarker(tx: Transaction, chat: ChatRef, personId: PersonId, wanted: number): void {
  const { groupId, chatId } = chat;
  const upTo = Math.min(wanted, tx.lastSort(Message, chatSpace(groupId), chatId));
  if (upTo <= readUpTo(tx, chat, personId)) return;
  tx.put(ReadMarker, mainSpace(groupId), {
    id: markerId(chatId, personId),
    parent: chatId,
    data: { personId, upTo },
  });
}

/** So that a newcomer starts with nothing unread. */
export function markEverythingRead(tx: Transaction, groupId: string, personId: PersonId): void {
  for (const chat of tx.list(Chat, mainSpace(groupId)))
    raiseMarker(tx, { groupId, chatId: chat.id }, personId, Infinity);
}
