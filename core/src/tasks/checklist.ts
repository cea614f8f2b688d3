import { z } from 'zod';
import { PersonId, Uuid } from '../ids';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import type { Transaction } from '../sync/transaction';
import { inAnyTasks, OfTask } from './access';
import { withTask } from './changeTask';
import { createTask } from './commands';
import { MAX_STEPS } from './limits';
import { BLANK_TASK, ChecklistItem, type ChecklistItemRow, Task, type TaskRow, TaskTitle } from './rows';
import type { Todo } from './todo';

const OfItem = OfTask.extend({ itemId: Uuid });
const ItemDetails = z.object({ text: TaskTitle, personId: PersonId.nullable() });

export const checklistOf = (reader: Reader, { space, id }: TaskRow): ChecklistItemRow[] =>
  reader.list(ChecklistItem, space, id);

export const subtasksOf = (reader: Reader, { space, id }: TaskRow): TaskRow[] =>
  reader.list(Task, space, id).filter(({ data }) => !data.isDeleted);

/** A subtask is done once, so it stays behind when a repeating task moves on. */
export function currentSubtasks(reader: Reader, { task, series }: Todo): TaskRow[] {
  const movedOnAt = (!series.isDone && series.latest?.at) || 0;
  return subtasksOf(reader, task).filter(({ data }) => !data.latest || data.latest.at > movedOnAt);
}

/** Whether each checklist item and subtask is done. */
export const stepsOf = (reader: Reader, todo: Todo): boolean[] => [
  ...checklistOf(reader, todo.task).map(({ data }) => data.tickedIn === todo.round),
  ...currentSubtasks(reader, todo).map(({ data }) => data.isDone),
];

/** An item that someone has removed meanwhile is passed over. */
function withItem(
  tx: Transaction,
  input: z.infer<typeof OfItem>,
  change: (item: ChecklistItemRow, todo: Todo) => Refusal | void,
): Refusal | void {
  return withTask(tx, input, (todo) => {
    const item = tx.get(ChecklistItem, todo.task.space, input.itemId);
    return item?.parent === input.taskId ? change(item, todo) : undefined;
  });
}

/** With the id of one that was removed, it brings that one back to its place. */
export const addChecklistItem = defineCommand({
  name: 'addChecklistItem',
  input: OfItem.extend(ItemDetails.shape),
  ...inAnyTasks,
  run: ({ itemId: id, text, personId, ...input }, tx) =>
    withTask(tx, input, (todo): Refusal | void => {
      const { space, id: parent } = todo.task;
      if (tx.get(ChecklistItem, space, id)) return 'already_exists';
      if (stepsOf(tx, todo).length >= MAX_STEPS) return 'too_many_steps';
      tx.put(ChecklistItem, space, {
        id,
        parent,
        data: { text, personId, tickedIn: null, addedBy: tx.actor },
      });
      if (tx.get(ChecklistItem, space, id)?.parent !== parent) return 'already_exists';
    }),
});

export const editChecklistItem = defineCommand({
  name: 'editChecklistItem',
  input: OfItem.extend({ changes: ItemDetails.partial() }),
  ...inAnyTasks,
  run: (input, tx) => withItem(tx, input, (item) => tx.update(ChecklistItem, item, input.changes)),
});

/** A tick for a round that is over changes nothing. */
export const tickChecklistItem = defineCommand({
  name: 'tickChecklistItem',
  input: OfItem.extend({ round: z.int(), isTicked: z.boolean() }),
  ...inAnyTasks,
  run: ({ round, isTicked, ...input }, tx) =>
    withItem(tx, input, (item, todo) => {
      if (round === todo.round) tx.update(ChecklistItem, item, { tickedIn: isTicked ? round : null });
    }),
});

export const removeChecklistItem = defineCommand({
  name: 'removeChecklistItem',
  input: OfItem,
  ...inAnyTasks,
  run: (input, tx) => withItem(tx, input, (item) => tx.remove(ChecklistItem, item)),
});

/** The subtask has the item's id. Subtasks are one level deep. */
export const makeSubtask = defineCommand({
  name: 'makeSubtask',
  input: OfItem,
  ...inAnyTasks,
  run: (input, tx) =>
    withItem(tx, input, (item, { task, groupId }): Refusal | void => {
      if (task.parent) return 'invalid';
      const { text: title, personId } = item.data;
      tx.remove(ChecklistItem, item);
      const details = { ...BLANK_TASK, title, assigneeIds: personId ? [personId] : [] };
      createTask(tx, { groupId, taskId: item.id }, details, task.id);
    }),
});
