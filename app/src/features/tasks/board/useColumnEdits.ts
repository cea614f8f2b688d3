import { addColumn, ColumnName, columnsOf, editColumn, removeColumn } from '@friends/core/tasks/board';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useClient, useSession } from '../../../session/contexts';
import { useRun, useSave } from '../../../session/useRun';
import { useDialog } from '../../../ui/dialogs';
import { showToast } from '../../../ui/toast';

const NAME = { type: 'prompt', label: 'Name', schema: ColumnName } as const;

export function useColumnEdits(groupId: string): { askForNew: () => void; showMenu: (name: string) => void } {
  const { view } = useSession();
  const client = useClient();
  const run = useRun();
  const save = useSave();
  const show = useDialog();

  function askForNew(): void {
    const onSubmit = (name: string): string | void =>
      save(addColumn, { groupId, columnId: client.newId(), name });
    show({ ...NAME, title: 'New column', submitLabel: 'Add column', onSubmit });
  }

  function showMenu(name: string): void {
    const columns = columnsOf(view, groupId);
    const place = columns.findIndex((each) => each.name === name);
    const ref = { groupId, columnId: columns[place]?.id ?? '' };
    const moveBy = (step: number) => () => run(editColumn, { ...ref, place: place + step });

    function rename(): void {
      const onSubmit = (typed: string): string | void => save(editColumn, { ...ref, name: typed });
      show({ ...NAME, title: 'Rename column', initial: name, submitLabel: 'Save', onSubmit });
    }

    function remove(): void {
      if (run(removeColumn, ref))
        showToast('Column removed. Its tasks are in the first.', () =>
          run(addColumn, { ...ref, name, place }),
        );
    }

    show({
      type: 'menu',
      title: name,
      actions: [
        { label: 'Rename', icon: Pencil, onPress: rename },
        place > 0 && { label: 'Move left', icon: ArrowLeft, onPress: moveBy(-1) },
        place < columns.length - 1 && { label: 'Move right', icon: ArrowRight, onPress: moveBy(1) },
        columns.length > 1 && { label: 'Remove column', icon: Trash, isDestructive: true, onPress: remove },
      ],
    });
  }

  return { askForNew, showMenu };
}
