import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Chevron, Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Tile } from '../../ui/Tile';
import { TOOLS } from '../groups/emblems';
import { PlanList } from './PlanList';
import { useNewEvent } from '../events/useNewEvent';
import { useUpcomingPlans } from '../events/usePlans';

const LIMIT = 3;

/** The next few plans of one group, or of all of mine. */
export function ComingUp({ groupId }: { groupId?: string }): ReactNode {
  const plans = useUpcomingPlans(groupId);
  const newEvent = useNewEvent(groupId);
  if (!newEvent) return null;
  return (
    <Section title="Coming up" action={{ label: 'New event', onPress: newEvent }}>
      {plans.length > 0 ? (
        <PlanList plans={plans.slice(0, LIMIT)} showsGroup={!groupId} />
      ) : (
        <Card>
          <Row
            title="Nothing planned"
            detail="Pick a day and see who can come"
            leading={<Tile emblem={TOOLS.calendar} />}
            trailing={<Chevron />}
            onPress={newEvent}
          />
        </Card>
      )}
    </Section>
  );
}
