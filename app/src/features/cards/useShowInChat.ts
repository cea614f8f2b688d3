import type { CardRef } from '@friends/core/chat/rows';
import MessageSquareShare from 'lucide-react-native/icons/message-square-share';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import type { Action } from '../../ui/Button';
import { useDialog } from '../../ui/dialogs';
import { useChats } from '../chat/useChats';
import { TOOLS } from '../groups/emblems';
import { cardSources } from './cardSources';
import { useSendCard } from './useSendCard';

/** For an item's own menu. It asks which chat if there are several, and is false if there is none. */
export function useShowInChat(home: string, card: CardRef): Action | false {
  const session = useSession();
  const go = useGo();
  const show = useDialog();
  const sendCard = useSendCard();
  const actions = useChats()
    .filter((place) => place.isOpen && cardSources(session, place).some(({ id }) => id === home))
    .map(({ groupId, chatId, title }) => ({
      key: `${groupId}/${chatId}`,
      label: title,
      icon: TOOLS.chat.icon,
      onPress: () =>
        sendCard({ groupId, chatId }, { ...card, groupId: home }) && go.to('Chat', { groupId, chatId }),
    }));
  const onPress =
    actions.length > 1 ? () => show({ type: 'menu', title: 'In which chat?', actions }) : actions[0]?.onPress;
  return onPress ? { label: 'Show in chat', icon: MessageSquareShare, onPress } : false;
}
