import type { ChatRef } from '@friends/core/chat/readMarkers';
import { chatSummaries, type ChatSummary } from '@friends/core/chat/views';
import { useLive } from '../../session/useLive';
import { useGroupsWith } from '../groups/useGroups';

/** In one group, or in all of mine. */
export function useChats(groupId?: string): ChatSummary[] {
  const groups = useGroupsWith('chat', groupId);
  return useLive(({ view, personId }) => chatSummaries(view, groups, personId), [groups]);
}

/** Undefined if I can't open the chat. */
export function useChatTitle({ groupId, chatId }: ChatRef): string | undefined {
  const groups = useGroupsWith('chat', groupId);
  return useLive(
    ({ view, personId }) =>
      chatSummaries(view, groups, personId).find((chat) => chat.chatId === chatId)?.title,
    [chatId, groups],
  );
}

export function useUnreadCount(groupId?: string): number {
  const groups = useGroupsWith('chat', groupId);
  return useLive(
    ({ view, personId }) =>
      chatSummaries(view, groups, personId).reduce((sum, { unread }) => sum + unread, 0),
    [groups],
  );
}
