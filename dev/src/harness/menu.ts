import { randomUUID } from 'node:crypto';
import type { OfMeal } from '@friends/core/menu/access';
import { addDish, dishNamed } from '@friends/core/menu/dishes';
import { mealIdFor, planMeal } from '@friends/core/menu/meals';
import { BLANK_DISH, type DishDetails, type Mealtime } from '@friends/core/menu/rows';
import { Temporal } from 'temporal-polyfill';
import { dayFromNow } from './dayFromNow';
import type { Device } from './Device';

/** Queues it. */
export function makeDish(device: Device, groupId: string, details: Partial<DishDetails>): void {
  device.run(addDish, { groupId, dishId: randomUUID(), details: { ...BLANK_DISH, ...details } });
}

/** Queues a meal of the dish of that name, this many days from today. */
export function plan(
  device: Device,
  groupId: string,
  name: string,
  days: number,
  mealtime: Mealtime = 'dinner',
): OfMeal {
  const dish = dishNamed(device.view, groupId, name);
  const sitting = { date: dayFromNow(days), mealtime };
  const mealId = mealIdFor(device.view, dish, sitting);
  device.run(planMeal, { ...dish, ...sitting, mealId, zone: Temporal.Now.timeZoneId() });
  return { groupId, mealId };
}
