import { restoreDish } from '@friends/core/menu/dishes';
import { deletedDishes, dishesOf } from '@friends/core/menu/views';
import { KEPT_DAYS } from '@friends/core/reminders/sweep';
import { DAY } from '@friends/core/time/durations';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useDates } from '../../../session/useDates';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { Button } from '../../../ui/Button';
import { DeletedSection } from '../../../ui/DeletedSection';
import { EmptyState } from '../../../ui/EmptyState';
import { TOOLS } from '../../groups/emblems';
import { ToolPage } from '../../groups/ToolPage';
import { DishFinder } from './DishFinder';

export function DishesScreen({ route }: ScreenProps<'Dishes'>): ReactNode {
  const { groupId } = route.params;
  const go = useGo();
  const run = useRun();
  const since = useDates().now - KEPT_DAYS * DAY;
  const hasAny = useLive(({ view }) => dishesOf(view, groupId).length > 0, [groupId]);
  const deleted = useLive(({ view }) => deletedDishes(view, groupId, since), [groupId, since]);
  const add = <Button label="New dish" icon={Plus} onPress={() => go.to('NewDish', { groupId })} />;
  return (
    <ToolPage tool="menu" groupId={groupId} title="Dishes" footer={hasAny && add}>
      {hasAny ? (
        <DishFinder groupId={groupId} onPick={({ dishId }) => go.to('Dish', { groupId, dishId })} />
      ) : (
        <EmptyState
          emblems={[TOOLS.menu]}
          title="No dishes yet"
          body="Keep what you like to cook. Paste a recipe’s ingredients, and the menu fills the shopping list."
        >
          {add}
        </EmptyState>
      )}
      <DeletedSection
        note={`In the last ${KEPT_DAYS} days`}
        items={deleted.map(({ id, data }) => ({
          key: id,
          title: data.name,
          onRestore: () => run(restoreDish, { groupId, dishId: id }),
        }))}
      />
    </ToolPage>
  );
}
