import type { Mealtime } from '@friends/core/menu/rows';
import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { ToolPage } from '../groups/ToolPage';
import { DishFinder } from './dishes/DishFinder';
import { MealtimeSwitch } from './MealtimeSwitch';
import { useDay } from './useDay';
import { usePlanMeal } from './usePlanMeal';

export function PlanMealScreen({ route: { params } }: ScreenProps<'PlanMeal'>): ReactNode {
  const go = useGo();
  const dates = useDates();
  const plan = usePlanMeal();
  const date = useDay(params.date);
  const [mealtime, setMealtime] = useState<Mealtime>('dinner');
  return (
    <ToolPage tool="menu" groupId={params.groupId} title="Plan a meal" subtitle={dates.date(date)}>
      <MealtimeSwitch value={mealtime} onChange={setMealtime} />
      <DishFinder
        groupId={params.groupId}
        verb="Plan"
        onPick={(dish) => plan(dish, { date, mealtime }) && go.back()}
      />
    </ToolPage>
  );
}
