import { markRead } from '@friends/core/chat/commands';
import { readUpTo } from '@friends/core/chat/readMarkers';
import { Message } from '@friends/core/chat/rows';
import { threadOf } from '@friends/core/chat/views';
import { chatSpace } from '@friends/core/sync/space';
import { type ReactNode, useEffect } from 'react';
import { useSession } from '../../../session/contexts';
import { useLive } from '../../../session/useLive';
import { useClearAlerts } from '../../notifications/useClearAlerts';
import { useReading } from './Reading';
import { useIsSeen } from './useIsSeen';

/** While the chat can really be seen, holds back its alerts and marks as read what is on screen. */
export function Presence(): ReactNode {
  const session = useSession();
  const { chat, onScreen, isSeeking } = useReading();
  const isSeen = useIsSeen();
  const upTo = useLive(
    ({ view }) => {
      // Until the message sought is in, the list shows later ones that nobody asked for.
      if (isSeeking.value) return 0;
      const shown = onScreen.value.flatMap((id) => view.get(Message, chatSpace(chat.groupId), id) ?? []);
      return Math.max(0, ...shown.map(({ sort, pending }) => (pending === 'new' ? 0 : sort)));
    },
    [chat, isSeeking, onScreen],
  );

  useClearAlerts(chat, isSeen);
  useEffect(() => (isSeen ? session.watch(threadOf(chat)) : undefined), [chat, isSeen, session]);
  useEffect(() => {
    if (isSeen && upTo > readUpTo(session.view, chat, session.personId))
      session.run(markRead, { ...chat, upTo });
  }, [chat, isSeen, session, upTo]);
  return null;
}
