import { setAlarm } from '../reminders/alarms';
import { defineCommand } from '../sync/command';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { inLists, itemsMeant, OfItems } from './access';
import { MAX_LIST_ITEMS } from './limits';
import { itemsOn, ListItem, type ListItemRow, listOf, type ListRef } from './rows';
import { listSweep } from './sweep';

function remove(tx: Transaction, { groupId, listId }: ListRef, items: readonly ListItemRow[]): void {
  for (const item of items) tx.update(ListItem, item, { removedAt: tx.now });
  setAlarm(tx, listSweep, { space: mainSpace(groupId), id: listId });
}

export const deleteItems = defineCommand({
  name: 'deleteItems',
  input: OfItems,
  ...inLists,
  run: (input, tx) => remove(tx, input, itemsMeant(tx, input)),
});

/** Passes over what repeats, and what someone has asked for again. */
export const clearTicked = defineCommand({
  name: 'clearTicked',
  input: OfItems,
  ...inLists,
  run(input, tx) {
    const done = itemsMeant(tx, input).filter(({ data: { tick } }) => tick && !tick.backAt);
    remove(tx, input, done);
  },
});

export const restoreItems = defineCommand({
  name: 'restoreItems',
  input: OfItems,
  ...inLists,
  run(input, tx) {
    const list = listOf(tx, input);
    if (!list) return 'not_found';
    for (const item of itemsMeant(tx, input)) tx.update(ListItem, item, { removedAt: null });
    if (itemsOn(tx, list).length > MAX_LIST_ITEMS) return 'list_full';
  },
});
