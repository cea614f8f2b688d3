import { soonestFirst } from '@friends/core/tasks/arranging';
import { isFor, type Todo } from '@friends/core/tasks/todo';
import { isForToday } from '@friends/core/tasks/views';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { TaskRow } from './TaskRow';
import { useLingering } from './useLingering';
import { useTodos } from './useTodos';

const LIMIT = 4;

/** For a group's Overview, mine first. Nothing if none is due. */
export function TodayTasks({ groupId }: { groupId: string }): ReactNode {
  const { personId } = useSession();
  const go = useGo();
  const dates = useDates();
  const [open, onTicked] = useLingering(useTodos(groupId));
  const rank = (todo: Todo): number => Number(!isFor(todo, personId));
  const todos = soonestFirst(
    open.filter((todo) => isForToday(todo, dates)),
    dates.zone,
  ).sort((a, b) => rank(a) - rank(b));
  if (todos.length === 0) return null;
  const all = { label: `All ${todos.length}`, onPress: () => go.to('Group', { groupId, tab: 'tasks' }) };
  return (
    <Section title="Today" action={todos.length > LIMIT ? all : undefined}>
      <Card>
        {todos.slice(0, LIMIT).map((todo) => (
          <TaskRow key={todo.task.id} todo={todo} omits="day" onTicked={onTicked} />
        ))}
      </Card>
    </Section>
  );
}
