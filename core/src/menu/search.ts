import { fold } from '../fold';
import { dishPath } from '../paths';
import type { Findable } from '../search/findable';
import { matches, parseQuery } from '../search/match';
import type { Reader } from '../sync/source';
import type { DishRow } from './rows';
import { dishesOf, openAskings } from './views';

export const findableDishes: Findable = {
  heading: 'Dishes',
  tool: 'menu',
  list: ({ reader, groups }) =>
    groups.flatMap((group) =>
      dishesOf(reader, group.id).map(({ id, data }) => ({
        key: `${group.id}/${id}`,
        title: data.name,
        otherTexts: data.ingredients.split('\n'),
        note: group.data.name,
        path: dishPath(group.id, id),
        group,
      })),
    ),
};

interface DishChoice {
  dish: DishRow;
  /** Folded once, so that each key typed only has to compare. */
  name: string;
  words: string;
}

/** The requested ones first, and otherwise by name. */
export function dishChoices(reader: Reader, groupId: string): DishChoice[] {
  const requested = new Set(openAskings(reader, groupId).map(({ dish }) => dish.id));
  const rank = ({ dish }: DishChoice): number => Number(!requested.has(dish.id));
  return dishesOf(reader, groupId)
    .map((dish) => ({
      dish,
      name: fold(dish.data.name),
      words: fold(`${dish.data.name}\n${dish.data.ingredients}`),
    }))
    .sort((a, b) => rank(a) - rank(b) || Number(a.name > b.name) - Number(a.name < b.name));
}

/** Those that match by name come before those that match by an ingredient. */
export function findDishes(choices: readonly DishChoice[], typed: string): DishRow[] {
  const query = parseQuery(typed);
  const byName = choices.filter(({ name }) => query.length === 0 || matches(query, name));
  return [...new Set([...byName, ...choices.filter(({ words }) => matches(query, words))])].map(
    ({ dish }) => dish,
  );
}
