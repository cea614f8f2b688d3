import { sendMessage } from '@friends/core/chat/commands';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import { useClient } from '../../session/contexts';
import { useRun } from '../../session/useRun';
import type { Refused } from './refused';

export type Content = Omit<Refused['input'], keyof ChatRef | 'messageId'>;

/** The function returns whether the message was taken. */
export function useSend(chat: ChatRef): (content: Content) => boolean {
  const client = useClient();
  const run = useRun();
  return (content) => run(sendMessage, { ...chat, messageId: client.newId(), ...content });
}
