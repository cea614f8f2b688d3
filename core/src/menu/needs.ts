import { groupBy } from '../collections';
import {
  type Item,
  itemKey,
  MAX_ITEM_LENGTH,
  mergeItems,
  scaleItem,
  withQuantities,
} from '../quantities/item';
import { addQuantities, atMost, type Quantity, subtractQuantities } from '../quantities/quantity';
import { roundForShop } from '../quantities/rounding';
import type { Reader } from '../sync/source';
import { homeOf, mainSpace } from '../sync/space';
import type { Days } from '../time/days';
import { asSold } from './asSold';
import { ingredientsIn } from './recipe';
import { Meal, type MealRow } from './rows';
import { inOrderEaten, isWithin, plannedMeal } from './views';

const TAP_WATER = /^(?:(?:boiling|cold|hot|ice|iced|lukewarm|tap|warm) )*water$/;

/** One ingredient of some meals. */
export interface Need {
  key: string;
  /** Each line that asks for it, scaled to those eating. */
  uses: (Item & { mealId: string })[];
  /** Their sum. Its note names the dishes. */
  wanted: Item;
  provided: Quantity[];
  /** Undefined if there is enough. */
  missing: Item | undefined;
}

export const comesFromTap = ({ key }: Need): boolean => TAP_WATER.test(key);

/** From today on. One that was taken off the menu is among them, since what was bought for it is spare. */
export const mealsToShopFor = (reader: Reader, groupId: string, days: Days, today: string): MealRow[] =>
  reader
    .list(Meal, mainSpace(groupId))
    .filter((meal) => meal.data.date >= today && isWithin(meal, days))
    .filter(({ data }) => !data.removedAt || data.provided.length > 0)
    .sort(inOrderEaten);

function usesOf(reader: Reader, { space, id: mealId }: MealRow): Need['uses'] {
  const planned = plannedMeal(reader, { groupId: homeOf(space), mealId });
  if (!planned?.eaters.count) return [];
  const { name, ingredients, servings } = planned.dish.data;
  const items = ingredientsIn(ingredients).map(asSold);
  return items.map((item) => {
    const note = item.note ? `${name} (${item.note})` : name;
    const scaled = scaleItem(
      { ...item, quantities: item.quantities.map(atMost) },
      planned.eaters.count / servings,
    );
    return { ...scaled, note: note.length > MAX_ITEM_LENGTH ? name : note, mealId };
  });
}

const merged = (items: readonly Item[]): Item => items.reduce(mergeItems);

export function needsOf(reader: Reader, meals: readonly MealRow[]): Need[] {
  const byName = ({ name }: Pick<Item, 'name'>): string => itemKey(name);
  const stock = groupBy(
    meals.flatMap(({ data }) => data.provided),
    byName,
  );
  const allUses = meals.flatMap((meal) => usesOf(reader, meal));
  return [...groupBy(allUses, byName)].map(([key, uses]) => {
    const wanted = merged(uses);
    const provided = addQuantities([], stock.get(key)?.flatMap(({ quantities }) => quantities) ?? []);
    const more = subtractQuantities(wanted.quantities, provided).map(roundForShop);
    const missing = more.length > 0 || !stock.has(key) ? withQuantities(wanted, more) : undefined;
    return { key, uses, wanted, provided, missing };
  });
}
