import { randomUUID } from 'node:crypto';
import type { NamedDish, OfMeal } from '@friends/core/menu/access';
import { deleteDish, dishNamed, editDish, restoreDish } from '@friends/core/menu/dishes';
import { setEating, setMealGuests } from '@friends/core/menu/eating';
import { editMeal, mealIdFor, planMeal, removeMeal, restoreMeal } from '@friends/core/menu/meals';
import { declineDishRequest, requestDish, withdrawDishRequest } from '@friends/core/menu/requests';
import { DishRequest, Meal, type Sitting } from '@friends/core/menu/rows';
import { addIngredients, forgetIngredients } from '@friends/core/menu/shopping';
import type { Kind } from '@friends/core/sync/row';
import { mainSpace } from '@friends/core/sync/space';
import { addDays, utcDateAt } from '@friends/core/time/days';
import type { Move, Turn } from './Move';

const idsOf = (kind: Kind, { device, groupId }: Turn): string[] =>
  device.view.list(kind, mainSpace(groupId)).map(({ id }) => id);

const someDish = ({ device, groupId, random }: Turn): NamedDish =>
  dishNamed(device.view, groupId, random.chance(0.5) ? 'Soup' : 'Pie');

const someMeal = (turn: Turn): OfMeal => ({
  groupId: turn.groupId,
  mealId: turn.random.pick(idsOf(Meal, turn)) ?? randomUUID(),
});

const someSitting = ({ clock, random }: Turn): Sitting => ({
  date: addDays(utcDateAt(clock.now()), random.below(3)),
  mealtime: 'dinner',
});

function planWithIngredients(turn: Turn): void {
  const { session, view } = turn.device;
  const [dish, sitting] = [someDish(turn), someSitting(turn)];
  session.run(planMeal, { ...dish, ...sitting, mealId: mealIdFor(view, dish, sitting), zone: 'UTC' });
  session.run(editDish, {
    ...dish,
    changes: { ingredients: `${1 + turn.random.below(4)} leeks\n300 g rice` },
  });
}

function changeSomething(turn: Turn): void {
  const { device, other, groupId, random } = turn;
  const { session } = device;
  const sitting = { groupId, ...someSitting(turn) };
  const request = { groupId, requestId: random.pick(idsOf(DishRequest, turn)) ?? randomUUID() };
  random.pick([
    () =>
      session.run(editMeal, { ...someMeal(turn), changes: { ...someSitting(turn), cookId: other.personId } }),
    () => session.run(random.chance(0.5) ? removeMeal : restoreMeal, someMeal(turn)),
    () => session.run(random.chance(0.5) ? deleteDish : restoreDish, someDish(turn)),
    () => session.run(setEating, { ...sitting, personId: other.personId, isEating: random.chance(0.5) }),
    () => session.run(setMealGuests, { ...sitting, guests: random.below(3) }),
    () => session.run(requestDish, someDish(turn)),
    () => session.run(declineDishRequest, { ...request, isDeclined: true }),
    () => session.run(withdrawDishRequest, request),
    () => session.run(forgetIngredients, { groupId, mealIds: idsOf(Meal, turn) }),
  ])?.();
}

export const menuMoves: Move[] = [
  [3, planWithIngredients],
  [5, changeSomething],
  [
    2,
    (turn) => turn.device.session.run(addIngredients, { groupId: turn.groupId, mealIds: idsOf(Meal, turn) }),
  ],
];
