import { dishOf } from '@friends/core/menu/access';
import type { ReactNode } from 'react';
import { useGo } from '../../../navigation/useGo';
import { useLive } from '../../../session/useLive';
import { CardFrame, CardHead, CardNote } from '../../cards/CardFrame';
import type { CardProps } from '../../cards/CardType';
import { TOOLS } from '../../groups/emblems';
import { wordIngredients } from '../wording';
import { DishTile } from './DishTile';
import { useStandings } from './useStandings';

export const DISH_GONE = 'This dish was deleted';

export function DishCard({
  group: { id: groupId },
  card: { id: dishId },
  onLongPress,
}: CardProps): ReactNode {
  const go = useGo();
  const standingOf = useStandings(groupId);
  const dish = useLive(({ view }) => dishOf(view, { groupId, dishId }), [dishId, groupId]);
  if (!dish) return <CardNote icon={TOOLS.menu.icon} text={DISH_GONE} />;
  return (
    <CardFrame label={`Dish: ${dish.data.name}`}>
      <CardHead
        tile={<DishTile dish={dish} />}
        title={dish.data.name}
        detail={standingOf(dishId) ?? wordIngredients(dish.data.ingredients)}
        onPress={() => go.to('Dish', { groupId, dishId })}
        onLongPress={onLongPress}
      />
    </CardFrame>
  );
}
