import { z } from 'zod';
import { InGroup } from '../groups/access';
import { PersonId, Uuid } from '../ids';
import { ListItem } from '../lists/rows';
import { Quantities } from '../quantities/quantity';
import { type DataOf, defineKind, type RowOf } from '../sync/row';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { optionalText, requiredText } from '../text';
import { MAX_NOTE_LENGTH, MAX_NOTE_LINES } from './limits';

export const NoteText = requiredText(MAX_NOTE_LENGTH, 'Write something first.')
  .overwrite((text) => text.replaceAll(/\r\n?|[\u2028\u2029]/g, '\n'))
  .refine((text) => text.split('\n').length <= MAX_NOTE_LINES, `Use at most ${MAX_NOTE_LINES} lines.`);

/** A line goes by its words, so that edits around it don't matter. `nth` counts the same words above it. */
export const LineRef = z.object({ text: optionalText(MAX_NOTE_LENGTH), nth: z.int().min(0) });
export type LineRef = z.infer<typeof LineRef>;

/** What sorting put on a list, and the item that it was merged into. */
const AddedItem = z.object({ itemId: Uuid, quantities: Quantities, before: ListItem.schema.optional() });
export type AddedItem = z.infer<typeof AddedItem>;

/** Where a line went. Under its note, with an id that derives from the line, so that it is sorted once. */
export const SortedLine = defineKind({
  name: 'sortedLine',
  schema: LineRef.extend({
    tool: z.enum(['tasks', 'calendar', 'lists']),
    /** The home and the id of the task, event or list. */
    toId: Uuid,
    thingId: Uuid,
    items: z.array(AddedItem).optional(),
    /** The same for lines that became one thing together. */
    commandId: Uuid,
    isUndone: z.boolean(),
  }),
});
export type SortedLineData = DataOf<typeof SortedLine>;

/** In a group's main space, or a person's. */
export const Note = defineKind({
  name: 'note',
  schema: z.object({
    text: NoteText,
    /** For each line of the text, since "tomorrow" counts from then. */
    writtenAt: z.array(z.int()),
    /** How many lines are not sorted, so that an inbox need not read any. */
    linesLeft: z.int(),
    createdBy: PersonId,
    createdAt: z.int(),
    changedAt: z.int(),
    isKept: z.boolean(),
    isDeleted: z.boolean(),
  }),
  children: [SortedLine],
});
export type NoteData = DataOf<typeof Note>;
export type NoteRow = RowOf<typeof Note>;

/** For a personal note, `groupId` is the person's own id. */
export const OfNote = InGroup.extend({ noteId: Uuid });
export type OfNote = z.infer<typeof OfNote>;

/** Also one that is deleted. */
export function noteOf(reader: Reader, { groupId, noteId }: OfNote): NoteRow | undefined {
  return reader.get(Note, mainSpace(groupId), noteId);
}

export type Pile = 'inbox' | 'kept' | 'sorted' | 'deleted';

export function pileOf({ isDeleted, isKept, linesLeft }: NoteData): Pile {
  if (isDeleted) return 'deleted';
  if (isKept) return 'kept';
  return linesLeft > 0 ? 'inbox' : 'sorted';
}

export const isFinished = (note: NoteData): boolean => ['sorted', 'deleted'].includes(pileOf(note));
