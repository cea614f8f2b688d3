import { createChat } from '@friends/core/chat/chatCommands';
import { ChatName } from '@friends/core/chat/rows';
import type { GroupRow } from '@friends/core/groups/rows';
import { useGo } from '../../navigation/useGo';
import { useClient } from '../../session/contexts';
import { useSave } from '../../session/useRun';
import { useDialog } from '../../ui/dialogs';
import { useFriendCount, useMessageFriend } from '../friends/useFriends';
import { useGroupsWith } from '../groups/useGroups';
import { NewChatChoices } from './NewChatChoices';

/**
 * Returns a function that starts a chat, if there is anywhere to do so. Without `groupId` it first asks
 * with which friend or in which group.
 */
export function useNewChat(groupId?: string): (() => void) | undefined {
  const message = useMessageFriend();
  const offersFriends = useFriendCount('friends') > 0 && message !== undefined && !groupId;
  const groups = useGroupsWith('chat', groupId);
  const client = useClient();
  const go = useGo();
  const save = useSave();
  const show = useDialog();

  function askForName(group: GroupRow): void {
    const chat = { groupId: group.id, chatId: client.newId() };
    show({
      type: 'prompt',
      title: `New chat in ${group.data.name}`,
      label: 'Chat name',
      input: { placeholder: 'What it is about' },
      schema: ChatName,
      submitLabel: 'Create chat',
      onSubmit: (name) => save(createChat, { ...chat, name }) ?? go.to('Chat', chat),
    });
  }

  const [first, second] = groups;
  if (!offersFriends && !second) return first && (() => askForName(first));
  return () =>
    show({
      type: 'custom',
      title: 'New chat',
      render: (close) => (
        <NewChatChoices
          groups={groups}
          onGroup={askForName}
          onFriend={(personId) => {
            close();
            message?.(personId);
          }}
        />
      ),
    });
}
