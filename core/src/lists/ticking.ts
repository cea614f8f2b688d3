import { z } from 'zod';
import { withQuantities } from '../quantities/item';
import { Quantities, subtractQuantities } from '../quantities/quantity';
import type { Refusal } from '../refusal';
import { nextDates } from '../repeats/engine';
import { defineCommand } from '../sync/command';
import type { Transaction } from '../sync/transaction';
import { addDays } from '../time/days';
import { HOUR } from '../time/durations';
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

/** `seen` and `askedAt` are the item's as the shopper knew it. What was added since stays to be bought. */
export const tickItem = defineCommand({
  name: 'tickItem',
  input: OfItem.extend({ seen: Quantities.default([]), askedAt: z.int().optional() }),
  ...inLists,
  run({ seen, askedAt = Infinity, ...ref }, tx): Refusal | void {
    const item = itemMeant(tx, ref);
    if (!item) return 'not_found';
    const { data } = item;
    if (data.removedAt || !isOpen(data, tx.at)) return;
    if (seen.length > 0 && subtractQuantities(data.quantities, seen).length > 0)
      return tx.update(ListItem, item, { bought: seen });
    const isForNextTrip = (data.askedAt ?? 0) > Math.max(askedAt, tx.at + HOUR);
    if (isForNextTrip) return;
    const backAt = nextDue(data.repeats, tx.at);
    const usual = backAt && data.repeats ? withQuantities(data, data.repeats.quantities) : {};
    const tick = { by: tx.actor, at: tx.at, ...(backAt && { backAt, covered: data.quantities }) };
    tx.update(ListItem, item, { ...usual, tick, bought: [] });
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
      const { data } = item;
      const [wasTicked, isUndo] = [!isOpen(data, tx.at), wasJustTicked(data, tx.at)];
      const asBefore = isUndo && data.tick?.covered && withQuantities(data, data.tick.covered);
      tx.update(ListItem, item, {
        ...asBefore,
        tick: null,
        bought: [],
        ...(wasTicked && { removedAt: null }),
      });
      if (isUndo) countPurchase(tx, item, -1);
    }
  },
});
