import { deleteTask, restoreTask } from '@friends/core/tasks/commands';
import type { Todo } from '@friends/core/tasks/todo';
import Trash from 'lucide-react-native/icons/trash';
import { useGo } from '../../../navigation/useGo';
import { useRun } from '../../../session/useRun';
import { useDialog } from '../../../ui/dialogs';
import { showToast } from '../../../ui/toast';
import { useShowInChat } from '../../cards/useShowInChat';
import { cardOf } from '../TaskCard';
import { useRoundRef } from '../useTodos';

export function useTaskMenu(todo: Todo): () => void {
  const go = useGo();
  const run = useRun();
  const show = useDialog();
  const ref = useRoundRef(todo);
  const showInChat = useShowInChat(todo.groupId, cardOf(todo.task.id));

  function remove(): void {
    if (!run(deleteTask, ref)) return;
    go.back();
    showToast('Task deleted', () => run(restoreTask, ref));
  }

  const actions = [showInChat, { label: 'Delete task', icon: Trash, isDestructive: true, onPress: remove }];
  return () => show({ type: 'menu', title: todo.title, actions });
}
