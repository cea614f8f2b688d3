import type { Reminder } from '../reminders/alarms';
import { keptUntil } from '../reminders/sweep';
import type { Reader } from '../sync/source';
import type { Transaction } from '../sync/transaction';
import { ChecklistItem, Completion, HandIn, Task, type TaskRow } from './rows';

const hasEnded = (reader: Reader, { space, id, data }: TaskRow): boolean =>
  (data.isDone || data.isDeleted) && reader.list(HandIn, space, id).length === 0;

function clear(tx: Transaction, task: TaskRow): void {
  const { space, id, data } = task;
  const completion = data.latest && tx.get(Completion, space, data.latest.completionId);
  const items = tx.list(ChecklistItem, space, id).map((item) => `• ${item.data.text}`);
  const notes = [data.notes, ...items].filter(Boolean).join('\n');
  if (completion && notes && !data.isDeleted) tx.update(Completion, completion, { notes });
  tx.remove(Task, task);
}

/**
 * Every device holds every task, so finished and deleted ones go after a while. What was written in a finished
 * one moves to the history, which is paged.
 */
export const taskClearing: Reminder = {
  type: 'taskClearing',

  next(reader, { space, id }, after) {
    const task = reader.get(Task, space, id);
    if (!task || !hasEnded(reader, task)) return undefined;
    const at = keptUntil(task.data.changedAt);
    return at > after ? { at, lapsesAt: Infinity } : undefined;
  },

  ring(tx, { space, id }) {
    const task = tx.get(Task, space, id);
    if (!task) return;
    const parent = task.parent ? tx.get(Task, space, task.parent) : undefined;
    // A finished step of a one-off task counts towards it, and goes when that does.
    if (parent && !parent.data.due?.repeat && !task.data.isDeleted) return;
    for (const each of [task, ...tx.list(Task, space, id)]) if (hasEnded(tx, each)) clear(tx, each);
  },
};
