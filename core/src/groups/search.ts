import { groupPath } from '../paths';
import type { Findable } from '../search/findable';

export const findableGroups: Findable = {
  heading: 'Groups',
  list: ({ groups }) =>
    groups.map((group) => ({ key: group.id, title: group.data.name, path: groupPath(group.id), group })),
};
