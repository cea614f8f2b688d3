import type { Reminder, Subject } from '../reminders/alarms';
import type { Reader } from '../sync/source';
import { DAY } from '../time/durations';
import { forgetLongUnused } from './memory';
import { List, ListItem, type ListItemRow, type ListRow } from './rows';

export const KEPT_DAYS = 30;

const endOf = ({ data }: ListRow | ListItemRow): number => (data.removedAt ?? Infinity) + KEPT_DAYS * DAY;

function rowsOf(reader: Reader, { space, id }: Subject): (ListRow | ListItemRow)[] {
  const list = reader.get(List, space, id);
  return [...reader.list(ListItem, space, id), ...(list ? [list] : [])];
}

/** Erases a deleted list, or what was removed from one, once it can no longer be brought back. */
export const listSweep: Reminder = {
  type: 'listSweep',

  next(reader, list, after) {
    const at = rowsOf(reader, list)
      .map(endOf)
      .reduce((first, end) => (end > after ? Math.min(first, end) : first), Infinity);
    return at < Infinity ? { at, lapsesAt: Infinity } : undefined;
  },

  ring(tx, list) {
    for (const row of rowsOf(tx, list))
      if (endOf(row) <= tx.now) tx.remove(row.kind === List.name ? List : ListItem, row);
    forgetLongUnused(tx, list.space);
  },
};
