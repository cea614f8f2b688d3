import { createChat } from '@friends/core/chat/chatCommands';
import { ChatName } from '@friends/core/chat/rows';
import type { GroupRow } from '@friends/core/groups/rows';
import { useGo } from '../../navigation/useGo';
import { useClient } from '../../session/contexts';
import { useSave } from '../../session/useRun';
import { useDialog } from '../../ui/dialogs';
import { PURPOSES } from '../groups/emblems';
import { useGroupsWith } from '../groups/useGroups';

/** Returns a function that starts a chat. Without `groupId` it first asks where, if there is a choice. */
export function useNewChat(groupId?: string): () => void {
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

  return () => {
    const [first, second] = groups;
    if (first && !second) return askForName(first);
    show({
      type: 'menu',
      title: 'In which group?',
      actions: groups.map((group) => ({
        key: group.id,
        label: group.data.name,
        icon: PURPOSES[group.data.purpose].icon,
        onPress: () => askForName(group),
      })),
    });
  };
}
