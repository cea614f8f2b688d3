import type { Reminder } from '../reminders/alarms';
import { type Expiry, keptUntil, sweepOf } from '../reminders/sweep';
import type { Kind } from '../sync/row';
import { forgetLongUnused } from './memory';
import { List, ListItem, type ListItemRow, type ListRow } from './rows';

const expiryOf = (kind: Kind, row: ListRow | ListItemRow): Expiry => ({
  kind,
  row,
  at: keptUntil(row.data.removedAt),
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
