import type { NamedDish } from '@friends/core/menu/access';
import { mealIdFor, planMeal } from '@friends/core/menu/meals';
import type { DishRow, Sitting } from '@friends/core/menu/rows';
import { homeOf } from '@friends/core/sync/space';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useRun } from '../../session/useRun';
import { showToast } from '../../ui/toast';
import { usePickSitting } from './usePickSitting';
import { wordPlanned } from './wording';

export const namedDish = ({ space, id, data }: DishRow): NamedDish => ({
  groupId: homeOf(space),
  dishId: id,
  name: data.name,
});

/** What it returns says whether the meal was planned. */
export function usePlanMeal(): (dish: NamedDish, sitting: Sitting) => boolean {
  const { view } = useSession();
  const { zone } = useDates();
  const run = useRun();
  return (dish, sitting) =>
    run(planMeal, { ...dish, ...sitting, zone, mealId: mealIdFor(view, dish, sitting) });
}

/** The same, after asking when. */
export function usePlanDish(groupId: string): (dish: DishRow) => void {
  const dates = useDates();
  const plan = usePlanMeal();
  const pickSitting = usePickSitting(groupId);
  return (dish) =>
    pickSitting(
      `Plan “${dish.data.name}”`,
      (sitting) => plan(namedDish(dish), sitting) && showToast(wordPlanned(sitting.date, dates)),
    );
}
