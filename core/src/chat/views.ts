import { activeMembers, type GroupRow } from '../groups/rows';
import type { PersonId } from '../ids';
import type { Thread } from '../sync/row';
import type { Reader } from '../sync/source';
import { chatSpace, homeOf, mainSpace } from '../sync/space';
import { type ChatRef, readUpTo } from './readMarkers';
import { Chat, type ChatRow, Message, type MessageRow } from './rows';

export interface ChatSummary extends ChatRef {
  group: GroupRow;
  chat: ChatRow;
  title: string;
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

export const chatTitle = (group: GroupRow, chat: ChatRow): string => chat.data.name ?? group.data.name;

export function chatSummary(reader: Reader, group: GroupRow, chat: ChatRow, me: PersonId): ChatSummary {
  const ref = { groupId: group.id, chatId: chat.id };
  const messages = messagesOf(reader, ref);
  const latest = messages.at(-1);
  // Writing in a chat counts as having read it.
  const lastOwn = messages.findLast((message) => message.data.authorId === me && !message.data.notice);
  const read = Math.max(readUpTo(reader, ref, me), lastOwn?.sort ?? 0);
  const later = messages.filter((message) => message.sort > read);
  const ownNotices = later.filter((message) => message.data.authorId === me);
  return {
    ...ref,
    group,
    chat,
    title: chatTitle(group, chat),
    latest,
    read,
    unread: Math.max(0, (latest?.sort ?? 0) - read - ownNotices.length),
    mentionsMe: later.some((message) => isMentioned(message, me)),
  };
}

/** The chats of these groups, the most recently active first. */
export function chatSummaries(reader: Reader, groups: readonly GroupRow[], me: PersonId): ChatSummary[] {
  const activeAt = ({ latest, chat, group }: ChatSummary): number =>
    latest?.data.at ?? chat.data.createdAt ?? group.data.createdAt;
  return groups
    .flatMap((group) =>
      reader.list(Chat, mainSpace(group.id)).map((chat) => chatSummary(reader, group, chat, me)),
    )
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
