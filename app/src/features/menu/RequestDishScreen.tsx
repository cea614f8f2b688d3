import { mayActFor } from '@friends/core/groups/access';
import { requestDish } from '@friends/core/menu/requests';
import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useRun } from '../../session/useRun';
import { PeoplePicker } from '../../ui/PeoplePicker';
import { ToolPage } from '../groups/ToolPage';
import { usePeople } from '../groups/useGroups';
import { DishFinder } from './dishes/DishFinder';

export function RequestDishScreen({ route }: ScreenProps<'RequestDish'>): ReactNode {
  const { groupId } = route.params;
  const { view, personId: me } = useSession();
  const go = useGo();
  const run = useRun();
  const askers = usePeople(groupId).filter(({ id }) => mayActFor(view, groupId, me, id));
  const [picked, setPicked] = useState([me]);
  return (
    <ToolPage tool="menu" groupId={groupId} title="Request a dish">
      {askers.length > 1 && (
        <PeoplePicker
          isSingle
          label="Who would like it?"
          people={askers}
          picked={picked}
          onChange={setPicked}
        />
      )}
      <DishFinder
        groupId={groupId}
        verb="Request"
        onPick={(dish) => run(requestDish, { ...dish, personId: picked[0] }) && go.back()}
      />
    </ToolPage>
  );
}
