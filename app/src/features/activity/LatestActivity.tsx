import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import type { OfGroup } from '../groups/useGroups';
import { FeedRow } from './FeedRow';
import { useFeed, useFeedHistory } from './useFeed';

const LIMIT = 3;

/** For a group's Overview. */
export function LatestActivity({ group }: OfGroup): ReactNode {
  const go = useGo();
  const dates = useDates();
  const lines = useFeed(group, LIMIT);
  if (useFeedHistory(group.id) === 'opening') return null;
  return (
    <Section
      title="Latest"
      action={{ label: 'All activity', onPress: () => go.to('Activity', { groupId: group.id }) }}
    >
      <Card>
        {lines.map((line) => (
          <FeedRow key={line.id} line={line} detail={dates.span(line.at)} />
        ))}
        {lines.length === 0 && <Row title="Nothing new" color="muted" />}
      </Card>
    </Section>
  );
}
