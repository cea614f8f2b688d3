import type { PersonId } from '@friends/core/ids';
import { setEating, setMealGuests } from '@friends/core/menu/eating';
import { MAX_GUESTS } from '@friends/core/menu/limits';
import type { PlannedMeal } from '@friends/core/menu/views';
import type { ReactNode } from 'react';
import { useRun } from '../../../session/useRun';
import { Card } from '../../../ui/Card';
import { PeoplePicker } from '../../../ui/PeoplePicker';
import { Row } from '../../../ui/Row';
import { Stepper } from '../../../ui/Stepper';
import { usePeople } from '../../groups/useGroups';
import { wordEating } from '../wording';

export function WhoEats({ groupId, meal, eaters }: PlannedMeal & { groupId: string }): ReactNode {
  const run = useRun();
  const people = usePeople(groupId);
  const sitting = { groupId, date: meal.data.date, mealtime: meal.data.mealtime };

  function change(picked: readonly PersonId[]): void {
    for (const { id: personId } of people) {
      const isEating = picked.includes(personId);
      if (isEating !== eaters.inIds.includes(personId)) run(setEating, { ...sitting, personId, isEating });
    }
  }

  return (
    <>
      <PeoplePicker label="Who is eating?" people={people} picked={eaters.inIds} onChange={change} />
      <Card>
        <Row
          title="Guests"
          detail={eaters.count > 0 ? `${wordEating(eaters.count)} in all` : wordEating(0)}
          controls={
            <Stepper
              of="guests"
              value={eaters.guests}
              min={0}
              max={MAX_GUESTS}
              onChange={(guests) => run(setMealGuests, { ...sitting, guests })}
            />
          }
        />
      </Card>
    </>
  );
}
