import type { Session } from '@friends/client/types';
import type { Place } from '@friends/core/chat/place';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import type { MessageRow } from '@friends/core/chat/rows';
import { groupOf, type GroupRow } from '@friends/core/groups/rows';
import { shownTools } from '@friends/core/groups/views';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import type { Action } from '../../ui/Button';
import { useDialog } from '../../ui/dialogs';
import { openChatOf } from '../chat/useChats';
import { cardSources } from './cardSources';
import type { CardType } from './CardType';
import { CARD_TYPES } from './cardTypes';
import { useSendCard } from './useSendCard';

/** Of each group. The rest can be shown from their own pages. */
const MAX_CHOICES = 20;

const offers = ({ toolsOff }: Session, group: GroupRow | undefined, { tool }: CardType): boolean =>
  group !== undefined && shownTools(group, toolsOff.value).includes(tool);

/** For a message's menu: what its words can be turned into, in its group. */
export function useCardMakers({ groupId, chatId }: ChatRef): (message: MessageRow) => Action[] {
  const session = useSession();
  const go = useGo();
  return useCallback(
    ({ id, sort, data }) =>
      (data.text && !data.burst ? CARD_TYPES : [])
        .filter((type) => offers(session, groupOf(session.view, groupId), type))
        .flatMap(({ words: { fromMessage: label }, icon, openForm }) => {
          const onPress = (): void => openForm(go, { groupId, chatId, messageId: id, at: String(sort) });
          return label ? { label, icon, onPress } : [];
        }),
    [chatId, go, groupId, session],
  );
}

/** For the composer's menu, as it opens: pick something or make it, and its card is sent. */
export function useCardPickers({ groupId, chatId }: ChatRef): () => Action[] {
  const session = useSession();
  const go = useGo();
  const show = useDialog();
  const dates = useDates();
  const sendCard = useSendCard();
  const chat = { groupId, chatId };

  function picksOf(type: CardType, place: Place): (Action & { key: string })[] {
    const groups = cardSources(session, place).filter((group) => offers(session, group, type));
    return groups.flatMap((group) =>
      type
        .choices(session.view, group, dates)
        .slice(0, MAX_CHOICES)
        .map(({ label, card }) => ({
          key: `${group.id}/${card.id}/${card.part}`,
          label: groups.length > 1 ? `${label} · ${group.data.name}` : label,
          icon: type.icon,
          onPress: () => sendCard(chat, { ...card, groupId: group.id }),
        })),
    );
  }

  function pickerOf(type: CardType, place: Place): Action | [] {
    const { icon, words } = type;
    const picks = picksOf(type, place);
    const openForm = (): void => type.openForm(go, chat);
    const create = offers(session, place.group, type) && {
      label: words.create,
      icon: Plus,
      onPress: openForm,
    };
    const choose = (): void => show({ type: 'menu', title: 'Show in chat', actions: [create, ...picks] });
    if (picks.length > 0) return { label: words.name, icon, onPress: choose };
    return create ? { label: words.name, icon, onPress: openForm } : [];
  }

  return () => {
    const place = openChatOf(session, chat);
    return place ? CARD_TYPES.flatMap((type) => pickerOf(type, place)) : [];
  };
}
