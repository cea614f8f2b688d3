import { NOBODY, recordActivity } from '../activity/rows';
import { derivedId } from '../derivedId';
import { memberOf, speakersFor } from '../groups/rows';
import { PersonId } from '../ids';
import type { Refusal } from '../refusal';
import { setAlarm } from '../reminders/alarms';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { dateOf, toLocalTime, Zone } from '../time/localTime';
import { anyMealOf, inMenu, mealOf, NamedDish, type OfDish, OfMeal, outOfReach } from './access';
import { ensureDish } from './dishes';
import { MAX_MEALS_A_DAY } from './limits';
import { cookReminder } from './reminder';
import { grantRequests } from './requests';
import { Meal, Sitting, sittingKey } from './rows';
import { sweepLater } from './sweep';
import { mealsOf, plannedMeal } from './views';

/** The same on every device, so that a dish which two people plan for one sitting is bought for once. */
export function mealIdFor(reader: Reader, { groupId, dishId }: OfDish, sitting: Sitting): string {
  const key = sittingKey(sitting);
  const planned = mealsOf(reader, groupId).find(
    ({ data }) => data.dishId === dishId && sittingKey(data) === key,
  );
  let mealId = derivedId(dishId, key);
  while (mealOf(reader, { groupId, mealId })) mealId = derivedId(mealId);
  return planned?.id ?? mealId;
}

/** After any change to a meal. */
function settle(tx: Transaction, { groupId, mealId }: OfMeal): Refusal | void {
  setAlarm(tx, cookReminder, { space: mainSpace(groupId), id: mealId });
  sweepLater(tx, groupId);
  const date = mealOf(tx, { groupId, mealId })?.data.date;
  if (!date) return;
  const sameDay = mealsOf(tx, groupId).filter(({ data }) => data.date === date);
  return sameDay.length > MAX_MEALS_A_DAY ? 'day_full' : outOfReach(date, tx.at);
}

export const planMeal = defineCommand({
  name: 'planMeal',
  input: NamedDish.extend({ ...OfMeal.shape, ...Sitting.shape, zone: Zone }),
  ...inMenu,
  run({ groupId, mealId, name, ...plan }, tx): Refusal | void {
    const [ref, dish] = [
      { groupId, mealId },
      { groupId, dishId: plan.dishId, name },
    ];
    if (mealOf(tx, ref)) return;
    const provided = anyMealOf(tx, ref)?.data.provided ?? [];
    tx.put(Meal, mainSpace(groupId), { id: mealId, data: { ...plan, plannedBy: tx.actor, provided } });
    const refusal = ensureDish(tx, dish);
    if (plan.date >= dateOf(toLocalTime(tx.at, plan.zone))) grantRequests(tx, dish, mealId);
    recordActivity(tx, groupId, { type: 'mealPlanned', part: mealId }, NOBODY);
    return refusal ?? settle(tx, ref);
  },
});

/** Moves it, or says who cooks. */
export const editMeal = defineCommand({
  name: 'editMeal',
  input: OfMeal.extend({ changes: Sitting.extend({ cookId: PersonId.nullable() }).partial() }),
  ...inMenu,
  run({ changes, ...ref }, tx) {
    const meal = mealOf(tx, ref);
    if (!meal || (changes.cookId && !memberOf(tx, ref.groupId, changes.cookId))) return 'not_found';
    tx.update(Meal, meal, changes);
    const newCook = changes.cookId && changes.cookId !== meal.data.cookId && plannedMeal(tx, ref)?.cook;
    if (newCook) tx.tell('cookChosen', Meal, meal.space, meal.id, speakersFor(tx, ref.groupId, [newCook.id]));
    return settle(tx, ref);
  },
});

function setRemovedAt(tx: Transaction, ref: OfMeal, removedAt: number | null): Refusal | void {
  const meal = anyMealOf(tx, ref);
  if (!meal) return 'not_found';
  tx.update(Meal, meal, { removedAt });
  return settle(tx, ref);
}

export const removeMeal = defineCommand({
  name: 'removeMeal',
  input: OfMeal,
  ...inMenu,
  run: (ref, tx) => setRemovedAt(tx, ref, tx.now),
});

export const restoreMeal = defineCommand({
  name: 'restoreMeal',
  input: OfMeal,
  ...inMenu,
  run: (ref, tx) => setRemovedAt(tx, ref, null),
});
