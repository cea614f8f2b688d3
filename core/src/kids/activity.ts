import type { Teller } from '../activity/story';
import { pointsPath } from '../paths';
import { wordPoints } from '../tasks/words';
import { rewardOf } from './rows';

const aboutReward =
  (deed: string): Teller =>
  ({ reader, groupId, actor, subjectId }) => {
    const reward = rewardOf(reader, groupId, subjectId)?.data;
    return (
      reward && { sentence: `${actor} ${deed} “${reward.name}”`, path: pointsPath(groupId), tool: 'kids' }
    );
  };

/** Its `part` is the child or placeholder whose points they were. */
const pointsSpent: Teller = ({ groupId, actor, part, count, nameOf }) => ({
  sentence: `${part ? nameOf(part) : actor} spent ${wordPoints(count)} on rewards`,
  path: pointsPath(groupId),
  tool: 'kids',
});

export const kidsTellers = {
  rewardAdded: aboutReward('added the reward'),
  rewardChanged: aboutReward('changed the reward'),
  pointsSpent,
};
