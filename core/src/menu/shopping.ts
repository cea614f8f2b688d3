import { z } from 'zod';
import { NOBODY, recordActivity } from '../activity/rows';
import { groupBy } from '../collections';
import { InGroup } from '../groups/access';
import { Uuid } from '../ids';
import { addToList } from '../lists/adding';
import { MAX_LIST_ITEMS } from '../lists/limits';
import { firstShoppingListId } from '../lists/views';
import { Item, itemKey } from '../quantities/item';
import { addQuantities, subtractQuantities } from '../quantities/quantity';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import type { Transaction } from '../sync/transaction';
import { anyMealOf, inMenu } from './access';
import { type Need, needsOf } from './needs';
import { Meal, type MealRow } from './rows';

const MAX_MEALS_AT_ONCE = 500;

const OfMeals = InGroup.extend({ mealIds: z.array(Uuid).max(MAX_MEALS_AT_ONCE) });

export const mealsMeant = (reader: Reader, { groupId, mealIds }: z.infer<typeof OfMeals>): MealRow[] =>
  [...new Set(mealIds)].flatMap((mealId) => anyMealOf(reader, { groupId, mealId }) ?? []);

/** Each meal gets what it uses, and the last also what is over, such as the rest of a tin. */
function sharesOf({ uses, wanted, provided, missing }: Need): Need['uses'] {
  const over = subtractQuantities(addQuantities(provided, missing?.quantities ?? []), wanted.quantities);
  return uses.map((use) =>
    use === uses.at(-1) ? { ...use, quantities: addQuantities(use.quantities, over) } : use,
  );
}

/** Notes on each meal that it is provided for, so that it takes that along when it is moved. */
function provide(tx: Transaction, meals: readonly MealRow[], needs: readonly Need[]): void {
  const needed = new Set(needs.map(({ key }) => key));
  const shares = groupBy(needs.flatMap(sharesOf), ({ mealId }) => mealId);
  for (const meal of meals) {
    const unused = meal.data.provided.filter(({ name }) => !needed.has(itemKey(name)));
    const own = (shares.get(meal.id) ?? []).map(({ name, quantities }) => ({ name, quantities }));
    tx.update(Meal, meal, { provided: [...unused, ...own] });
  }
}

/** Puts on the first shopping list what these meals need and nobody has provided yet. */
export const addIngredients = defineCommand({
  name: 'addIngredients',
  input: OfMeals.extend({ atHome: z.array(Item.shape.name).max(MAX_LIST_ITEMS).default([]) }),
  ...inMenu,
  run(input, tx): Refusal | void {
    const { groupId } = input;
    const meals = mealsMeant(tx, input);
    const needs = needsOf(tx, meals);
    provide(tx, meals, needs);
    const atHome = new Set(input.atHome.map(itemKey));
    const items = needs.flatMap(({ key, missing }) => (missing && !atHome.has(key) ? missing : []));
    if (items.length === 0) return;
    const listId = firstShoppingListId(tx, groupId);
    recordActivity(tx, groupId, { type: 'itemsAdded', subjectId: listId, count: items.length }, NOBODY);
    return addToList(tx, { groupId, listId }, items);
  },
});

/** Offers all of their ingredients again, as after the list was deleted. The list is left as it is. */
export const forgetIngredients = defineCommand({
  name: 'forgetIngredients',
  input: OfMeals,
  ...inMenu,
  run(input, tx) {
    for (const meal of mealsMeant(tx, input)) tx.update(Meal, meal, { provided: [] });
  },
});
