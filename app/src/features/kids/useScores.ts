import type { GroupRow } from '@friends/core/groups/rows';
import { childrenIn } from '@friends/core/kids/access';
import { type Score, scoreOf, scoresIn } from '@friends/core/kids/scores';
import { useLive } from '../../session/useLive';
import { useGroupsWith } from '../groups/useGroups';

export interface OfScore {
  groupId: string;
  score: Score;
}

/** Tasks alone give points and badges. Rewards and the child's screen are a tool of their own. */
export function usePointsGroup(groupId: string): { group: GroupRow | undefined; hasRewards: boolean } {
  const [withTasks] = useGroupsWith('tasks', groupId);
  const [withRewards] = useGroupsWith('kids', groupId);
  return { group: withRewards ?? withTasks, hasRewards: withRewards !== undefined };
}

export function useScores(groupId: string): Score[] {
  return useLive(({ view }) => scoresIn(view, groupId), [groupId]);
}

export function useChildScores(groupId: string): Score[] {
  return useLive(
    ({ view, personId }) => childrenIn(view, groupId, personId).map((id) => scoreOf(view, groupId, id)),
    [groupId],
  );
}
