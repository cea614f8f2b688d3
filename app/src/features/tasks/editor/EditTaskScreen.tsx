import { editTask } from '@friends/core/tasks/commands';
import { asOneTimeChanges, editableDetails } from '@friends/core/tasks/editing';
import { editTaskOnce } from '@friends/core/tasks/occurrenceCommands';
import type { TaskDetails } from '@friends/core/tasks/rows';
import type { Todo } from '@friends/core/tasks/todo';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useSession } from '../../../session/contexts';
import { useRun, useSave } from '../../../session/useRun';
import { useDialog } from '../../../ui/dialogs';
import { changedFields } from '../../../ui/useForm';
import { useRoundRef, useTodo } from '../useTodos';
import { TaskForm } from './TaskForm';

export function EditTaskScreen({ route }: ScreenProps<'EditTask'>): ReactNode {
  const { groupId, taskId } = route.params;
  const todo = useTodo(groupId, taskId);
  return todo ? (
    <Editor key={taskId} current={todo} />
  ) : (
    <Missing what="task" groupId={groupId} tool="tasks" />
  );
}

function Editor({ current }: { current: Todo }): ReactNode {
  const { view } = useSession();
  const go = useGo();
  const run = useRun();
  const save = useSave();
  const show = useDialog();
  // As it was when the form opened, or what others change meanwhile would be sent back as mine.
  const [{ todo, initial }] = useState(() => ({ todo: current, initial: editableDetails(view, current) }));
  const ref = useRoundRef(todo);

  function submit(details: TaskDetails, allowLeaving: () => void): string | void {
    const changes = changedFields(initial, details);
    const once =
      current.state === 'open' && current.round === todo.round && asOneTimeChanges(initial, changes);

    function leave(): void {
      allowLeaving();
      go.back();
    }

    if (Object.keys(changes).length === 0) return leave();
    if (!once) return save(editTask, { ...ref, changes }) ?? leave();
    show({
      type: 'menu',
      title: 'Which should change?',
      actions: [
        { label: 'Only this one', onPress: () => run(editTaskOnce, { ...ref, changes: once }) && leave() },
        { label: 'This and following', onPress: () => run(editTask, { ...ref, changes }) && leave() },
      ],
    });
  }

  return (
    <TaskForm
      title="Edit task"
      submitLabel="Save"
      groupId={todo.groupId}
      initial={initial}
      todo={todo}
      save={submit}
    />
  );
}
