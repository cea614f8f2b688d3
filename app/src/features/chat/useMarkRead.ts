import { markRead } from '@friends/core/chat/commands';
import { type ChatRef, readUpTo } from '@friends/core/chat/readMarkers';
import { messagesOf } from '@friends/core/chat/views';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks the chat as read while its newest message can really be seen. */
export function useMarkRead(chat: ChatRef, isAtEnd: boolean): void {
  const session = useSession();
  const isInFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  const isSeen = useIsFocused() && isInFront && isAtEnd;
  const upTo = useLive(
    ({ view }) => messagesOf(view, chat).findLast(({ pending }) => !pending)?.sort ?? 0,
    [chat],
  );

  useEffect(() => {
    if (isSeen && upTo > readUpTo(session.view, chat, session.personId))
      session.run(markRead, { ...chat, upTo });
  }, [chat, isSeen, session, upTo]);
}
