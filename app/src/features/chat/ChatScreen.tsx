import { editMessage, sendMessage } from '@friends/core/chat/commands';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useMemo, useState } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useClient, useSession } from '../../session/contexts';
import { useRun } from '../../session/useRun';
import { Header } from '../../ui/Header';
import { countedPeople } from '../../wording/counts';
import { useMembers } from '../groups/useGroups';
import { Composer } from './Composer';
import { draftsOf } from './drafts';
import { MessageList } from './MessageList';
import type { Entry } from './timeline';
import { useChatTitle } from './useChats';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { groupId, chatId } = route.params;
  const go = useGo();
  const members = useMembers(groupId);
  const title = useChatTitle(route.params);
  if (!title) return <Missing what="chat" groupId={groupId} tool="chat" />;
  return (
    <>
      <Header
        title={title}
        subtitle={countedPeople(members.length)}
        onBack={go.back}
        actions={[{ label: 'Open the group', icon: Users, onPress: () => go.to('Group', { groupId }) }]}
      />
      <Conversation key={chatId} groupId={groupId} chatId={chatId} />
    </>
  );
}

function Conversation({ groupId, chatId }: ChatRef): ReactNode {
  const chat = useMemo(() => ({ groupId, chatId }), [chatId, groupId]);
  const client = useClient();
  const session = useSession();
  const run = useRun();
  const [sentCount, setSentCount] = useState(0);
  const [editing, setEditing] = useState<Entry>();
  const drafts = draftsOf(session);

  function send(text: string): boolean {
    const isSent = run(sendMessage, { ...chat, messageId: client.newId(), text });
    if (isSent) setSentCount(sentCount + 1);
    return isSent;
  }

  function saveEdit({ id, text: before, notSent }: Entry, text: string): boolean {
    const isSaved = notSent
      ? send(text)
      : text === before || run(editMessage, { groupId, messageId: id, text });
    if (!isSaved) return false;
    if (notSent) session.discard(notSent.id);
    setEditing(undefined);
    return true;
  }

  return (
    <>
      <MessageList chat={chat} sentCount={sentCount} onEdit={setEditing} />
      {editing ? (
        <Composer
          key={editing.id}
          initial={editing.text}
          onSend={(text) => saveEdit(editing, text)}
          onCancel={() => setEditing(undefined)}
        />
      ) : (
        <Composer
          initial={drafts.get(chatId) ?? ''}
          onChange={(text) => drafts.set(chatId, text)}
          onSend={send}
        />
      )}
    </>
  );
}
