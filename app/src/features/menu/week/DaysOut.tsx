import { eachDay } from '@friends/core/agenda/periods';
import { setEating } from '@friends/core/menu/eating';
import type { Mealtime } from '@friends/core/menu/rows';
import { eatersAt } from '@friends/core/menu/views';
import type { Days } from '@friends/core/time/days';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../../session/contexts';
import { useDates } from '../../../session/useDates';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { Card } from '../../../ui/Card';
import { SwitchRow } from '../../../ui/SwitchRow';
import { MealtimeSwitch } from '../MealtimeSwitch';

/** Whether I eat on each of these days, planned or not. */
export function DaysOut({ groupId, days }: { groupId: string; days: Days }): ReactNode {
  const { personId } = useSession();
  const run = useRun();
  const dates = useDates();
  const [mealtime, setMealtime] = useState<Mealtime>('dinner');
  const daysOut = useLive(
    ({ view }) =>
      eachDay(days).filter((date) => eatersAt(view, groupId, { date, mealtime }).outIds.includes(personId)),
    [days, groupId, mealtime, personId],
  );
  return (
    <>
      <MealtimeSwitch value={mealtime} onChange={setMealtime} />
      <Card>
        {eachDay(days).map((date) => (
          <SwitchRow
            key={date}
            title={dates.date(date)}
            detail={daysOut.includes(date) ? 'Out' : 'Eating'}
            isOn={!daysOut.includes(date)}
            onChange={(isEating) => run(setEating, { groupId, date, mealtime, personId, isEating })}
          />
        ))}
      </Card>
    </>
  );
}
