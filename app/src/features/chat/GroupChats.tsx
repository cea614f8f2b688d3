import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TOOLS } from '../groups/emblems';
import type { OfGroup } from '../groups/useGroups';
import { ChatList } from './ChatList';
import { useChats } from './useChats';

export function GroupChats({ group }: OfGroup): ReactNode {
  const go = useGo();
  const chats = useChats(group.id);
  if (chats.some(({ latest }) => latest)) return <ChatList chats={chats} />;
  return (
    <NoMessages>
      <Button label="Say hello" onPress={() => go.to('Chat', { groupId: group.id, chatId: group.id })} />
    </NoMessages>
  );
}

export function NoMessages({ children }: { children?: ReactNode }): ReactNode {
  return (
    <EmptyState
      emblems={[TOOLS.chat]}
      title="No messages yet"
      body="What you write here goes to everyone in the group."
    >
      {children}
    </EmptyState>
  );
}
