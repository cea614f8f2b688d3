import { drawPath } from '../paths';
import type { Findable } from '../search/findable';
import { drawsIn } from './views';

export const findableDraws: Findable = {
  heading: 'Gift draws',
  tool: 'draws',
  list: ({ reader, groups }) =>
    groups.flatMap((group) =>
      drawsIn(reader, group.id).map(({ id, data }) => ({
        key: `${group.id}/${id}`,
        title: data.title,
        otherTexts: [data.description],
        note: group.data.name,
        path: drawPath(group.id, id),
        group,
      })),
    ),
};
