import { personIn } from '../groups/views';
import type { PersonId } from '../ids';
import type { NewsType, Wording } from '../notifications/wording';
import { chatPath } from '../paths';
import type { Reader } from '../sync/source';
import { SECOND } from '../time/durations';
import { chatOf } from './access';
import { sendMessage } from './commands';
import { gistOf } from './gist';
import { isMuted } from './mutes';
import { type ChatRef, readUpTo } from './readMarkers';
import { Message } from './rows';
import { chatRefOf, isMentioned } from './views';

/** An alert that is this late, as after a failed try, is left out if its message was read meanwhile. */
const LATE_MS = 10 * SECOND;

export const chatTag = ({ groupId, chatId }: ChatRef): string => chatPath(groupId, chatId);

function inChat(reader: Reader, ref: ChatRef, me: PersonId, now: number): Partial<Wording> | undefined {
  const muted = isMuted(reader, ref, me, now);
  const chat = chatOf(reader, ref);
  return chat && { tool: 'chat', topic: chat.data.name, tag: chatTag(ref), isMuted: muted };
}

const message: NewsType = {
  word(reader, news, me, now) {
    const chat = chatRefOf(news);
    const place = inChat(reader, chat, me, now);
    const author = personIn(reader, chat.groupId, news.actor);
    const row = reader.get(Message, news.space, news.id);
    if (!place || !row || row.data.deleted) return undefined;
    if (now - row.data.at >= LATE_MS && readUpTo(reader, chat, me) >= row.sort) return undefined;
    const answered = row.data.replyTo && reader.get(Message, row.space, row.data.replyTo.id);
    const reply = { command: sendMessage.name, input: { ...chat }, textField: 'text', idField: 'messageId' };
    return {
      ...place,
      kind: 'messages',
      isMention: isMentioned(row, me) || answered?.data.authorId === me,
      body: `${author.name}: ${gistOf(row.data)}`,
      // A chat opens at its first unread message, which may be earlier than this one.
      path: chatPath(chat.groupId, chat.chatId),
      buttons: { set: 'reply', actions: { reply } },
    };
  },
};

const reaction: NewsType = {
  word(reader, news, me, now) {
    const chat = chatRefOf(news);
    const place = inChat(reader, chat, me, now);
    const { name } = personIn(reader, chat.groupId, news.actor);
    const row = reader.get(Message, news.space, news.id);
    const emoji = row?.data.reactions?.find(({ personId }) => personId === news.actor)?.emoji;
    if (!place || !row || !emoji) return undefined;
    const path = chatPath(chat.groupId, chat.chatId, row.sort);
    return { ...place, kind: 'reactions', body: `${name} reacted ${emoji} to: ${gistOf(row.data)}`, path };
  },
};

export const chatNews = { message, reaction };
