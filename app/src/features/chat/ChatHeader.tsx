import type { Session } from '@friends/client/types';
import { mutedUntil } from '@friends/core/chat/mutes';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import { activeMembers } from '@friends/core/groups/rows';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Header } from '../../ui/Header';
import { countedPeople } from '../../wording/counts';
import type { Dates } from '../../wording/dates';
import { useSearchAction } from '../search/useSearchAction';
import { useChatMenu } from './useChatMenu';
import { openChatOf } from './useChats';
import { wordTyping } from './wording';

function describe(session: Session, chat: ChatRef, { now, isSameDay, time, span }: Dates): string {
  const open = openChatOf(session, chat);
  const until = mutedUntil(session.view, chat, session.personId);
  const parts = open?.chat.data.name ? [open.group.data.name] : [];
  if (until <= now) parts.push(countedPeople(activeMembers(session.view, chat.groupId).length));
  else if (until === Infinity) parts.push('Muted');
  else parts.push(`Muted until ${isSameDay(until, now) ? time(until) : span(until)}`);
  return parts.join(' · ');
}

export function ChatHeader({ chat, title }: { chat: ChatRef; title: string }): ReactNode {
  const go = useGo();
  const dates = useDates();
  const search = useSearchAction(chat);
  const showMenu = useChatMenu(chat);
  const subtitle = useLive(
    (session) => wordTyping(session, chat) ?? describe(session, chat, dates),
    [chat, dates],
  );
  return (
    <Header
      title={title}
      subtitle={subtitle}
      onBack={go.back}
      actions={[search, { label: 'Chat options', icon: Ellipsis, onPress: showMenu }]}
    />
  );
}
