import type { z } from 'zod';
import { groupHome, InGroup, members } from '../groups/access';
import { Uuid } from '../ids';
import type { Refusal } from '../refusal';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { daysBetween, utcDateAt } from '../time/days';
import { MENU_REACH_DAYS } from './limits';
import { Dish, DishDetails, type DishRow, Meal, type MealRow } from './rows';

export const OfDish = InGroup.extend({ dishId: Uuid });
export type OfDish = z.infer<typeof OfDish>;
export const OfMeal = InGroup.extend({ mealId: Uuid });
export type OfMeal = z.infer<typeof OfMeal>;

/** A dish that is made from its name if it is not there yet. */
export const NamedDish = OfDish.extend({ name: DishDetails.shape.name });
export type NamedDish = z.infer<typeof NamedDish>;

export const inMenu = { tool: 'menu', homes: groupHome, allow: members };

/** A deleted one too, since its meals keep it. */
export const anyDishOf = (reader: Reader, { groupId, dishId }: OfDish): DishRow | undefined =>
  reader.get(Dish, mainSpace(groupId), dishId);

export const anyMealOf = (reader: Reader, { groupId, mealId }: OfMeal): MealRow | undefined =>
  reader.get(Meal, mainSpace(groupId), mealId);

export function dishOf(reader: Reader, ref: OfDish): DishRow | undefined {
  const dish = anyDishOf(reader, ref);
  return dish?.data.removedAt ? undefined : dish;
}

export function mealOf(reader: Reader, ref: OfMeal): MealRow | undefined {
  const meal = anyMealOf(reader, ref);
  return meal?.data.removedAt ? undefined : meal;
}

export const outOfReach = (date: string, now: number): Refusal | undefined =>
  Math.abs(daysBetween(utcDateAt(now), date)) > MENU_REACH_DAYS ? 'beyond_menu' : undefined;
