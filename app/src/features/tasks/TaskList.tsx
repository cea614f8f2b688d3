import { mainSpace } from '@friends/core/sync/space';
import { byStretch, type Stretch } from '@friends/core/tasks/arranging';
import { Task } from '@friends/core/tasks/rows';
import type { Todo } from '@friends/core/tasks/todo';
import History from 'lucide-react-native/icons/history';
import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListSection } from '../../ui/ListSection';
import { TOOLS } from '../groups/emblems';
import { HandIns } from './HandIns';
import { TaskRow, type TaskRowProps } from './TaskRow';
import { useLingering } from './useLingering';
import { keyOf, type TaskScope, useTaskHomes, useTodos } from './useTodos';

export function TaskList({ groupId }: TaskScope): ReactNode {
  const go = useGo();
  const dates = useDates();
  const showsGroup = useTaskHomes(groupId).length > 1;
  const [todos, onTicked] = useLingering(useTodos(groupId));
  const stretches = useMemo(() => byStretch(todos, dates), [dates, todos]);
  // Today is painted first, so that a long list opens at once.
  const showsRest = useDeferredValue(true, !stretches.has('today'));

  const section = (stretch: Stretch, title: string): ReactNode =>
    (stretch === 'today' || showsRest) && (
      <TaskSection
        title={title}
        todos={stretches.get(stretch) ?? []}
        showsGroup={showsGroup}
        omits={stretch === 'today' ? 'day' : undefined}
        onTicked={onTicked}
      />
    );

  return (
    <>
      {section('today', 'Today')}
      <HandIns groupId={groupId} />
      {todos.length === 0 && <NoTasks groupId={groupId} />}
      {section('soon', 'Next 7 days')}
      {section('undated', 'No date')}
      {section('later', 'Later')}
      {section('snoozed', 'Snoozed')}
      <Button
        variant="plain"
        label="Completed"
        icon={History}
        onPress={() => go.to('TaskHistory', groupId ? { groupId } : {})}
      />
    </>
  );
}

type TaskSectionProps = Omit<TaskRowProps, 'todo'> & { title: string; todos: readonly Todo[] };

const TaskSection = memo(
  function TaskSection({ title, todos, ...row }: TaskSectionProps): ReactNode {
    return (
      <ListSection title={title} items={todos}>
        {(todo) => <TaskRow key={keyOf(todo)} todo={todo} {...row} />}
      </ListSection>
    );
  },
  (before, { todos, showsGroup }) =>
    before.showsGroup === showsGroup &&
    before.todos.length === todos.length &&
    todos.every((todo, index) => todo === before.todos[index]),
);

function NoTasks({ groupId }: TaskScope): ReactNode {
  const { view, personId } = useSession();
  const hasFinished = useTaskHomes(groupId).some((home) =>
    view.list(Task, mainSpace(home)).some(({ data }) => data.isDone),
  );
  const body =
    groupId && groupId !== personId
      ? 'Type one below, with a day or a repeat if it has one. “@” and a name gives it to someone, and “+5” makes it worth points.'
      : `Type one below, such as “call the dentist tomorrow at 9”. ${groupId ? 'Nobody else sees it.' : 'What your groups need from you gathers here too.'}`;
  return <EmptyState emblems={[TOOLS.tasks]} title={hasFinished ? 'All done' : 'No tasks yet'} body={body} />;
}
