import type { Session } from '@friends/client/types';
import type { Place } from '@friends/core/chat/place';
import { Message } from '@friends/core/chat/rows';
import { messagesOf } from '@friends/core/chat/views';
import { personIn } from '@friends/core/groups/views';
import type { Person } from '@friends/core/people/person';
import { type Hit, hitOf, HITS_AT_ONCE, type Sought } from '@friends/core/search/messages';
import type { SearchScope } from '@friends/core/search/scope';
import { chatSpace } from '@friends/core/sync/space';
import { useCallback, useEffect, useMemo, useReducer } from 'react';
import { useClient, useDevice, useSession } from '../../session/contexts';
import { useLive, useSignal } from '../../session/useLive';
import { chatsIn, MessageSearch, type SearchProgress } from './MessageSearch';

const TYPING_PAUSE_MS = 150;

export interface FoundMessage extends Hit {
  chat: Place;
  author: Person;
}

export interface FoundMessages extends Omit<SearchProgress, 'hits'> {
  found: FoundMessage[];
  findMore: () => void;
  /** Starts again, with the server. A connection that returns does so too. */
  retry: () => void;
}

/**
 * Messages in memory show at once, unsent ones too. They also overrule the search's own hits, so that a
 * message that is edited or deleted afterwards does not stay on screen as it was.
 */
function foundIn(
  session: Session,
  scope: SearchScope,
  query: Sought,
  { hits, status }: SearchProgress,
): FoundMessage[] {
  const { view } = session;
  const searchedTo = status === 'complete' ? 0 : (hits.at(-1)?.at ?? 0);
  const all = chatsIn(session, scope).flatMap((chat) => {
    const inMemory = messagesOf(view, chat)
      .filter(({ data }) => data.at > searchedTo)
      .flatMap((message) => hitOf(query, message) ?? []);
    const current = hits
      .filter(({ groupId, chatId }) => groupId === chat.groupId && chatId === chat.chatId)
      .flatMap((hit) => {
        const message = view.get(Message, chatSpace(hit.groupId), hit.id);
        return message ? (hitOf(query, message) ?? []) : hit;
      });
    const byId = new Map([...inMemory, ...current].map((hit) => [hit.id, hit]));
    return [...byId.values()].map((hit) => ({
      ...hit,
      chat,
      author: personIn(view, hit.groupId, hit.authorId),
    }));
  });
  all.sort((a, b) => b.at - a.at || b.sort - a.sort);
  return hits.length > 0 ? all : all.slice(0, HITS_AT_ONCE);
}

export function useMessageSearch(
  text: string,
  query: Sought,
  { groupId, chatId }: SearchScope,
): FoundMessages {
  const session = useSession();
  const { call } = useClient();
  const { clock } = useDevice().ports;
  const holding = typeof query === 'string' ? query : undefined;
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const search = useMemo(
    () => new MessageSearch(session, call, { text, holding, groupId, chatId }),
    // oxlint-disable-next-line react/exhaustive-deps -- each attempt is a new search
    [attempt, call, chatId, groupId, holding, session, text],
  );
  useEffect(() => {
    const cancel = clock.after(holding ? 0 : TYPING_PAUSE_MS, () => void search.findMore());
    return () => {
      cancel();
      search.stop();
    };
  }, [clock, holding, search]);

  const progress = useSignal(search.progress);
  const { status, failure } = progress;
  useEffect(() => {
    if (!failure) return undefined;
    let wasAway = false;
    return session.connection.subscribe((state) =>
      state === 'online' ? wasAway && retry() : (wasAway = true),
    );
  }, [failure, session]);

  const findMore = useCallback(() => {
    if (search.progress.peek().status === 'hasMore') void search.findMore();
  }, [search]);
  const found = useLive(
    (live) => foundIn(live, { groupId, chatId }, query, progress),
    [chatId, groupId, progress, query],
  );
  return { found, status, failure, findMore, retry };
}
