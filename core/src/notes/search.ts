import { notePath } from '../paths';
import type { Findable } from '../search/findable';
import { homeOf } from '../sync/space';
import { PERSONAL } from '../words';
import { notesIn } from './views';

export const findableNotes: Findable = {
  heading: 'Notes',
  tool: 'notes',
  list: ({ reader, groups, friends, me }) =>
    notesIn(reader, [...(friends ? [me] : []), ...groups.map(({ id }) => id)])
      .filter(({ data }) => !data.isDeleted)
      .map(({ space, id, data }) => {
        const [title = '', ...otherTexts] = data.text.split('\n');
        const group = groups.find((each) => each.id === homeOf(space));
        const path = notePath(homeOf(space), id);
        return { key: path, title, otherTexts, note: group?.data.name ?? PERSONAL, path, group };
      }),
};
