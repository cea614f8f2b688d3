import { z } from 'zod';
import { derivedId } from '../derivedId';
import { createEvent } from '../events/commands';
import { EventDetails } from '../events/rows';
import { Uuid } from '../ids';
import { addItems, itemIdOn, itemsIn } from '../lists/adding';
import { startList } from '../lists/listCommands';
import { ListItem, listOf } from '../lists/rows';
import { ItemsText } from '../quantities/lines';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { addTask } from '../tasks/commands';
import { TaskDetails } from '../tasks/rows';
import { inNotes, saveNote } from './commands';
import { MAX_NOTE_LINES } from './limits';
import { keyOf } from './lines';
import { LineRef, OfNote, SortedLine, type SortedLineData } from './rows';

/** `toId` is the home of what is made. */
export const OutOfNote = OfNote.extend({ toId: Uuid });
type OutOfNote = z.infer<typeof OutOfNote>;

const OfLines = OutOfNote.extend({ lines: z.array(LineRef).min(1).max(MAX_NOTE_LINES) });

/** A group's note is sorted within the group, and a personal one into any home of its writer. */
export const inBothHomes = {
  homes: ({ groupId, toId }: OutOfNote): string[] => [...new Set([groupId, toId])],
  allow: ({ groupId, toId }: OutOfNote, tx: Transaction): Refusal | undefined =>
    [toId, tx.actor].includes(groupId) ? inNotes.allow({ groupId: toId }, tx) : 'not_found',
};

/** Does nothing if someone else was first. Both get one `newId`, so what either does next finds the thing. */
function sortOnce(
  tx: Transaction,
  { groupId, noteId, toId, lines }: z.infer<typeof OfLines>,
  into: Pick<SortedLineData, 'tool'> & Partial<SortedLineData>,
  make: (newId: string) => Refusal | void,
): Refusal | void {
  const space = mainSpace(groupId);
  const idOf = (line: LineRef): string => derivedId(noteId, keyOf(line));
  const earlier = lines.flatMap((line) => tx.get(SortedLine, space, idOf(line))?.data ?? []);
  if (earlier.some(({ isUndone }) => !isUndone)) return;
  const newId = derivedId(...lines.map(idOf), ...earlier.map(({ commandId }) => commandId));
  const sorted = { toId, thingId: newId, commandId: tx.commandId, isUndone: false, ...into };
  for (const line of lines)
    tx.put(SortedLine, space, { id: idOf(line), parent: noteId, data: { ...line, ...sorted } });
  return make(newId) ?? saveNote(tx, { groupId, noteId });
}

export const sortIntoTask = defineCommand({
  name: 'sortIntoTask',
  input: OfLines.extend({ details: TaskDetails }),
  tool: addTask.tool,
  ...inBothHomes,
  run: ({ details, ...from }, tx) =>
    sortOnce(tx, from, { tool: 'tasks' }, (taskId) =>
      addTask.run({ groupId: from.toId, taskId, details }, tx),
    ),
});

export const sortIntoEvent = defineCommand({
  name: 'sortIntoEvent',
  input: OfLines.extend({ details: EventDetails }),
  tool: createEvent.tool,
  ...inBothHomes,
  run: ({ details, ...from }, tx) =>
    sortOnce(tx, from, { tool: 'calendar' }, (eventId) =>
      createEvent.run({ groupId: from.toId, eventId, details }, tx),
    ),
});

export const sortIntoList = defineCommand({
  name: 'sortIntoList',
  input: OfLines.extend({ lines: z.array(LineRef).length(1), listId: Uuid, text: ItemsText }),
  tool: addItems.tool,
  ...inBothHomes,
  run({ listId, text, ...from }, tx) {
    const ref = { groupId: from.toId, listId };
    const refusal = startList.run(ref, tx);
    const list = listOf(tx, ref);
    if (refusal || !list) return refusal || 'not_found';
    const items = itemsIn(text, list).map(({ name, quantities }) => {
      const itemId = itemIdOn(tx, list, name);
      const before = tx.get(ListItem, list.space, itemId)?.data;
      return { itemId, quantities, ...(before && !before.removedAt && { before }) };
    });
    return sortOnce(tx, from, { tool: 'lists', thingId: listId, items }, () =>
      addItems.run({ ...ref, text }, tx),
    );
  },
});
