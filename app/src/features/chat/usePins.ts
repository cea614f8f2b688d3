import { pinsIn } from '@friends/core/chat/pins';
import { Message } from '@friends/core/chat/rows';
import { wordPerson } from '@friends/core/groups/views';
import Pin from 'lucide-react-native/icons/pin';
import { useLive } from '../../session/useLive';
import type { Emblem } from '../../ui/Tile';
import { wordFound } from './wording';

export const PIN_EMBLEM: Emblem = { icon: Pin, hue: 'amber' };

interface ShownPin {
  messageId: string;
  chatId: string;
  sort: number;
  gist: string;
  byline: string;
}

/** In one chat or in all of a group's, the latest pinned first. */
export function usePins(groupId: string, chatId?: string): ShownPin[] {
  return useLive(
    ({ view, personId, find }) =>
      pinsIn(view, groupId, chatId).map((pin) => {
        const { messageSort: sort, by } = pin.data;
        return {
          messageId: pin.id,
          chatId: pin.parent,
          sort,
          gist: wordFound(find(Message, pin, { id: pin.id, sort })),
          byline: `Pinned by ${wordPerson(view, groupId, by, personId)}`,
        };
      }),
    [chatId, groupId],
  );
}
