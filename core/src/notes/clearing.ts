import type { Reminder } from '../reminders/alarms';
import { DAY } from '../time/durations';
import { isFinished, Note } from './rows';

export const KEPT_DAYS = 30;

/** Every device holds every note, so sorted and deleted ones go after a while. */
export const noteClearing: Reminder = {
  type: 'noteClearing',

  next(reader, { space, id }, after) {
    const note = reader.get(Note, space, id)?.data;
    const at = note && isFinished(note) ? note.changedAt + KEPT_DAYS * DAY : 0;
    return at > after ? { at, lapsesAt: Infinity } : undefined;
  },

  ring(tx, { space, id }) {
    const note = tx.get(Note, space, id);
    if (note) tx.remove(Note, note);
  },
};
