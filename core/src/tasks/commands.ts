import { z } from 'zod';
import { NOBODY, recordActivity } from '../activity/rows';
import type { EventTime } from '../events/time';
import type { Refusal } from '../refusal';
import { isSameRepeat } from '../repeats/choices';
import { defineCommand } from '../sync/command';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { dateOf } from '../time/localTime';
import { inAnyTasks, maySetTerms, OfTask } from './access';
import { saveTask, setAlarms, tellNewDoers, todoFor, withTask } from './changeTask';
import { Task, TaskDetails } from './rows';
import { dueFrom } from './schedule';
import { type Todo, todoOf } from './todo';

/** A repeat starts on one of its own dates. Undefined if it has none left. */
const firstDue = (due: EventTime | null, from = ''): EventTime | null | undefined =>
  due?.repeat ? dueFrom(due, from) : due;

export function createTask(
  tx: Transaction,
  { groupId, taskId: id }: OfTask,
  details: TaskDetails,
  parent?: string,
): void {
  const space = mainSpace(groupId);
  const start = { occurrence: { round: 0 }, turnId: null, latest: null, isDone: false, isDeleted: false };
  tx.create(Task, space, {
    id,
    parent,
    data: { ...details, ...start, createdBy: tx.actor, changedAt: tx.now },
  });
  setAlarms(tx, { space, id });
  tellNewDoers(tx, { space, id }, []);
}

export const addTask = defineCommand({
  name: 'addTask',
  input: OfTask.extend({ details: TaskDetails }),
  ...inAnyTasks,
  run({ groupId, taskId, details }, tx): Refusal | void {
    const due = firstDue(details.due);
    if (due === undefined) return 'invalid';
    createTask(tx, { groupId, taskId }, { ...details, due });
    if (groupId !== tx.actor) recordActivity(tx, groupId, { type: 'taskAdded', subjectId: taskId }, NOBODY);
  },
});

/** An editor shows the day that the open occurrence was put off to. A new time leaves all days as they are. */
function retimed(
  { series, changes }: Todo,
  due: EventTime,
): Record<'series' | 'open', EventTime> | undefined {
  if (!series.due?.repeat || !changes?.due || !isSameRepeat(series.due.repeat, due.repeat)) return undefined;
  if (dateOf(changes.due.start) !== dateOf(due.start)) return undefined;
  return {
    series: { ...due, start: dateOf(series.due.start) + due.start.slice(10) },
    open: { ...due, repeat: undefined },
  };
}

/** The open occurrence and all that follow. `round` is the one that the person saw. */
export const editTask = defineCommand({
  name: 'editTask',
  input: OfTask.extend({ round: z.int().optional(), changes: TaskDetails.partial() }),
  ...inAnyTasks,
  run: ({ changes, round, ...input }, tx) =>
    withTask(tx, input, (todo): Refusal | void => {
      const { task, series } = todo;
      const setsTerms = (changes.points ?? changes.needsProof ?? changes.needsApproval) !== undefined;
      if (setsTerms && !maySetTerms(tx, todo, tx.actor)) return 'not_allowed';
      if (task.parent && changes.due?.repeat) return 'invalid';

      // An edit that arrives after its occurrence was done must bring back neither that date nor that turn.
      const hasMovedOn = todo.round > (round ?? Infinity);
      const earliest = hasMovedOn && series.due ? dateOf(series.due.start) : '';
      const times = changes.due && retimed(todo, changes.due);
      const due = changes.due && firstDue(times?.series ?? changes.due, earliest);
      if (changes.due && !due) return 'invalid';
      const kept = Object.entries(todo.changes ?? {}).filter(([field]) => !(field in changes));
      saveTask(tx, todo, {
        ...changes,
        due,
        occurrence: {
          ...series.occurrence,
          changes: { ...Object.fromEntries(kept), ...(times && { due: times.open }) },
          ...(changes.assigneeIds && { takenBy: null }),
          ...(due && { snoozedUntil: null }),
        },
        turnId: changes.assigneeIds && !hasMovedOn ? null : undefined,
        // Undoing an earlier completion would put the old schedule back.
        latest: due === undefined || series.isDone ? undefined : null,
      });
      tellNewDoers(tx, task, todo.doerIds);
    }),
});

/** With its subtasks. It can be restored until it is cleared away. Points that it paid stay. */
export const deleteTask = defineCommand({
  name: 'deleteTask',
  input: OfTask,
  ...inAnyTasks,
  run: (input, tx) => setDeleted(tx, input, true),
});

export const restoreTask = defineCommand({
  name: 'restoreTask',
  input: OfTask,
  ...inAnyTasks,
  run: (input, tx) => setDeleted(tx, input, false),
});

function setDeleted(tx: Transaction, input: OfTask, isDeleted: boolean): Refusal | void {
  const todo = todoFor(tx, input);
  if (!todo) return 'not_found';
  const { task, groupId, series } = todo;
  if (series.isDeleted === isDeleted) return;
  // A subtask that was deleted on its own before stays deleted.
  const subtasks = tx
    .list(Task, task.space, task.id)
    .filter(({ data }) => (isDeleted ? !data.isDeleted : data.changedAt >= series.changedAt));
  for (const each of [todo, ...subtasks.map((subtask) => todoOf(tx, subtask, tx))])
    saveTask(tx, each, { isDeleted });
  if (isDeleted && !todo.isPersonal)
    recordActivity(tx, groupId, { type: 'taskDeleted', subjectId: task.id }, NOBODY);
}
