import { deleteNote, moveNote, restoreNote } from '@friends/core/notes/commands';
import type { NoteRow } from '@friends/core/notes/rows';
import { mayMove, refOf } from '@friends/core/notes/views';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useDeleteAndLeave } from '../../navigation/useDeleteAndLeave';
import { useGo } from '../../navigation/useGo';
import { useClient, useSession } from '../../session/contexts';
import { useCopy } from '../../session/useCopy';
import { useRun } from '../../session/useRun';
import { useDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { type Home, useHomes } from '../groups/useHomes';

export function useNoteMenu(note: NoteRow): () => void {
  const { view, personId } = useSession();
  const client = useClient();
  const go = useGo();
  const run = useRun();
  const copy = useCopy();
  const show = useDialog();
  const ref = refOf(note);
  const remove = useDeleteAndLeave(deleteNote, restoreNote, ref, 'Note deleted');
  const others = useHomes('notes').filter(({ id }) => id !== ref.groupId);

  function move({ id: toId, name, isPersonal }: Home): void {
    const newId = client.newId();
    if (!run(moveNote, { ...ref, toId, newId })) return;
    go.onTo('Note', { groupId: toId, noteId: newId });
    showToast(`Moved to ${isPersonal ? 'your personal notes' : name}`);
  }

  function askWhereTo(): void {
    show({
      type: 'menu',
      title: 'Move to',
      actions: others.map((home) => ({
        key: home.id,
        label: home.name,
        icon: home.emblem.icon,
        onPress: () => move(home),
      })),
    });
  }

  const { text, isDeleted } = note.data;
  return () =>
    show({
      type: 'menu',
      title: 'Note options',
      actions: [
        { label: 'Copy text', icon: Copy, onPress: () => copy(text) },
        !isDeleted &&
          others.length > 0 &&
          mayMove(view, note, personId) && { label: 'Move to…', icon: FolderInput, onPress: askWhereTo },
        !isDeleted && { label: 'Delete note', icon: Trash, isDestructive: true, onPress: remove },
      ],
    });
}
