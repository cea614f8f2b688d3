import type { GroupRow } from '../groups/rows';
import type { PersonId } from '../ids';
import type { Thread } from '../sync/row';
import type { Reader } from '../sync/source';
import { chatSpace, mainSpace } from '../sync/space';
import { type ChatRef, readUpTo } from './readMarkers';
import { Chat, Message, type MessageRow } from './rows';

export interface ChatSummary extends ChatRef {
  group: GroupRow;
  title: string;
  latest: MessageRow | undefined;
  unread: number;
}

export function threadOf({ groupId, chatId }: ChatRef): Thread {
  return { space: chatSpace(groupId), kind: Message.name, parent: chatId };
}

/** Those that the device has loaded, oldest first, with pending ones last. */
export function messagesOf(reader: Reader, { groupId, chatId }: ChatRef): MessageRow[] {
  return reader.list(Message, chatSpace(groupId), chatId);
}

/** The chats of these groups, the most recently active first. */
export function chatSummaries(reader: Reader, groups: readonly GroupRow[], me: PersonId): ChatSummary[] {
  const activeAt = ({ latest, group }: ChatSummary): number => latest?.data.at ?? group.data.createdAt;
  return groups
    .flatMap((group) =>
      reader.list(Chat, mainSpace(group.id)).map((chat): ChatSummary => {
        const ref = { groupId: group.id, chatId: chat.id };
        const messages = messagesOf(reader, ref);
        const latest = messages.at(-1);
        // Writing in a chat counts as having read it.
        const lastOwn = messages.findLast((message) => message.data.authorId === me && !message.data.notice);
        const read = Math.max(readUpTo(reader, ref, me), lastOwn?.sort ?? 0);
        const ownNotices = messages.filter((message) => message.sort > read && message.data.authorId === me);
        const unread = Math.max(0, (latest?.sort ?? 0) - read - ownNotices.length);
        return { ...ref, group, title: chat.data.name ?? group.data.name, latest, unread };
      }),
    )
    .sort((a, b) => activeAt(b) - activeAt(a));
}
