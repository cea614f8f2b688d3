import { pointsPath } from '../paths';
import type { Findable } from '../search/findable';
import { rewardsIn } from './rows';
import { wordPoints } from './words';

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
