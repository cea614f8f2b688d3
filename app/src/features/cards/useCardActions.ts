import type { ChatRef } from '@friends/core/chat/readMarkers';
import type { MessageRow } from '@friends/core/chat/rows';
import { groupOf } from '@friends/core/groups/rows';
import { shownTools } from '@friends/core/groups/views';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import type { Action } from '../../ui/Button';
import { useDialog } from '../../ui/dialogs';
import type { CardType } from './CardType';
import { CARD_TYPES } from './cardTypes';
import { useSendCard } from './useSendCard';

/** The rest can be shown from their own pages. */
const MAX_CHOICES = 20;

function useCardTypes(groupId: string): CardType[] {
  return useLive(
    ({ view, toolsOff }) => {
      const group = groupOf(view, groupId);
      const tools = group ? shownTools(group, toolsOff.value) : [];
      return CARD_TYPES.filter(({ tool }) => tools.includes(tool));
    },
    [groupId],
  );
}

/** For a message's menu: what its words can be turned into. */
export function useCardMakers({ groupId, chatId }: ChatRef): (message: MessageRow) => Action[] {
  const go = useGo();
  const types = useCardTypes(groupId);
  return useCallback(
    ({ id, sort, data }) =>
      (data.text && !data.burst ? types : []).map((type) => ({
        label: type.words.fromMessage,
        icon: type.icon,
        onPress: () => type.openForm(go, { groupId, chatId, messageId: id, at: String(sort) }),
      })),
    [chatId, go, groupId, types],
  );
}

/** For the composer's menu: pick something or make it, and its card is sent. */
export function useCardPickers({ groupId, chatId }: ChatRef): Action[] {
  const { view } = useSession();
  const go = useGo();
  const show = useDialog();
  const dates = useDates();
  const sendCard = useSendCard();
  const chat = { groupId, chatId };

  function pick(type: CardType): void {
    const group = groupOf(view, groupId);
    const choices = group ? type.choices(view, group, dates).slice(0, MAX_CHOICES) : [];
    const create = { label: type.words.create, icon: Plus, onPress: () => type.openForm(go, chat) };
    if (choices.length === 0) return create.onPress();
    const picks = choices.map(({ label, card }) => ({
      key: `${card.id}/${card.part}`,
      label,
      icon: type.icon,
      onPress: () => sendCard(chat, card),
    }));
    show({ type: 'menu', title: 'Show in chat', actions: [create, ...picks] });
  }

  return useCardTypes(groupId).map((type) => ({
    label: type.words.name,
    icon: type.icon,
    onPress: () => pick(type),
  }));
}
