import { isOver, nearestPlans } from '@friends/core/events/views';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { ShowMore } from '../../ui/ShowMore';
import { TOOLS } from '../groups/emblems';
import type { OfGroup } from '../groups/useGroups';
import { Agenda } from './Agenda';
import { PlanList } from './PlanList';

export function GroupCalendar({ group }: OfGroup): ReactNode {
  const go = useGo();
  const { now, zone } = useDates();
  const plans = useLive(({ view }) => nearestPlans(view, [group.id], now, zone), [group, now, zone]);
  const past = plans.filter(({ when }) => isOver(when, now)).reverse();
  const planButton = (
    <Button label="Plan an event" icon={Plus} onPress={() => go.to('NewEvent', { groupId: group.id })} />
  );

  if (plans.length === 0)
    return (
      <EmptyState
        emblems={[TOOLS.calendar]}
        title="No events yet"
        body="Pick a day, and everyone can say whether they are coming."
      >
        {planButton}
      </EmptyState>
    );
  return (
    <>
      {planButton}
      <Agenda plans={plans.filter(({ when }) => !isOver(when, now))} />
      {past.length > 0 && (
        <Section title="Past">
          <ShowMore items={past}>{(shown) => <PlanList plans={shown} />}</ShowMore>
        </Section>
      )}
    </>
  );
}
