import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { Button } from '../../ui/Button';
import type { OfGroup } from '../groups/useGroups';
import { ChatList } from './ChatList';
import { NoMessages } from './NoMessages';
import { useChats } from './useChats';
import { useNewChat } from './useNewChat';

export function GroupChats({ group }: OfGroup): ReactNode {
  const go = useGo();
  const chats = useChats(group.id);
  const startChat = useNewChat(group.id);
  const newChat = startChat && (
    <Button variant="secondary" label="New chat" icon={Plus} onPress={startChat} />
  );
  if (chats.length === 1 && !chats[0]?.latest)
    return (
      <NoMessages>
        <Button label="Say hello" onPress={() => go.to('Chat', { groupId: group.id, chatId: group.id })} />
        {newChat}
      </NoMessages>
    );
  return (
    <>
      <ChatList chats={chats} />
      {newChat}
    </>
  );
}
