import { deleteMessage } from '@friends/core/chat/commands';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCopy } from '../../session/useCopy';
import { useRun } from '../../session/useRun';
import { useDialog } from '../../ui/dialogs';
import type { Entry } from './timeline';

/** Returns a function that shows what can be done with a message. */
export function useMessageMenu(groupId: string, { id, text, isMine }: Entry, edit: () => void): () => void {
  const run = useRun();
  const copy = useCopy();
  const show = useDialog();

  function askToDelete(): void {
    show({
      type: 'confirm',
      title: 'Delete this message?',
      body: 'It is erased for everyone. This can’t be undone.',
      action: { label: 'Delete', onPress: () => run(deleteMessage, { groupId, messageId: id }) },
    });
  }

  return () =>
    show({
      type: 'menu',
      title: 'Message options',
      actions: [
        { label: 'Copy text', icon: Copy, onPress: () => copy(text) },
        isMine && { label: 'Edit message', icon: Pencil, onPress: edit },
        isMine && { label: 'Delete message', icon: Trash, isDestructive: true, onPress: askToDelete },
      ],
    });
}
