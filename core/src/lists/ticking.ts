import { withQuantities } from '../quantities/item';
import { Quantities, subtractQuantities } from '../quantities/quantity';
import type { Refusal } from '../refusal';
import { nextDates } from '../repeats/engine';
import { defineCommand } from '../sync/command';
import type { Transaction } from '../sync/transaction';
import { addDays } from '../time/days';
import { dateOf, toInstant, toLocalTime } from '../time/localTime';
import { inLists, itemMeant, itemsMeant, OfItem, OfItems } from './access';
import { remember } from './memory';
import { isOpen, List, ListItem, type ListItemData, type ListItemRow, wasJustTicked } from './rows';

/** The start of the first day after `at` on which a repeating item is due. */
export function nextDue(repeats: ListItemData['repeats'], at: number): number | undefined {
  if (!repeats) return undefined;
  const { repeat, from, zone } = repeats;
  const [date] = nextDates(repeat, from, addDays(dateOf(toLocalTime(at, zone)), 1));
  return date ? toInstant(date, zone) : undefined;
}

function countPurchase(tx: Transaction, { space, parent, data }: ListItemRow, bought: number): void {
  if (tx.get(List, space, parent)?.data.isShopping) remember(tx, space, data.name, { bought });
}

/** `seen` are the item's quantities as the shopper knew them. What was added since stays to be bought. */
export const tickItem = defineCommand({
  name: 'tickItem',
  input: OfItem.extend({ seen: Quantities.default([]) }),
  ...inLists,
  run({ seen, ...ref }, tx): Refusal | void {
    const item = itemMeant(tx, ref);
    if (!item) return 'not_found';
    const { data } = item;
    if (data.removedAt || !isOpen(data, tx.at)) return;
    if (seen.length > 0 && subtractQuantities(data.quantities, seen).length > 0)
      return tx.update(ListItem, item, { bought: seen });
    const backAt = nextDue(data.repeats, tx.at);
    const usual = backAt && data.repeats ? withQuantities(data, data.repeats.quantities) : {};
    tx.update(ListItem, item, { ...usual, tick: { by: tx.actor, at: tx.at, backAt }, bought: [] });
    countPurchase(tx, item, 1);
  },
});

/** Also brings back one that someone has cleared meanwhile, since it is still wanted. */
export const untickItems = defineCommand({
  name: 'untickItems',
  input: OfItems,
  ...inLists,
  run(input, tx) {
    for (const item of itemsMeant(tx, input)) {
      const wasTicked = !isOpen(item.data, tx.at);
      tx.update(ListItem, item, { tick: null, bought: [], ...(wasTicked && { removedAt: null }) });
      if (wasJustTicked(item.data, tx.at)) countPurchase(tx, item, -1);
    }
  },
});
