import { keptUntil, sweepOf } from '../reminders/sweep';
import { isFinished, Note } from './rows';

/** Every device holds every note, so sorted and deleted ones go after a while. */
export const noteClearing = sweepOf('noteClearing', (reader, { space, id }) => {
  const note = reader.get(Note, space, id);
  return note && isFinished(note.data) ? [{ kind: Note, row: note, at: keptUntil(note.data.changedAt) }] : [];
});
