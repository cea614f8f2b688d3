import type { z } from 'zod';
import { Item } from '../quantities/item';
import type { Refusal } from '../refusal';
import { setAlarm } from '../reminders/alarms';
import { defineCommand } from '../sync/command';
import { inLists, itemMeant, OfItem } from './access';
import { itemIdOn, putItem } from './adding';
import { remember } from './memory';
import { isOpen, ItemRepeat, ListItem, type ListItemData, listOf } from './rows';
import { StoreType } from './storeTypes';
import { listSweep } from './sweep';
import { nextDue } from './ticking';

const ItemChanges = Item.extend({ storeType: StoreType, repeats: ItemRepeat.nullable() }).partial();

function changed(before: ListItemData, changes: z.infer<typeof ItemChanges>, at: number): ListItemData {
  const { name = before.name, note = before.note, storeType = before.storeType } = changes;
  const { quantities = before.quantities, repeats: rhythm = before.repeats } = changes;
  const usual = changes.quantities ?? before.repeats?.quantities ?? quantities;
  const repeats = rhythm && { ...rhythm, quantities: usual };
  const tick = before.tick && !isOpen(before, at) ? { ...before.tick, backAt: nextDue(repeats, at) } : null;
  const bought = changes.quantities ? [] : before.bought;
  return { ...before, name, note, storeType, quantities, repeats, tick, bought };
}

/** A new name gives a new id, or merges it into the item that has that name. */
export const editItem = defineCommand({
  name: 'editItem',
  input: OfItem.extend({ changes: ItemChanges }),
  ...inLists,
  run({ changes, ...ref }, tx): Refusal | void {
    const [list, item] = [listOf(tx, ref), itemMeant(tx, ref)];
    if (!list || !item || item.data.removedAt) return 'not_found';
    const data = changed(item.data, changes, tx.at);
    if (changes.storeType) remember(tx, list.space, data.name, { storeType: changes.storeType });
    const id = changes.name ? itemIdOn(tx, list, changes.name) : item.id;
    if (id === item.id) return tx.update(ListItem, item, data);
    putItem(tx, list, id, data);
    tx.update(ListItem, item, { removedAt: tx.now, movedTo: id });
    setAlarm(tx, listSweep, list);
  },
});
