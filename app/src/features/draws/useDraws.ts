import type { CardRef } from '@friends/core/chat/rows';
import { mayOrganise, type OfDraw } from '@friends/core/draws/access';
import { hatOf, obstacleIn } from '@friends/core/draws/hat';
import { MIN_PARTICIPANTS } from '@friends/core/draws/limits';
import { Draw, drawOf } from '@friends/core/draws/rows';
import { drawsIn, type DrawSummary, summaryOf } from '@friends/core/draws/views';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { type OfGroup, useGroupsWith } from '../groups/useGroups';
import { wordObstacle } from './wording';

export interface ShownDraw extends DrawSummary, OfGroup {
  isOrganiser: boolean;
}

/** For the parts of a draw's screens. */
export interface OfShown {
  shown: ShownDraw;
}

export const cardOf = (drawId: string): CardRef => ({ kind: Draw.name, id: drawId });

/** Newest first. */
export function useDraws(groupId: string): DrawSummary[] {
  const { now } = useDates();
  return useLive(
    ({ view, personId }) => drawsIn(view, groupId).map((draw) => summaryOf(view, draw, personId, now)),
    [groupId, now],
  );
}

/** Undefined if it is gone, or its tool is off. */
export function useDraw({ groupId, drawId }: OfDraw): ShownDraw | undefined {
  const { now } = useDates();
  const [group] = useGroupsWith('draws', groupId);
  return useLive(
    ({ view, personId: me }) => {
      const draw = group && drawOf(view, group.id, drawId);
      return draw && { ...summaryOf(view, draw, me, now), group, isOrganiser: mayOrganise(view, draw, me) };
    },
    [drawId, group, now],
  );
}

/** Why the exclusions leave no way to give everyone a name, if they don't. */
export function useObstacle({ draw, stage, participants }: DrawSummary): string | undefined {
  const matters = stage === 'open' ? participants.length >= MIN_PARTICIPANTS : stage === 'drawn';
  const obstacle = useLive(({ view }) => matters && obstacleIn(hatOf(view, draw)), [draw, matters]);
  return obstacle ? wordObstacle(obstacle, participants) : undefined;
}
