import { startingWords } from '@friends/core/events/startingWords';
import { addTask } from '@friends/core/tasks/commands';
import { type TaskDetails, TaskTitle } from '@friends/core/tasks/rows';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useClient } from '../../../session/contexts';
import { useDates } from '../../../session/useDates';
import { useSave } from '../../../session/useRun';
import { Loading } from '../../../ui/EmptyState';
import { useCardOrigin } from '../../cards/useCardOrigin';
import { useGroupsWith } from '../../groups/useGroups';
import { cardOf } from '../TaskCard';
import { useReadTask } from '../useReadTask';
import { useTaskLine } from '../useTaskLine';
import { useTaskHomes } from '../useTodos';
import { TaskForm } from './TaskForm';

export function NewTaskScreen({ route }: ScreenProps<'NewTask'>): ReactNode {
  const { groupId, lineOf = '', start } = route.params;
  const client = useClient();
  const go = useGo();
  const save = useSave();
  const read = useReadTask();
  const { zone } = useDates();
  const [taskId] = useState(() => client.newId());
  const [home] = useTaskHomes(groupId);
  const groups = useGroupsWith('tasks', groupId);
  const [{ line, rejected }, setLine] = useTaskLine(lineOf);
  const { words, finish } = useCardOrigin(route.params);
  if (!home) return <Missing what="task list" groupId={groupId} tool="tasks" />;
  if (words === undefined) return <Loading />;

  function create(details: TaskDetails, allowLeaving: () => void): string | void {
    const failure = save(addTask, { groupId, taskId, details });
    if (failure) return failure;
    setLine();
    allowLeaving();
    if (finish) finish(cardOf(taskId));
    else go.onTo('Task', { groupId, taskId });
  }

  const text = line || words;
  const [firstLine = '', ...otherLines] = text.split('\n');
  const { details } = read(firstLine, { home, groups, rejected });
  const isTooLong = details.title.length > (TaskTitle.maxLength ?? Infinity);
  const initial = {
    ...details,
    ...(start && { due: { start, end: null, zone } }),
    title: isTooLong ? startingWords(details.title).title : details.title,
    notes: isTooLong || otherLines.length > 0 ? text : '',
  };
  return (
    <TaskForm
      title="New task"
      submitLabel={finish ? 'Create and send' : 'Create task'}
      groupId={groupId}
      initial={initial}
      save={create}
    />
  );
}
