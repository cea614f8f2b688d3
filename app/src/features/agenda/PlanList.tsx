import { isOver, type Plan } from '@friends/core/events/views';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { AvatarStack } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { DateTile } from '../../ui/Tile';
import { ANSWERS, refOf, useRsvp } from '../events/usePlans';

export interface PlanListProps {
  plans: readonly Plan[];
  /** For a list across groups. */
  showsGroup?: boolean;
}

export function PlanList({ plans, showsGroup }: PlanListProps): ReactNode {
  return (
    <Card>
      {plans.map((plan) => (
        <PlanRow key={`${plan.event.id}/${plan.occurrence.key}`} plan={plan} showsGroup={showsGroup} />
      ))}
    </Card>
  );
}

function PlanRow({ plan, showsGroup }: { plan: Plan; showsGroup?: boolean }): ReactNode {
  const { group, event, when } = plan;
  const { title, placeName, cancelled } = event.data;
  const go = useGo();
  const show = useDialog();
  const dates = useDates();
  const { going, myAnswer, answer } = useRsvp(plan);
  const needsAnswer = !myAnswer && !cancelled && !isOver(when, dates.now);
  const details = [
    cancelled && 'Cancelled',
    event.pending && 'Pending',
    dates.span(when.startsAt),
    showsGroup ? group?.data.name : placeName,
  ];

  function askForAnswer(): void {
    show({
      type: 'menu',
      title,
      actions: ANSWERS.map(({ value, label }) => ({ label, onPress: () => answer(value) })),
    });
  }

  return (
    <Row
      title={title}
      detail={details.filter(Boolean).join(' · ')}
      maxLines={2}
      color={cancelled ? 'muted' : 'text'}
      leading={<DateTile {...dates.tile(when.startsAt)} />}
      trailing={!needsAnswer && !cancelled && <AvatarStack people={going} label={`${going.length} going`} />}
      controls={needsAnswer && <Chip label="Going?" about={title} onPress={askForAnswer} />}
      onPress={() => go.to('Event', refOf(plan))}
    />
  );
}
