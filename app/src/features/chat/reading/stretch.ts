import type { Beyond, Excerpt } from '@friends/client/Excerpt';
import type { History, Session } from '@friends/client/types';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import type { MessageRow } from '@friends/core/chat/rows';
import { threadOf } from '@friends/core/chat/views';

const BEYOND: Record<History, Beyond> = {
  opening: 'loading',
  loading: 'loading',
  hasOlder: 'more',
  failed: 'failed',
  complete: 'nothing',
};

export type Passage = Excerpt<MessageRow['data']>;

/** Messages far from the newest, without those in between. */
export interface Far {
  key: number;
  passage: Passage;
}

/** The unbroken run of messages that the list holds. */
interface Stretch {
  /** Changes when it is another run altogether. */
  key: number;
  messages: MessageRow[];
  older: Beyond;
  newer: Beyond;
  loadOlder: () => Promise<void>;
  loadNewer?: () => Promise<void>;
}

export function newestStretch(session: Session, chat: ChatRef, messages: MessageRow[], key: number): Stretch {
  const thread = threadOf(chat);
  return {
    key,
    messages,
    older: BEYOND[session.history(thread)],
    newer: 'nothing',
    loadOlder: () => session.loadOlder(thread),
  };
}

export function farStretch(far: Far | undefined): Stretch | undefined {
  const messages = far?.passage.rows();
  if (!far || !messages) return undefined;
  const { key, passage } = far;
  return {
    key,
    messages,
    older: passage.older(),
    newer: passage.newer(),
    loadOlder: () => passage.loadOlder(),
    loadNewer: () => passage.loadNewer(),
  };
}

export function holds({ messages }: Stretch, sort: number): boolean {
  return messages.some((message) => message.sort === sort);
}
