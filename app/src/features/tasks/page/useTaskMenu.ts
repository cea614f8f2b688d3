import { deleteTask, restoreTask } from '@friends/core/tasks/commands';
import { shareTask } from '@friends/core/tasks/sharing';
import type { Todo } from '@friends/core/tasks/todo';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useDeleteAndLeave } from '../../../navigation/useDeleteAndLeave';
import { useGo } from '../../../navigation/useGo';
import { useRun } from '../../../session/useRun';
import { useDialog } from '../../../ui/dialogs';
import { useShowInChat } from '../../cards/useShowInChat';
import { useGroupsWith } from '../../groups/useGroups';
import { cardOf } from '../TaskCard';
import { useRoundRef } from '../useTodos';

export function useTaskMenu(todo: Todo): () => void {
  const go = useGo();
  const run = useRun();
  const show = useDialog();
  const ref = useRoundRef(todo);
  const remove = useDeleteAndLeave(deleteTask, restoreTask, ref, 'Task deleted');
  const showInChat = useShowInChat(todo.groupId, cardOf(todo.task.id));
  const groups = useGroupsWith('tasks').map(({ id: groupId, data }) => {
    const moved = { groupId, taskId: todo.task.id };
    return { key: groupId, label: data.name, onPress: () => run(shareTask, moved) && go.onTo('Task', moved) };
  });
  const share = (): void =>
    show({ type: 'menu', title: 'Move it to which group? All its members will see it.', actions: groups });

  const actions = [
    showInChat,
    todo.isPersonal &&
      todo.state === 'open' &&
      groups.length > 0 && { label: 'Move to a group', icon: Users, onPress: share },
    { label: 'Delete task', icon: Trash, isDestructive: true, onPress: remove },
  ];
  return () => show({ type: 'menu', title: todo.title, actions });
}
