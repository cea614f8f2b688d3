import type { z } from 'zod';
import { pairChatOf, pairOf } from '../friends/rows';
import { groupHome, InGroup, isAdmin, members } from '../groups/access';
import { chatFloorOf, memberOf } from '../groups/rows';
import { isPairHome } from '../homes';
import { type PersonId, Uuid } from '../ids';
import type { Refusal } from '../refusal';
import type { Reader } from '../sync/source';
import { chatSpace, homeOf, mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import type { ChatRef } from './readMarkers';
import { Chat, type ChatRow, Message, type MessageRow } from './rows';

export const InChat = InGroup.extend({ chatId: Uuid });
export const OfMessage = InGroup.extend({ messageId: Uuid });

export function chatOf(reader: Reader, { groupId, chatId }: ChatRef): ChatRow | undefined {
  return reader.get(Chat, mainSpace(groupId), chatId);
}

/** Two people have one chat, whose id a device that started it offline can only guess. */
export const chatMeant = (reader: Reader, chat: ChatRef): ChatRef =>
  (isPairHome(chat.groupId) && pairChatOf(reader, chat.groupId)) || chat;

/** Two people's chat is closed while they are not friends. It can still be read. */
export const isClosed = (reader: Reader, home: string): boolean =>
  isPairHome(home) && !pairOf(reader, home)?.data.isOpen;

/** Who may write in a home's chats: a group's members, or two people while they are friends. */
export function participants(input: InGroup, tx: Transaction): Refusal | undefined {
  if (!isPairHome(input.groupId)) return members(input, tx);
  const isOpen = !isClosed(tx, input.groupId);
  if (memberOf(tx, input.groupId, tx.actor)?.data.status !== 'active') return 'not_found';
  return isOpen ? undefined : 'not_friends';
}

export function chatMembers(input: ChatRef, tx: Transaction): Refusal | undefined {
  const chat = chatOf(tx, input);
  return participants(input, tx) ?? (chat ? undefined : 'not_found');
}

export const inChats = { tool: 'chat', homes: groupHome, allow: participants };

/**
 * A message that the actor can see and that someone wrote. On the server a command could also read those
 * from before the actor joined, so every command that names a message starts here.
 */
export function messageFor(
  tx: Transaction,
  { groupId, messageId }: z.infer<typeof OfMessage>,
): MessageRow | undefined {
  const message = tx.get(Message, chatSpace(groupId), messageId);
  const member = memberOf(tx, groupId, tx.actor);
  if (!message || !member || message.born <= chatFloorOf(member)) return undefined;
  return chatOf(tx, { groupId, chatId: message.parent }) && message;
}

/** Its maker and the admins. The first chat has its group's name, and lasts as long. */
export function mayChangeChat(reader: Reader, chat: ChatRow, personId: PersonId): boolean {
  const groupId = homeOf(chat.space);
  return chat.id !== groupId && (chat.data.createdBy === personId || isAdmin(reader, groupId, personId));
}

/** Its author and the admins may delete a message, or close its poll. */
export function mayModerate(reader: Reader, { space, data }: MessageRow, personId: PersonId): boolean {
  return data.authorId === personId || isAdmin(reader, homeOf(space), personId);
}
