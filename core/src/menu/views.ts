import { currentId, everyoneIn, isPresent, memberOf } from '../groups/rows';
import { personIn } from '../groups/views';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import type { Reader } from '../sync/source';
import { homeOf, mainSpace } from '../sync/space';
import { addDays, type Days } from '../time/days';
import { anyDishOf, dishOf, mealOf, type OfMeal } from './access';
import {
  Attendance,
  Dish,
  DishRequest,
  type DishRequestRow,
  type DishRow,
  Meal,
  type MealRow,
  Mealtime,
  type Sitting,
  sittingKey,
} from './rows';

export const weekFrom = (from: string): Days => ({ from, to: addDays(from, 6) });

export const isWithin = ({ data: { date } }: MealRow, { from, to }: Days): boolean =>
  from <= date && date <= to;

export const dishesOf = (reader: Reader, groupId: string): DishRow[] =>
  reader.list(Dish, mainSpace(groupId)).filter(({ data }) => !data.removedAt);

export const deletedDishes = (reader: Reader, groupId: string, since = 0): DishRow[] =>
  reader.list(Dish, mainSpace(groupId)).filter(({ data }) => (data.removedAt ?? 0) > since);

export const mealsOf = (reader: Reader, groupId: string): MealRow[] =>
  reader.list(Meal, mainSpace(groupId)).filter(({ data }) => !data.removedAt);

/** By dish, the next day that it is on the menu, or else the last. */
export function nearestDates(reader: Reader, groupId: string, today: string): Map<string, string> {
  const dates = new Map<string, string>();
  for (const { dishId, date } of mealsOf(reader, groupId).map(({ data }) => data)) {
    const known = dates.get(dishId) ?? '';
    if (known < today ? date > known : date >= today && date < known) dates.set(dishId, date);
  }
  return dates;
}

export interface Eaters {
  inIds: PersonId[];
  outIds: PersonId[];
  guests: number;
  count: number;
}

/** Everyone in the group eats, unless they are out. */
export function eatersAt(reader: Reader, groupId: string, sitting: Sitting): Eaters {
  const { outIds = [], guests = 0 } =
    reader.get(Attendance, mainSpace(groupId), sittingKey(sitting))?.data ?? {};
  const out = new Set(outIds.map((id) => currentId(reader, groupId, id)));
  const everyone = everyoneIn(reader, groupId).map(({ data }) => data.personId);
  const inIds = everyone.filter((id) => !out.has(id));
  return { inIds, outIds: everyone.filter((id) => out.has(id)), guests, count: inIds.length + guests };
}

/** Nobody, once they have left the group. */
function cookOf(reader: Reader, { space, data }: MealRow): Person | undefined {
  const cook = data.cookId && personIn(reader, homeOf(space), data.cookId);
  return cook && isPresent(memberOf(reader, homeOf(space), cook.id)) ? cook : undefined;
}

export interface PlannedMeal {
  meal: MealRow;
  dish: DishRow;
  cook: Person | undefined;
  eaters: Eaters;
}

export function plannedMeal(reader: Reader, { groupId, mealId }: OfMeal): PlannedMeal | undefined {
  const meal = mealOf(reader, { groupId, mealId });
  const dish = meal && anyDishOf(reader, { groupId, dishId: meal.data.dishId });
  return dish && { meal, dish, cook: cookOf(reader, meal), eaters: eatersAt(reader, groupId, meal.data) };
}

export const inOrderEaten = ({ data: a }: MealRow, { data: b }: MealRow): number =>
  Date.parse(a.date) - Date.parse(b.date) ||
  Mealtime.options.indexOf(a.mealtime) - Mealtime.options.indexOf(b.mealtime);

export const menuOn = (reader: Reader, groupId: string, days: Days): PlannedMeal[] =>
  mealsOf(reader, groupId)
    .filter((meal) => isWithin(meal, days))
    .sort(inOrderEaten)
    .flatMap(({ id }) => plannedMeal(reader, { groupId, mealId: id }) ?? []);

export interface Asking {
  request: DishRequestRow;
  dish: DishRow;
  person: Person;
  /** The one that answers it. */
  meal: MealRow | undefined;
  isOpen: boolean;
}

/** Undefined while its dish is deleted. */
export function askingOf(reader: Reader, groupId: string, requestId: string): Asking | undefined {
  const request = reader.get(DishRequest, mainSpace(groupId), requestId);
  const dish = request && dishOf(reader, { groupId, dishId: request.parent });
  if (!dish) return undefined;
  const { personId, mealId, declined } = request.data;
  const meal = mealId ? mealOf(reader, { groupId, mealId }) : undefined;
  return { request, dish, meal, person: personIn(reader, groupId, personId), isOpen: !meal && !declined };
}

/** Oldest first. Those for one dish if it is given. */
export const askingsIn = (reader: Reader, groupId: string, dishId?: string): Asking[] =>
  reader
    .list(DishRequest, mainSpace(groupId), dishId)
    .flatMap(({ id }) => askingOf(reader, groupId, id) ?? []);

export const openAskings = (reader: Reader, groupId: string, dishId?: string): Asking[] =>
  askingsIn(reader, groupId, dishId).filter(({ isOpen }) => isOpen);
