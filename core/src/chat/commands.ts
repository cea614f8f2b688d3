import { z } from 'zod';
import { groupHome } from '../groups/access';
import { MAX_MEMBERS } from '../limits';
import { defineCommand } from '../sync/command';
import { FileId, NewAttachment } from '../sync/files';
import type { DataOf } from '../sync/row';
import { chatSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { Emoji, hasSomethingVisible } from '../text';
import { chatMeant, chatMembers, InChat, inChats, mayModerate, messageFor, OfMessage } from './access';
import { cardHome, mayShowCard } from './cards';
import { mentionsIn } from './mentions';
import { raiseMarker } from './readMarkers';
import { CardRef, Mention, Message, type MessageRow, MessageText, NewPoll, Pin } from './rows';

export const MAX_ATTACHMENTS = 30;
const MAX_BURST = 40;

const Mentions = z.array(Mention).max(MAX_MEMBERS).optional();

type Content = Pick<DataOf<typeof Message>, 'text' | 'attachments' | 'card'>;

export const saysSomething = ({ text, attachments, card }: Content): boolean =>
  hasSomethingVisible(text) || attachments !== undefined || card !== undefined;

export const sendMessage = defineCommand({
  name: 'sendMessage',
  input: InChat.extend({
    messageId: OfMessage.shape.messageId,
    text: MessageText,
    attachments: z.array(NewAttachment).min(1).max(MAX_ATTACHMENTS).optional(),
    replyToId: OfMessage.shape.messageId.optional(),
    mentions: Mentions,
    poll: NewPoll.optional(),
    card: CardRef.optional(),
    burst: z.int().min(1).max(MAX_BURST).optional(),
    forwarded: z.boolean().optional(),
  })
    .refine(saysSomething, { path: ['text'], error: 'Write a message.' })
    .refine(({ burst, text }) => !burst || Emoji.safeParse(text).success),
  ...inChats,
  homes: ({ groupId, card }) => (card ? [...new Set([groupId, cardHome(groupId, card)])] : [groupId]),
  allow: (input, tx) => chatMembers(chatMeant(tx, input), tx),
  run({ messageId, text, attachments, replyToId, mentions, poll, card, burst, forwarded, ...chat }, tx) {
    const { groupId, chatId } = chatMeant(tx, chat);
    if (card && !mayShowCard(tx, groupId, card)) return 'not_found';
    const data: DataOf<typeof Message> = { authorId: tx.actor, at: tx.now, text };
    // What was written is worth sending even if what it answers never arrived.
    const quoted = replyToId ? messageFor(tx, { groupId, messageId: replyToId }) : undefined;
    if (quoted?.parent === chatId) data.replyTo = { id: quoted.id, sort: quoted.sort };
    if (attachments) data.attachments = attachments;
    if (mentions) data.mentions = mentionsIn(text, mentions);
    if (poll) data.poll = { ...poll, isClosed: false, votes: [] };
    if (card) data.card = card;
    if (burst) data.burst = burst;
    if (forwarded) data.forwarded = true;
    tx.create(Message, chatSpace(groupId), { id: messageId, parent: chatId, data });
    tx.tell('message', Message, chatSpace(groupId), messageId);
  },
});

export const editMessage = defineCommand({
  name: 'editMessage',
  input: OfMessage.extend({ text: MessageText, mentions: Mentions }),
  ...inChats,
  run({ text, mentions, ...input }, tx) {
    const message = messageFor(tx, input);
    if (!message || message.data.deleted) return 'not_found';
    if (message.data.authorId !== tx.actor || !isEditable(message.data)) return 'not_allowed';
    if (!saysSomething({ ...message.data, text })) return 'invalid';
    const named = mentions ?? message.data.mentions;
    tx.update(Message, message, { text, mentions: named && mentionsIn(text, named), edited: true });
  },
});

/** Not a poll, whose votes answer the question as it was asked. */
export const isEditable = ({ notice, deleted, poll, burst }: DataOf<typeof Message>): boolean =>
  !notice && !deleted && !poll && !burst;

/** Erases all that it holds for everyone, for good. The message keeps its place. */
export const deleteMessage = defineCommand({
  name: 'deleteMessage',
  input: OfMessage,
  ...inChats,
  run(input, tx) {
    const message = messageFor(tx, input);
    if (!message || message.data.deleted) return 'not_found';
    if (!mayModerate(tx, message, tx.actor)) return 'not_allowed';
    erase(tx, message);
  },
});

/** For good. A file that is already gone is passed over, and a message with nothing left is deleted. */
export const removeAttachment = defineCommand({
  name: 'removeAttachment',
  input: OfMessage.extend({ fileId: FileId }),
  ...inChats,
  run({ fileId, ...input }, tx) {
    const message = messageFor(tx, input);
    if (!message || message.data.deleted) return 'not_found';
    if (!mayModerate(tx, message, tx.actor)) return 'not_allowed';
    const { attachments = [], ...rest } = message.data;
    const kept = attachments.filter(({ id }) => id !== fileId);
    if (kept.length === attachments.length) return undefined;
    const data = kept.length > 0 ? { ...rest, attachments: kept } : rest;
    if (saysSomething(data)) tx.put(Message, message.space, { id: message.id, data });
    else erase(tx, message);
  },
});

function erase(tx: Transaction, { space, id, data: { authorId, at } }: MessageRow): void {
  const data = {
    authorId,
    at,
    text: '',
    deleted: true,
    ...(authorId !== tx.actor && { deletedBy: tx.actor }),
  };
  tx.put(Message, space, { id, data });
  const pin = tx.get(Pin, space, id);
  if (pin) tx.remove(Pin, pin);
}

/** Replaces the actor's reaction. Null takes it back. */
export const react = defineCommand({
  name: 'react',
  input: OfMessage.extend({ emoji: Emoji.nullable() }),
  ...inChats,
  run({ emoji, ...input }, tx) {
    const message = messageFor(tx, input);
    if (!message || message.data.deleted) return 'not_found';
    const others = message.data.reactions?.filter(({ personId }) => personId !== tx.actor) ?? [];
    tx.update(Message, message, { reactions: emoji ? [...others, { personId: tx.actor, emoji }] : others });
    if (emoji) tx.tell('reaction', Message, message.space, message.id, [message.data.authorId]);
  },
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
