import { personIn } from '@friends/core/groups/views';
import {
  addChecklistItem,
  editChecklistItem,
  makeSubtask,
  removeChecklistItem,
  tickChecklistItem,
} from '@friends/core/tasks/checklist';
import { type ChecklistItemRow, TaskTitle } from '@friends/core/tasks/rows';
import type { Todo } from '@friends/core/tasks/todo';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListTree from 'lucide-react-native/icons/list-tree';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useLive } from '../../../session/useLive';
import { useRun, useSave } from '../../../session/useRun';
import { AvatarStack } from '../../../ui/Avatar';
import { useDialog } from '../../../ui/dialogs';
import { Icon } from '../../../ui/Icon';
import { showToast } from '../../../ui/toast';
import { usePersonSheet } from '../../../ui/usePersonSheet';
import { usePeople } from '../../groups/useGroups';
import { TickRow } from '../TickRow';
import { useRoundRef } from '../useTodos';

/** A tap on its words opens its menu. */
export function ChecklistLine({ todo, item }: { todo: Todo; item: ChecklistItemRow }): ReactNode {
  const { groupId, task, series, round, isPersonal } = todo;
  const { text, personId, tickedIn } = item.data;
  const run = useRun();
  const save = useSave();
  const show = useDialog();
  const pickPerson = usePersonSheet(usePeople(groupId));
  const person = useLive(({ view }) => personId && personIn(view, groupId, personId), [groupId, personId]);
  const ref = { ...useRoundRef(todo), itemId: item.id };
  const isTicked = tickedIn === round;
  const tick = (ticked: boolean): boolean => run(tickChecklistItem, { ...ref, isTicked: ticked });

  function askWho(): void {
    pickPerson({
      title: text,
      label: 'Who does it?',
      nobodyLabel: 'Nobody in particular',
      value: person?.id,
      onPick: (picked) => run(editChecklistItem, { ...ref, changes: { personId: picked } }),
    });
  }

  function reword(): void {
    show({
      type: 'prompt',
      title: 'Edit step',
      label: 'Step',
      initial: text,
      schema: TaskTitle,
      submitLabel: 'Save',
      onSubmit: (typed) => save(editChecklistItem, { ...ref, changes: { text: typed } }),
    });
  }

  function remove(): void {
    const restore = (): boolean =>
      run(addChecklistItem, { ...ref, text, personId }) && isTicked && tick(true);
    if (run(removeChecklistItem, ref)) showToast('Step removed', restore);
  }

  const actions = [
    !isPersonal && { label: 'Give to someone', icon: User, onPress: askWho },
    !task.parent &&
      !isTicked && {
        label: series.due?.repeat ? 'Make it a one-off subtask' : 'Make it a subtask',
        icon: ListTree,
        onPress: () => run(makeSubtask, ref),
      },
    { label: 'Edit', icon: Pencil, onPress: reword },
    { label: 'Remove', icon: Trash, isDestructive: true, onPress: remove },
  ];
  return (
    <TickRow
      title={text}
      color={isTicked ? 'muted' : 'text'}
      trailing={
        <>
          {person && <AvatarStack people={[person]} label={`For ${person.name}`} />}
          <Icon glyph={Ellipsis} size={16} color="muted" />
        </>
      }
      isTicked={isTicked}
      onTick={tick}
      onPress={() => show({ type: 'menu', title: text, actions })}
    />
  );
}
