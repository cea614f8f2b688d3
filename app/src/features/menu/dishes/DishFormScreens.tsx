import { anyDishOf } from '@friends/core/menu/access';
import { addDish, editDish } from '@friends/core/menu/dishes';
import { BLANK_DISH, Dish, DishDetails } from '@friends/core/menu/rows';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useClient } from '../../../session/contexts';
import { useLive } from '../../../session/useLive';
import { useSave } from '../../../session/useRun';
import { useCardOrigin } from '../../cards/useCardOrigin';
import { DishForm } from './DishForm';

export function NewDishScreen({ route: { params } }: ScreenProps<'NewDish'>): ReactNode {
  const { groupId } = params;
  const go = useGo();
  const save = useSave();
  const { finish } = useCardOrigin(params);
  const [dishId] = useState(useClient().newId);
  return (
    <DishForm
      groupId={groupId}
      title="New dish"
      initial={BLANK_DISH}
      save={(details) => save(addDish, { groupId, dishId, details })}
      onSaved={() =>
        finish ? finish({ kind: Dish.name, id: dishId }) : go.onTo('Dish', { groupId, dishId })
      }
    />
  );
}

export function EditDishScreen({ route: { params } }: ScreenProps<'EditDish'>): ReactNode {
  const go = useGo();
  const save = useSave();
  const dish = useLive(({ view }) => anyDishOf(view, params), [params]);
  if (!dish) return <Missing what="dish" groupId={params.groupId} tool="menu" />;
  return (
    <DishForm
      key={dish.id}
      groupId={params.groupId}
      title="Edit dish"
      initial={DishDetails.parse(dish.data)}
      save={(_, changes) => save(editDish, { ...params, changes })}
      onSaved={go.back}
    />
  );
}
