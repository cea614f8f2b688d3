import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { InChat } from '../chat/access';
import type { ChatRef } from '../chat/readMarkers';
import type { MessageRow } from '../chat/rows';
import { chatRefOf } from '../chat/views';
import type { PersonId } from '../ids';
import type { Position } from '../sync/row';
import { fold, matches, matchingParts, type Query } from './match';
import { MAX_QUERY_LENGTH, SearchScope } from './scope';

export const HITS_AT_ONCE = 20;
/** Someone in more chats than this searches one group at a time. */
export const MAX_SEARCHED_CHATS = 2000;

export interface Hit extends ChatRef, Position {
  authorId: PersonId;
  at: number;
  /** The message's text, then its matching poll options and file names. */
  text: string;
}

/** What is left of a chat: the messages numbered below `before`, the newest written no later than `at`. */
const Bookmark = InChat.extend({ before: z.int().positive(), at: z.int() });
export type Bookmark = z.infer<typeof Bookmark>;

export interface Hits {
  /** Newest first. There may be none although there is more to search. */
  hits: Hit[];
  /** Empty once everything has been searched. */
  cursor: Bookmark[];
}

const MessageSearchRequest = SearchScope.extend({
  text: z.string().max(MAX_QUERY_LENGTH),
  cursor: z.array(Bookmark).max(MAX_SEARCHED_CHATS).optional(),
  limit: z.int().min(1).max(HITS_AT_ONCE).default(HITS_AT_ONCE),
});
export type MessageSearchRequest = z.infer<typeof MessageSearchRequest>;

export const searchMessagesEndpoint = defineEndpoint(
  '/api/search/messages',
  MessageSearchRequest,
).answers<Hits>();

/** Undefined unless the message matches. A notice or a deleted message has no words, and never does. */
export function hitOf(query: Query, message: MessageRow): Hit | undefined {
  const { text, poll, attachments = [], authorId, at } = message.data;
  const fileNames = attachments.filter(({ type }) => type !== 'voice').map(({ name }) => name);
  const others = [...(poll?.options ?? []), ...fileNames];
  if (!matches(query, fold([text, ...others].join('\n')))) return undefined;
  const shown = [text, ...matchingParts(query, others)].filter(Boolean).join(' · ');
  return { ...chatRefOf(message), id: message.id, sort: message.sort, authorId, at, text: shown };
}
