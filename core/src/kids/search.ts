import { pointsPath } from '../paths';
import type { Findable } from '../search/findable';
import { wordPoints } from '../tasks/words';
import { rewardsIn } from './rows';

export const findableRewards: Findable = {
  heading: 'Rewards',
  tool: 'kids',
  list: ({ reader, groups }) =>
    groups.flatMap((group) =>
      rewardsIn(reader, group.id).map(({ id, data }) => ({
        key: `${group.id}/${id}`,
        title: data.name,
        note: `${wordPoints(data.cost)} · ${group.data.name}`,
        path: pointsPath(group.id),
        group,
      })),
    ),
};
