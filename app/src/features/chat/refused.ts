import type { NotSent, Session } from '@friends/client/types';
import { sendMessage } from '@friends/core/chat/commands';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import type { z } from 'zod';

export interface Refused {
  notSent: NotSent;
  input: z.infer<typeof sendMessage.input>;
}

/** The messages for this chat that the server turned down, oldest first. */
export function refusedIn(session: Session, { groupId, chatId }: ChatRef): Refused[] {
  return session.notSent.value.flatMap((notSent) => {
    const input =
      notSent.name === sendMessage.name ? sendMessage.input.safeParse(notSent.input).data : undefined;
    return input?.groupId === groupId && input.chatId === chatId ? { notSent, input } : [];
  });
}
