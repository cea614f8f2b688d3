import { type EventTime, isAllDay, whenIn } from '../events/time';
import { mayActFor } from '../groups/access';
import type { PersonId } from '../ids';
import type { Thread } from '../sync/row';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { addDays } from '../time/days';
import { dateOf } from '../time/localTime';
import { Completion, Task, type TaskData } from './rows';
import { isFor, isSnoozed, type Todo, todoOf } from './todo';

/** Someone's clock and calendar at one moment. */
export interface Viewpoint {
  now: number;
  zone: string;
  today: string;
}

export const isOpen = ({ isDone, isDeleted }: TaskData): boolean => !isDone && !isDeleted;

/** Those of a group or a person that `keeps` wants, oldest first. */
export function todosIn(
  reader: Reader,
  home: string,
  viewpoint: Viewpoint,
  keeps: (task: TaskData) => boolean,
): Todo[] {
  return reader
    .list(Task, mainSpace(home))
    .filter(({ data }) => keeps(data))
    .map((task) => todoOf(reader, task, viewpoint))
    .filter(({ state }) => state !== 'lapsed');
}

/** On the viewer's calendar. Zone arithmetic is slow, so only a time from elsewhere gets any. */
export const dueDayOf = (due: EventTime, zone: string): string =>
  isAllDay(due) || due.zone === zone ? dateOf(due.start) : whenIn(zone, due).firstDay;

/** Due today or overdue, and not snoozed. */
export const isForToday = (todo: Todo, { now, zone, today }: Viewpoint): boolean =>
  todo.due !== null && dueDayOf(todo.due, zone) <= today && !isSnoozed(todo, now);

/** A person's open tasks for today in one home: their own, and those for anyone that are unclaimed. */
export function todayFor(reader: Reader, home: string, personId: PersonId, viewpoint: Viewpoint): Todo[] {
  // No two zones are further apart than this.
  const beyond = addDays(viewpoint.today, 3);
  const isNear = ({ due, occurrence }: TaskData): boolean =>
    ((occurrence.changes?.due ?? due)?.start ?? beyond) < beyond;
  return todosIn(reader, home, viewpoint, (task) => isOpen(task) && isNear(task)).filter(
    (todo) => isFor(todo, personId) && isForToday(todo, viewpoint),
  );
}

/** Soonest first: within a day those with a time, and last those without a date. Then oldest first. */
export function soonestFirst(todos: readonly Todo[], zone: string): Todo[] {
  const timeOf = ({ due }: Todo): number =>
    due && !isAllDay(due) ? whenIn(zone, due).startsAt : Number.MAX_VALUE;
  return todos
    .map((todo) => ({ todo, day: todo.due ? dueDayOf(todo.due, zone) : '~' }))
    .sort((a, b) =>
      a.day === b.day
        ? timeOf(a.todo) - timeOf(b.todo) || olderFirst(a.todo, b.todo)
        : a.day < b.day
          ? -1
          : 1,
    )
    .map(({ todo }) => todo);
}

const olderFirst = (a: Todo, b: Todo): number =>
  a.groupId === b.groupId ? a.task.sort - b.task.sort : a.groupId < b.groupId ? -1 : 1;

/** Whom a plain tick is for: the child or placeholder whose task it is, if I act for them, and else me. */
export function likelyDoer(reader: Reader, { groupId, doerIds }: Todo, me: PersonId): PersonId {
  return doerIds.includes(me) ? me : (doerIds.find((id) => mayActFor(reader, groupId, me, id)) ?? me);
}

export const historyThread = (home: string): Thread => ({
  space: mainSpace(home),
  kind: Completion.name,
  parent: '',
});
