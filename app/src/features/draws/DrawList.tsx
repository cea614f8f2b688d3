import { refOf } from '@friends/core/draws/access';
import { linkedPlan } from '@friends/core/draws/occasion';
import { drawsIn, type DrawSummary, summaryOf } from '@friends/core/draws/views';
import type { Plan } from '@friends/core/events/views';
import { joined } from '@friends/core/words';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Card } from '../../ui/Card';
import { Chevron, Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';
import { TOOLS } from '../groups/emblems';
import { useGroupsWith } from '../groups/useGroups';
import { wordStage, wordTerms } from './wording';

export function DrawList({ draws }: { draws: readonly DrawSummary[] }): ReactNode {
  const go = useGo();
  const dates = useDates();
  if (draws.length === 0) return null;
  return (
    <Card>
      {draws.map((summary) => {
        const { draw, day } = summary;
        const details = [
          wordStage(summary),
          wordTerms(day, draw.data.budget, dates),
          draw.pending && 'Pending',
        ];
        return (
          <Row
            key={draw.id}
            title={draw.data.title}
            detail={joined(details)}
            maxLines={2}
            leading={<Tile emblem={TOOLS.draws} />}
            trailing={<Chevron />}
            onPress={() => go.to('Draw', refOf(draw))}
          />
        );
      })}
    </Card>
  );
}

/** For an event's page: the draws that are linked to it. */
export function LinkedDraws({ plan: { groupId, event, occurrence } }: { plan: Plan }): ReactNode {
  const { now, zone } = useDates();
  const [group] = useGroupsWith('draws', groupId);
  const draws = useLive(
    ({ view, personId }) =>
      drawsIn(view, groupId)
        .filter(({ data }) => data.occasion?.eventId === event.id)
        .filter((draw) => linkedPlan(view, draw, zone)?.occurrence.key === occurrence.key)
        .map((draw) => ({ ...summaryOf(view, draw, personId, now), day: undefined })),
    [event.id, groupId, now, occurrence.key, zone],
  );
  return group && <DrawList draws={draws} />;
}
