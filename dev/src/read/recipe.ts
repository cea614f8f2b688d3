import { readFile } from 'node:fs/promises';
import { DishDraft, withIngredients } from '@friends/core/menu/draft';
import { ingredientsIn } from '@friends/core/menu/recipe';
import { BLANK_DISH } from '@friends/core/menu/rows';
import { wordItem } from '@friends/core/quantities/words';
import { asRefusal, asTyped } from './input';
import type { Reader } from './Reader';

function describe(text: string): object {
  const named = { ...BLANK_DISH, name: 'Dish' };
  const { data: dish, error } = DishDraft.safeParse({ ...named, ...withIngredients(named, text) });
  return dish
    ? { servings: dish.servings, ingredients: ingredientsIn(dish.ingredients).map(wordItem) }
    : { error: error.issues[0]?.message };
}

/** The file's text, pasted as the ingredients of a new dish. */
export const readRecipe: Reader = {
  kind: 'recipe',
  parameters: ['FILE'],
  async *read([file]) {
    yield await readFile(asTyped(file), 'utf8').then(describe, asRefusal);
  },
};
