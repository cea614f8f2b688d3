import { datePollPath } from '../paths';
import type { Findable } from '../search/findable';
import { undecidedPolls } from './views';

/** One whose time was chosen is found as its event. */
export const findableDatePolls: Findable = {
  heading: 'Date polls',
  tool: 'calendar',
  list: ({ reader, groups }) =>
    groups.flatMap((group) =>
      undecidedPolls(reader, group.id).map(({ id, data }) => ({
        key: `${group.id}/${id}`,
        title: data.title,
        otherTexts: [data.placeName, data.description],
        note: group.data.name,
        path: datePollPath(group.id, id),
        group,
      })),
    ),
};
