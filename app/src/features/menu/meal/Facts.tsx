import type { PersonId } from '@friends/core/ids';
import { editMeal } from '@friends/core/menu/meals';
import type { PlannedMeal } from '@friends/core/menu/views';
import { capitalised } from '@friends/core/words';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactNode } from 'react';
import { useSession } from '../../../session/contexts';
import { useDates } from '../../../session/useDates';
import { useRun } from '../../../session/useRun';
import { Avatar } from '../../../ui/Avatar';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Chevron, Row } from '../../../ui/Row';
import { Tile } from '../../../ui/Tile';
import { usePersonSheet } from '../../../ui/usePersonSheet';
import { TOOLS } from '../../groups/emblems';
import { usePeople } from '../../groups/useGroups';
import { usePickSitting } from '../usePickSitting';
import { wordCook } from '../wording';

/** When it is eaten and who cooks it. */
export function Facts({ groupId, meal, cook }: PlannedMeal & { groupId: string }): ReactNode {
  const { personId: me } = useSession();
  const run = useRun();
  const dates = useDates();
  const pickPerson = usePersonSheet(usePeople(groupId));
  const pickSitting = usePickSitting(groupId);
  const ref = { groupId, mealId: meal.id };
  const setCook = (cookId: PersonId | null): boolean => run(editMeal, { ...ref, changes: { cookId } });
  const move = (): void => pickSitting('Move to', (changes) => run(editMeal, { ...ref, changes }), meal.data);

  function askWhoCooks(): void {
    pickPerson({
      title: 'Who cooks?',
      label: 'Cook',
      nobodyLabel: 'Nobody yet',
      value: cook?.id,
      onPick: setCook,
    });
  }

  return (
    <Card>
      <Row
        title={dates.date(meal.data.date)}
        detail={capitalised(meal.data.mealtime)}
        leading={<Tile emblem={TOOLS.calendar} />}
        controls={<Chip label="Move" onPress={move} />}
      />
      <Row
        title={cook ? wordCook(cook, me) : 'Who cooks?'}
        leading={cook ? <Avatar person={cook} /> : <Tile emblem={{ icon: ChefHat, hue: 'amber' }} />}
        trailing={cook && <Chevron />}
        controls={!cook && <Chip label="I’ll cook" onPress={() => setCook(me)} />}
        onPress={askWhoCooks}
      />
    </Card>
  );
}
