import { withdrawActivity } from '../activity/rows';
import { chatOf } from '../chat/access';
import { cancelEvent, deleteEvent } from '../events/commands';
import { Event, eventOf } from '../events/rows';
import { Uuid } from '../ids';
import { itemMeant } from '../lists/access';
import { deleteItems } from '../lists/removing';
import { isOpen, ListItem, type ListRef } from '../lists/rows';
import { withQuantities } from '../quantities/item';
import { subtractQuantities } from '../quantities/quantity';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { deleteTask } from '../tasks/commands';
import { taskOf } from '../tasks/rows';
import { inNotes, saveNote } from './commands';
import { type AddedItem, SortedLine, type SortedLineData } from './rows';
import { inBothHomes, OutOfNote } from './sorting';

/** What was wanted before stays on the list, as does what was added or ticked since. */
function takeBackItem(tx: Transaction, list: ListRef, { itemId, quantities, before }: AddedItem): void {
  const item = itemMeant(tx, { ...list, itemId });
  if (!item || item.data.removedAt || !isOpen(item.data, tx.at)) return;
  const rest = subtractQuantities(item.data.quantities, quantities);
  if (rest.length > 0 || (before && isOpen(before, tx.at)))
    tx.update(ListItem, item, withQuantities(item.data, rest));
  else if (before && item.id === itemId) tx.update(ListItem, item, before);
  else deleteItems.run({ ...list, itemIds: [itemId] }, tx);
}

/** Deleting is for good, so an event that was changed or added to is only cancelled. */
function takeBackEvent(tx: Transaction, groupId: string, eventId: string): Refusal | void {
  const event = eventOf(tx, groupId, eventId);
  if (!event) return;
  const isAddedTo = (Event.children ?? [])
    .flatMap((kind) => (kind.paged ? [] : tx.list(kind, event.space, eventId)))
    .some(({ data }) => !('personId' in data) || data.personId !== event.data.organiserId);
  const isInUse = isAddedTo || event.seq > event.born || chatOf(tx, { groupId, chatId: eventId });
  return (isInUse ? cancelEvent : deleteEvent).run({ groupId, eventId }, tx);
}

function takeBack(tx: Transaction, sorted: SortedLineData): Refusal | void {
  const { tool, toId: groupId, thingId, items = [], commandId } = sorted;
  if (tool === 'calendar') return takeBackEvent(tx, groupId, thingId);
  if (tool === 'tasks')
    return taskOf(tx, groupId, thingId) && deleteTask.run({ groupId, taskId: thingId }, tx);
  for (const item of items) takeBackItem(tx, { groupId, listId: thingId }, item);
  withdrawActivity(tx, groupId, commandId, 'itemsAdded');
}

/** Names the command that sorted, so that whoever came second doesn't undo the work of the first. */
export const undoSorting = defineCommand({
  name: 'undoSorting',
  input: OutOfNote.extend({ commandId: Uuid }),
  tool: inNotes.tool,
  ...inBothHomes,
  run({ commandId, toId, ...ref }, tx) {
    const lines = tx
      .list(SortedLine, mainSpace(ref.groupId), ref.noteId)
      .filter(({ data }) => data.commandId === commandId && data.toId === toId && !data.isUndone);
    for (const line of lines) tx.update(SortedLine, line, { isUndone: true });
    return lines[0] && (takeBack(tx, lines[0].data) ?? saveNote(tx, ref));
  },
});
