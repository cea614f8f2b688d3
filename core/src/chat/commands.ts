import { z } from 'zod';
import { groupHome, InGroup, members } from '../groups/access';
import { Uuid } from '../ids';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import type { DataOf } from '../sync/row';
import { chatSpace, mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { type ChatRef, raiseMarker } from './readMarkers';
import { Chat, Message, MessageText } from './rows';

const InChat = InGroup.extend({ chatId: Uuid });
const OfMessage = InGroup.extend({ messageId: Uuid });

function chatMembers(input: ChatRef, tx: Transaction): Refusal | undefined {
  const chat = tx.get(Chat, mainSpace(input.groupId), input.chatId);
  return members(input, tx) ?? (chat ? undefined : 'not_found');
}

export const sendMessage = defineCommand({
  name: 'sendMessage',
  input: InChat.extend({ messageId: Uuid, text: MessageText }),
  tool: 'chat',
  homes: groupHome,
  allow: chatMembers,
  run({ groupId, chatId, messageId, text }, tx) {
    tx.create(Message, chatSpace(groupId), {
      id: messageId,
      parent: chatId,
      data: { authorId: tx.actor, at: tx.now, text },
    });
  },
});

export const editMessage = defineCommand({
  name: 'editMessage',
  input: OfMessage.extend({ text: MessageText }),
  tool: 'chat',
  homes: groupHome,
  allow: members,
  run: (input, tx) => changeOwnMessage(tx, input, { text: input.text, edited: true }),
});

/** Erases the text for everyone, for good. The message keeps its place. */
export const deleteMessage = defineCommand({
  name: 'deleteMessage',
  input: OfMessage,
  tool: 'chat',
  homes: groupHome,
  allow: members,
  run: (input, tx) => changeOwnMessage(tx, input, { text: '', deleted: true }),
});

/** `upTo` is the `sort` of the newest confirmed message that was on screen. */
export const markRead = defineCommand({
  name: 'markRead',
  input: InChat.extend({ upTo: z.int().positive() }),
  mergeKey: ({ groupId, chatId }) => `${groupId}/${chatId}`,
  homes: groupHome,
  allow: chatMembers,
  run: (input, tx) => raiseMarker(tx, input, tx.actor, input.upTo),
});

function changeOwnMessage(
  tx: Transaction,
  { groupId, messageId }: z.infer<typeof OfMessage>,
  changes: Partial<DataOf<typeof Message>>,
): Refusal | void {
  const message = tx.get(Message, chatSpace(groupId), messageId);
  if (!message || message.data.deleted) return 'not_found';
  if (message.data.authorId !== tx.actor) return 'not_allowed';
  tx.update(Message, message, changes);
}
