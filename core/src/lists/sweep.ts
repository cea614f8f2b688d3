import type { Reminder } from '../reminders/alarms';
import { type Expiry, sweepOf } from '../reminders/sweep';
import type { Kind } from '../sync/row';
import { DAY } from '../time/durations';
import { forgetLongUnused } from './memory';
import { List, ListItem, type ListItemRow, type ListRow } from './rows';

export const KEPT_DAYS = 30;

const expiryOf = (kind: Kind, row: ListRow | ListItemRow): Expiry => ({
  kind,
  row,
  at: (row.data.removedAt ?? Infinity) + KEPT_DAYS * DAY,
});

const sweep = sweepOf('listSweep', (reader, { space, id }) => {
  const list = reader.get(List, space, id);
  const items = reader.list(ListItem, space, id).map((item) => expiryOf(ListItem, item));
  return list ? [...items, expiryOf(List, list)] : items;
});

/** Erases a deleted list, or what was removed from one, once it can no longer be brought back. */
export const listSweep: Reminder = {
  ...sweep,
  ring(tx, list, due) {
    sweep.ring(tx, list, due);
    forgetLongUnused(tx, list.space);
  },
};
