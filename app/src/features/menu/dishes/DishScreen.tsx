import { dishOf } from '@friends/core/menu/access';
import { deleteDish, restoreDish } from '@friends/core/menu/dishes';
import { requestDish } from '@friends/core/menu/requests';
import { Dish, type DishRow } from '@friends/core/menu/rows';
import { joined } from '@friends/core/words';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hand from 'lucide-react-native/icons/hand';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useDeleteAndLeave } from '../../../navigation/useDeleteAndLeave';
import { useGo } from '../../../navigation/useGo';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { Button } from '../../../ui/Button';
import { useDialog } from '../../../ui/dialogs';
import { HeroHeader } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { showToast } from '../../../ui/toast';
import { useShowInChat } from '../../cards/useShowInChat';
import { TOOLS } from '../../groups/emblems';
import { type OfGroup, useGroupsWith } from '../../groups/useGroups';
import { namedDish, usePlanDish } from '../usePlanMeal';
import { Recipe } from './Recipe';
import { ServingsRow } from './ServingsRow';
import { useStandings } from './useStandings';

export function DishScreen({ route: { params } }: ScreenProps<'Dish'>): ReactNode {
  const [group] = useGroupsWith('menu', params.groupId);
  const dish = useLive(({ view }) => dishOf(view, params), [params]);
  if (!group || !dish) return <Missing what="dish" groupId={params.groupId} tool="menu" />;
  return <DishPage key={dish.id} group={group} dish={dish} />;
}

function DishPage({ group, dish }: OfGroup & { dish: DishRow }): ReactNode {
  const ref = { groupId: group.id, dishId: dish.id };
  const go = useGo();
  const run = useRun();
  const show = useDialog();
  const plan = usePlanDish(group.id);
  const standingOf = useStandings(group.id);
  const showInChat = useShowInChat(group.id, { kind: Dish.name, id: dish.id });
  const remove = useDeleteAndLeave(deleteDish, restoreDish, ref, 'Dish deleted');
  const [servings = dish.data.servings, setServings] = useState<number>();

  function showMenu(): void {
    show({
      type: 'menu',
      title: dish.data.name,
      actions: [
        {
          label: 'Request it',
          icon: Hand,
          onPress: () => run(requestDish, namedDish(dish)) && showToast('Requested'),
        },
        showInChat,
        { label: 'Delete dish', icon: Trash, isDestructive: true, onPress: remove },
      ],
    });
  }

  return (
    <Screen
      header={
        <HeroHeader
          hue={TOOLS.menu.hue}
          title={dish.data.name}
          subtitle={joined([group.data.name, standingOf(dish.id), dish.pending && 'Pending'])}
          onBack={go.back}
          actions={[
            { label: 'Edit dish', icon: Pencil, onPress: () => go.to('EditDish', ref) },
            { label: 'Dish options', icon: Ellipsis, onPress: showMenu },
          ]}
        />
      }
      footer={<Button label="Put on the menu" onPress={() => plan(dish)} />}
    >
      <Recipe dish={dish} servings={servings}>
        <ServingsRow
          title="Scale"
          detail={`Written for ${dish.data.servings}`}
          value={servings}
          onChange={setServings}
        />
      </Recipe>
    </Screen>
  );
}
