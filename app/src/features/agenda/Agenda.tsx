import { groupBy } from '@friends/core/collections';
import type { ReactNode } from 'react';
import { useDates } from '../../session/useDates';
import { Section } from '../../ui/Section';
import { ShowMore } from '../../ui/ShowMore';
import { PlanList, type PlanListProps } from './PlanList';

/** Upcoming plans under a heading for each stretch of time. */
export function Agenda({ plans, showsGroup }: PlanListProps): ReactNode {
  const dates = useDates();
  return (
    <ShowMore items={plans}>
      {(shown) =>
        [...groupBy(shown, ({ when }) => dates.stretch(when.startsAt))].map(([title, within]) => (
          <Section key={title} title={title}>
            <PlanList plans={within} showsGroup={showsGroup} />
          </Section>
        ))
      }
    </ShowMore>
  );
}
