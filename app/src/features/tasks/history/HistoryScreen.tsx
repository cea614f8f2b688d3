import { restoreTask } from '@friends/core/tasks/commands';
import type { TaskData } from '@friends/core/tasks/rows';
import type { Todo } from '@friends/core/tasks/todo';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useRun } from '../../../session/useRun';
import { DeletedSection } from '../../../ui/DeletedSection';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { Tabs } from '../../../ui/Tabs';
import { useGroup } from '../../groups/useGroups';
import { keyOf, useTaskHomes, useTodos } from '../useTodos';
import { Completions } from './Completions';

const PARTS = [
  { value: 'done', label: 'Done' },
  { value: 'deleted', label: 'Deleted' },
];

const isDeleted = (task: TaskData): boolean => task.isDeleted;

export function HistoryScreen({ route }: ScreenProps<'TaskHistory'>): ReactNode {
  const groupId = route.params?.groupId;
  const go = useGo();
  const group = useGroup(groupId ?? '');
  const deleted = useTodos(groupId, isDeleted);
  const [part, setPart] = useState('done');
  if (useTaskHomes(groupId).length === 0) return <Missing what="history" groupId={groupId} tool="tasks" />;
  return (
    <Screen
      header={
        <>
          <Header title="Completed" subtitle={group?.data.name} onBack={go.back} />
          {deleted.length > 0 && <Tabs label="History" options={PARTS} value={part} onChange={setPart} />}
        </>
      }
    >
      {part === 'deleted' && deleted.length > 0 ? (
        <DeletedTasks todos={deleted} />
      ) : (
        <Completions groupId={groupId} />
      )}
    </Screen>
  );
}

function DeletedTasks({ todos }: { todos: readonly Todo[] }): ReactNode {
  const go = useGo();
  const run = useRun();
  const items = todos.map((todo) => {
    const ref = { groupId: todo.groupId, taskId: todo.task.id };
    return {
      key: keyOf(todo),
      title: todo.title,
      onPress: () => go.to('Task', ref),
      onRestore: () => run(restoreTask, ref),
    };
  });
  return <DeletedSection items={items} />;
}
