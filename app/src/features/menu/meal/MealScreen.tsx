import { removeMeal, restoreMeal } from '@friends/core/menu/meals';
import { plannedMeal } from '@friends/core/menu/views';
import { joined } from '@friends/core/words';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useDeleteAndLeave } from '../../../navigation/useDeleteAndLeave';
import { useGo } from '../../../navigation/useGo';
import { useLive } from '../../../session/useLive';
import { Button } from '../../../ui/Button';
import { HeroHeader } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { TOOLS } from '../../groups/emblems';
import { useGroupsWith } from '../../groups/useGroups';
import { Recipe } from '../dishes/Recipe';
import { Facts } from './Facts';
import { WhoEats } from './WhoEats';

export function MealScreen({ route }: ScreenProps<'Meal'>): ReactNode {
  const { groupId, mealId } = route.params;
  const ref = { groupId, mealId };
  const go = useGo();
  const remove = useDeleteAndLeave(removeMeal, restoreMeal, ref, 'Taken off the menu');
  const [group] = useGroupsWith('menu', groupId);
  const hasLists = useGroupsWith('lists', groupId).length > 0;
  const planned = useLive(({ view }) => plannedMeal(view, { groupId, mealId }), [groupId, mealId]);
  if (!group || !planned) return <Missing what="meal" groupId={groupId} tool="menu" />;
  const { meal, dish, eaters } = planned;

  return (
    <Screen
      header={
        <HeroHeader
          hue={TOOLS.menu.hue}
          title={dish.data.name}
          subtitle={joined([group.data.name, meal.pending && 'Pending'])}
          onBack={go.back}
          actions={[
            {
              label: 'Edit dish',
              icon: Pencil,
              onPress: () => go.to('EditDish', { groupId, dishId: dish.id }),
            },
            { label: 'Take off the menu', icon: Trash, onPress: remove },
          ]}
        />
      }
    >
      <Facts groupId={groupId} {...planned} />
      <WhoEats groupId={groupId} {...planned} />
      <Recipe dish={dish} servings={eaters.count || dish.data.servings}>
        {hasLists && eaters.count > 0 && (
          <Button
            variant="secondary"
            label="Add ingredients"
            icon={TOOLS.lists.icon}
            onPress={() => go.to('AddIngredients', ref)}
          />
        )}
      </Recipe>
    </Screen>
  );
}
