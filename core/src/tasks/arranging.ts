import { groupBy } from '../collections';
import { isAllDay, whenIn } from '../events/time';
import type { Reader } from '../sync/source';
import { addDays } from '../time/days';
import { columnOf, columnsOf, DONE_COLUMN } from './board';
import { isSnoozed, type Todo } from './todo';
import { dueDayOf, isForToday, type Viewpoint } from './views';

const olderFirst = (a: Todo, b: Todo): number =>
  a.groupId === b.groupId ? a.task.sort - b.task.sort : a.groupId < b.groupId ? -1 : 1;

/** Within a day those with a time come first, and those without a date come last of all. */
export function soonestFirst(todos: readonly Todo[], zone: string): Todo[] {
  const timeOf = ({ due }: Todo): number =>
    due && !isAllDay(due) ? whenIn(zone, due).startsAt : Number.MAX_VALUE;
  const byDay = groupBy(todos, ({ due }) => (due ? dueDayOf(due, zone) : 'none'));
  return [...byDay]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([, within]) => within.sort((a, b) => timeOf(a) - timeOf(b) || olderFirst(a, b)));
}

/** `today` includes what is overdue, and `soon` is the seven days after it. */
export type Stretch = 'today' | 'soon' | 'undated' | 'later' | 'snoozed';

export function byStretch(todos: readonly Todo[], viewpoint: Viewpoint): Map<Stretch, Todo[]> {
  const { now, zone, today } = viewpoint;
  const lastSoon = addDays(today, 7);
  return groupBy(soonestFirst(todos, zone), (todo): Stretch => {
    if (isSnoozed(todo, now)) return 'snoozed';
    if (!todo.due) return 'undated';
    if (isForToday(todo, viewpoint)) return 'today';
    return dueDayOf(todo.due, zone) <= lastSoon ? 'soon' : 'later';
  });
}

export interface Lane {
  name: string;
  todos: Todo[];
}

/** One board for these homes, on which their columns of the same name are one. */
export function lanesOf(
  reader: Reader,
  homes: readonly string[],
  todos: readonly Todo[],
  zone: string,
): Lane[] {
  const columns = new Map(homes.map((home) => [home, columnsOf(reader, home)]));
  const byName = groupBy(todos, (todo) =>
    todo.state === 'done' ? DONE_COLUMN : columnOf(columns.get(todo.groupId) ?? [], todo)?.name,
  );
  const names = new Set([...columns.values()].flat().map(({ name }) => name));
  const doneAt = ({ series }: Todo): number => series.latest?.at ?? 0;
  return [
    ...[...names].map((name) => ({ name, todos: soonestFirst(byName.get(name) ?? [], zone) })),
    { name: DONE_COLUMN, todos: byName.get(DONE_COLUMN)?.sort((a, b) => doneAt(b) - doneAt(a)) ?? [] },
  ];
}
