import { sendMessage } from '@friends/core/chat/commands';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import type { CardRef } from '@friends/core/chat/rows';
import { useClient } from '../../session/contexts';
import { useRun } from '../../session/useRun';

/** Returns whether it was sent. */
export function useSendCard(): (chat: ChatRef, card: CardRef, replyToId?: string) => boolean {
  const client = useClient();
  const run = useRun();
  return ({ groupId, chatId }, card, replyToId) =>
    run(sendMessage, { groupId, chatId, messageId: client.newId(), text: '', card, replyToId });
}
