import type { PersonId } from '../ids';
import { soonestFirst } from '../tasks/arranging';
import { isFor, isSnoozed, type Todo } from '../tasks/todo';
import { isForToday, type Viewpoint } from '../tasks/views';

/**
 * Those of a group's open tasks that a child may tick. Never one that lies ahead, or a repeating one would pay
 * for ever. Without a date, one for anyone must be worth points, which keeps the grown-ups' backlog out.
 */
export function choresFor(childId: PersonId, todos: readonly Todo[], viewpoint: Viewpoint): Todo[] {
  const isOnOffer = (todo: Todo): boolean =>
    todo.due
      ? isForToday(todo, viewpoint)
      : !isSnoozed(todo, viewpoint.now) && (todo.doerIds.length > 0 || todo.points > 0);
  return soonestFirst(
    todos.filter((todo) => isFor(todo, childId) && isOnOffer(todo)),
    viewpoint.zone,
  );
}
