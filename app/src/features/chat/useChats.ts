import type { Session } from '@friends/client/types';
import { chatOf } from '@friends/core/chat/access';
import { isMuted } from '@friends/core/chat/mutes';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import { chatSummaries, chatSummary, type ChatSummary, chatTitle } from '@friends/core/chat/views';
import { myGroupsWith } from '@friends/core/groups/views';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { useGroupsWith } from '../groups/useGroups';

/** In one group, or in all of mine. */
export function useChats(groupId?: string): ChatSummary[] {
  const groups = useGroupsWith('chat', groupId);
  return useLive(({ view, personId }) => chatSummaries(view, groups, personId), [groups]);
}

/** Undefined if I can't open the chat. */
export function openChatOf(
  { view, personId, toolsOff }: Session,
  ref: ChatRef,
): Pick<ChatSummary, 'group' | 'chat' | 'title'> | undefined {
  const group = myGroupsWith('chat', view, personId, toolsOff.value).find(({ id }) => id === ref.groupId);
  const chat = chatOf(view, ref);
  return group && chat && { group, chat, title: chatTitle(group, chat) };
}

/** Unlike `openChatOf`, this follows every message. */
export function summaryOf(session: Session, ref: ChatRef): ChatSummary | undefined {
  const open = openChatOf(session, ref);
  return open && chatSummary(session.view, open.group, open.chat, session.personId);
}

/** A muted chat counts only if it mentions me. */
export function useUnreadCount(groupId?: string): number {
  const groups = useGroupsWith('chat', groupId);
  const { now } = useDates();
  return useLive(
    ({ view, personId }) =>
      chatSummaries(view, groups, personId)
        .filter((chat) => chat.mentionsMe || !isMuted(view, chat, personId, now))
        .reduce((sum, { unread }) => sum + unread, 0),
    [groups, now],
  );
}
