import { type CardRef, Message } from '@friends/core/chat/rows';
import { threadOf } from '@friends/core/chat/views';
import type { InGroup } from '@friends/core/groups/access';
import type { PersonId } from '@friends/core/ids';
import { useState } from 'react';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import type { CardOrigin } from './CardType';
import { useSendCard } from './useSendCard';

interface FromChat {
  /** The message's words to start from: empty if there are none, undefined while they load. */
  words: string | undefined;
  authorId?: PersonId;
  /** Sends the saved item's card and returns to the chat. Absent unless a chat opened the form. */
  finish?: (card: CardRef) => void;
}

/** For a form that a chat may have opened. Its address names a message's place, never its text. */
export function useCardOrigin({ groupId, chatId, messageId, at }: InGroup & Partial<CardOrigin>): FromChat {
  const go = useGo();
  const sendCard = useSendCard();
  const message = useLive(
    (session) =>
      chatId && messageId
        ? session.find(Message, threadOf({ groupId, chatId }), { id: messageId, sort: Number(at) })
        : 'hidden',
    [at, chatId, groupId, messageId],
  );
  const found = typeof message === 'string' ? undefined : message;
  // Kept once known: loading the message again must not take away a form that is being filled in.
  const [words, setWords] = useState<string>();
  if (words === undefined && message !== 'loading') setWords(found?.data.text ?? '');
  if (!chatId) return { words };
  return {
    words,
    authorId: found?.data.authorId,
    finish(card) {
      sendCard({ groupId, chatId }, card, found?.id);
      go.backTo('Chat', { groupId, chatId });
    },
  };
}
