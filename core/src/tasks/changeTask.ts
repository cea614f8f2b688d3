import { speakersFor } from '../groups/rows';
import type { PersonId } from '../ids';
import type { Refusal } from '../refusal';
import { setAlarm, type Subject } from '../reminders/alarms';
import type { Transaction } from '../sync/transaction';
import type { OfRound, OfTask } from './access';
import { taskClearing } from './clearing';
import { taskReminder } from './reminder';
import { type Occurrence, Task, type TaskData, taskOf } from './rows';
import { type Todo, todoOf } from './todo';

type Change = (todo: Todo) => Refusal | void;

/** Also one that is deleted. */
export function todoFor(tx: Transaction, { groupId, taskId, zone }: OfTask): Todo | undefined {
  const task = taskOf(tx, groupId, taskId);
  return task && todoOf(tx, task, { now: tx.at, zone });
}

export function withTask(tx: Transaction, input: OfTask, change: Change): Refusal | void {
  const todo = todoFor(tx, input);
  return !todo || todo.state === 'deleted' ? 'not_found' : change(todo);
}

/** Only while the occurrence that the person saw is still the open one. */
export function withOpenRound(tx: Transaction, input: OfRound, change: Change): Refusal | void {
  return withTask(tx, input, (todo) =>
    todo.state === 'open' && todo.round === input.round ? change(todo) : 'already_done',
  );
}

export function setAlarms(tx: Transaction, task: Subject): void {
  setAlarm(tx, taskReminder, task);
  setAlarm(tx, taskClearing, task);
}

export function saveTask(tx: Transaction, { task, series }: Todo, changes: Partial<TaskData>): void {
  const { due = series.due, occurrence = series.occurrence } = changes;
  tx.update(Task, task, { ...changes, due, occurrence, changedAt: tx.now });
  setAlarms(tx, task);
}

export function saveOccurrence(tx: Transaction, todo: Todo, changes: Partial<Occurrence>): void {
  saveTask(tx, todo, { occurrence: { ...todo.series.occurrence, ...changes } });
}

/** Tells those who have the task now and did not have it before. */
export function tellNewDoers(tx: Transaction, { space, id }: Subject, before: readonly PersonId[]): void {
  const task = tx.get(Task, space, id);
  if (!task) return;
  const { groupId, doerIds } = todoOf(tx, task, tx);
  const added = doerIds.filter((each) => !before.includes(each));
  const to = speakersFor(tx, groupId, added).filter((each) => each !== tx.actor);
  if (to.length > 0) tx.tell('taskAssigned', Task, space, id, to);
}
