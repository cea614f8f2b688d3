import { groupBy } from '../collections';
import { eventOf } from '../events/rows';
import { mayChangePlan } from '../groups/access';
import type { PersonId } from '../ids';
import { listOf } from '../lists/rows';
import { eventPath, listPath, taskPath } from '../paths';
import type { Reader } from '../sync/source';
import { homeOf, mainSpace } from '../sync/space';
import { taskOf } from '../tasks/rows';
import { linesIn, type NoteLine } from './lines';
import { Note, type NoteRow, type OfNote, type SortedLineData } from './rows';

export const refOf = ({ space, id }: NoteRow): OfNote => ({ groupId: homeOf(space), noteId: id });

/** Newest first. */
export const notesIn = (reader: Reader, homes: readonly string[]): NoteRow[] =>
  homes
    .flatMap((home) => reader.list(Note, mainSpace(home)).reverse())
    .sort((a, b) => b.data.createdAt - a.data.createdAt);

/** One for each thing that was made, under the first of its lines. */
export const sortingsOf = (lines: readonly NoteLine[]): SortedLineData[] =>
  [...groupBy(lines, ({ sorted }) => sorted?.commandId).values()].flatMap(([first]) => first?.sorted ?? []);

/** Its writer, until a line is sorted: that leads to something which the other home may not see. */
export const mayMove = (reader: Reader, note: NoteRow, personId: PersonId): boolean =>
  note.data.createdBy === personId && !linesIn(reader, note).some(({ sorted }) => sorted);

/** Any member, but for an event only those who may change it. */
export function mayTakeBack(reader: Reader, { toId, thingId }: SortedLineData, personId: PersonId): boolean {
  const event = eventOf(reader, toId, thingId);
  return !event || mayChangePlan(reader, event, personId);
}

/** The address of what a line became. Undefined once that is deleted. */
export function pathTo(reader: Reader, { tool, toId, thingId }: SortedLineData): string | undefined {
  if (tool === 'lists') return listOf(reader, { groupId: toId, listId: thingId }) && listPath(toId, thingId);
  if (tool === 'tasks')
    return taskOf(reader, toId, thingId)?.data.isDeleted === false ? taskPath(toId, thingId) : undefined;
  const event = eventOf(reader, toId, thingId);
  return event && eventPath(toId, thingId, event.data.firstOccurrence);
}
