import { deleteMessage, removeAttachment } from '@friends/core/chat/commands';
import type { MessageRow } from '@friends/core/chat/rows';
import type { Attachment } from '@friends/core/sync/files';
import { homeOf } from '@friends/core/sync/space';
import Trash from 'lucide-react-native/icons/trash';
import { useRun } from '../../../session/useRun';
import { useDialog } from '../../../ui/dialogs';
import { NOUNS } from '../../media/wording';

/** Returns a function that asks whether to delete one file of a message, or all of it. */
export function useDeleteFile(): (message: MessageRow, file: Attachment) => void {
  const run = useRun();
  const show = useDialog();
  return ({ id: messageId, space, data }, file) => {
    const ids = { groupId: homeOf(space), messageId };
    const look = { icon: Trash, isDestructive: true };
    const holdsMore = data.text !== '' || data.attachments?.length !== 1;
    show({
      type: 'menu',
      title: 'Delete for everyone? This can’t be undone.',
      actions: [
        {
          ...look,
          label: `Delete this ${NOUNS[file.type].toLowerCase()}`,
          onPress: () => run(removeAttachment, { ...ids, fileId: file.id }),
        },
        holdsMore && { ...look, label: 'Delete the whole message', onPress: () => run(deleteMessage, ids) },
      ],
    });
  };
}
