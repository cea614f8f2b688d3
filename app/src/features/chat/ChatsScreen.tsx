import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TitleHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { TOOLS } from '../groups/emblems';
import { useSearchAction } from '../search/useSearchAction';
import { ChatList } from './ChatList';
import { useChats } from './useChats';
import { useNewChat } from './useNewChat';

export function ChatsScreen(): ReactNode {
  const session = useSession();
  const go = useGo();
  const chats = useChats();
  const search = useSearchAction();
  const newChat = { label: 'New chat', icon: SquarePen, onPress: useNewChat() };
  return (
    <Screen
      header={<TitleHeader title="Chats" actions={[search, chats.length > 0 && newChat]} />}
      onRefresh={() => session.refresh()}
    >
      {chats.length > 0 ? (
        <ChatList chats={chats} namesGroups />
      ) : (
        <EmptyState
          emblems={[TOOLS.chat]}
          title="No chats yet"
          body="Your groups’ chats gather here, unless an admin has switched them off."
        >
          <Button label="Create a group" onPress={() => go.to('NewGroup')} />
        </EmptyState>
      )}
    </Screen>
  );
}

/** Beside the list in a wide window. Opening a chat unasked would mark it as read. */
export function PickAChat(): ReactNode {
  return <EmptyState emblems={[TOOLS.chat]} title="Pick a chat" body="It opens here, beside the list." />;
}
