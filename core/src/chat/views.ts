import { activeMembers } from '../groups/rows';
import type { PersonId } from '../ids';
import type { Thread } from '../sync/row';
import type { Reader } from '../sync/source';
import { chatSpace, homeOf } from '../sync/space';
import { type ChatHome, type Place, placesIn } from './place';
import { type ChatRef, readUpTo } from './readMarkers';
import { Message, type MessageRow } from './rows';

export interface ChatSummary extends Place {
  latest: MessageRow | undefined;
  /** The number of the last message that I have read. */
  read: number;
  unread: number;
  /** Whether an unread message that the device has loaded names me. */
  mentionsMe: boolean;
}

export function threadOf({ groupId, chatId }: ChatRef): Thread {
  return { space: chatSpace(groupId), kind: Message.name, parent: chatId };
}

export const chatRefOf = ({ space, parent }: Thread): ChatRef => ({ groupId: homeOf(space), chatId: parent });

/** Those that the device has loaded, oldest first, with pending ones last. */
export function messagesOf(reader: Reader, { groupId, chatId }: ChatRef): MessageRow[] {
  return reader.list(Message, chatSpace(groupId), chatId);
}

export const isMentioned = ({ data }: MessageRow, me: PersonId): boolean =>
  data.mentions?.some(({ personId }) => personId === me) ?? false;

export const isListed = ({ isImplicit, latest }: ChatSummary): boolean => !isImplicit || latest !== undefined;

export function chatSummary(reader: Reader, place: Place, me: PersonId): ChatSummary {
  const messages = messagesOf(reader, place);
  const latest = messages.at(-1);
  // Writing in a chat counts as having read it, and so does its closing.
  const lastOwn = messages.findLast((message) => message.data.authorId === me && !message.data.notice);
  const read = Math.max(readUpTo(reader, place, me), (place.isOpen ? lastOwn : latest)?.sort ?? 0);
  const later = messages.filter((message) => message.sort > read);
  const ownNotices = later.filter((message) => message.data.authorId === me);
  return {
    ...place,
    latest,
    read,
    unread: Math.max(0, (latest?.sort ?? 0) - read - ownNotices.length),
    mentionsMe: later.some((message) => isMentioned(message, me)),
  };
}

/** The chats of these homes, the most recently active first. */
export function chatSummaries(reader: Reader, homes: readonly ChatHome[], me: PersonId): ChatSummary[] {
  const activeAt = ({ latest, startedAt }: ChatSummary): number => latest?.data.at ?? startedAt;
  return placesIn(reader, homes, me)
    .map((place) => chatSummary(reader, place, me))
    .sort((a, b) => activeAt(b) - activeAt(a));
}

/** The other members who were there when a message was written, and whether each has read it. */
export function readersOf(reader: Reader, message: MessageRow): { personId: PersonId; hasSeen: boolean }[] {
  const chat = chatRefOf(message);
  const wroteSince = new Set(
    messagesOf(reader, chat)
      .filter(({ sort, data }) => sort > message.sort && !data.notice)
      .map(({ data }) => data.authorId),
  );
  return activeMembers(reader, chat.groupId)
    .filter(({ data }) => data.personId !== message.data.authorId && data.chatFloor < message.born)
    .map(({ data: { personId } }) => ({
      personId,
      hasSeen:
        message.pending !== 'new' &&
        (wroteSince.has(personId) || readUpTo(reader, chat, personId) >= message.sort),
    }));
}
