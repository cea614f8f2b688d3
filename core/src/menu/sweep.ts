import { groupBy } from '../collections';
import { setAlarm, type Subject } from '../reminders/alarms';
import { type Expiry, keptUntil, sweepOf } from '../reminders/sweep';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { MENU_REACH_DAYS } from './limits';
import { Attendance, Dish, DishRequest, Meal, type MealRow, type Sitting } from './rows';
import { askingsIn, deletedDishes } from './views';

const ANSWER_KEPT_DAYS = 7;

const endOfDay = ({ date }: Sitting): number => keptUntil(Date.parse(date), MENU_REACH_DAYS + 1);

const endOfMeal = ({ data }: MealRow): number => Math.min(endOfDay(data), keptUntil(data.removedAt));

function expiriesIn(reader: Reader, { space, id: groupId }: Subject): Expiry[] {
  const meals = reader.list(Meal, space);
  const mealsByDish = groupBy(meals, ({ data }) => data.dishId);
  return [
    ...meals.map((row) => ({ kind: Meal, row, at: endOfMeal(row) })),
    ...reader.list(Attendance, space).map((row) => ({ kind: Attendance, row, at: endOfDay(row.data) })),
    ...askingsIn(reader, groupId).map(({ request: row, meal }) => ({
      kind: DishRequest,
      row,
      at: keptUntil(meal ? Date.parse(meal.data.date) : row.data.declined?.at, ANSWER_KEPT_DAYS),
    })),
    ...deletedDishes(reader, groupId).map((row) => ({
      kind: Dish,
      row,
      at: Math.max(keptUntil(row.data.removedAt), ...(mealsByDish.get(row.id) ?? []).map(endOfMeal)),
    })),
  ];
}

/** Every device holds a group's whole menu, so it must not grow for ever. */
export const menuSweep = sweepOf('menuSweep', expiriesIn);

export const sweepLater = (tx: Transaction, groupId: string): void =>
  setAlarm(tx, menuSweep, { space: mainSpace(groupId), id: groupId });
