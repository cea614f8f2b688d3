import { profileOf } from '../people/rows';
import type { Findable } from '../search/findable';
import { friendsSpace } from '../sync/space';
import { placePath } from './path';
import { Tip } from './rows';

export const findableTips: Findable = {
  heading: 'Tips',
  tool: 'nearby',
  list({ reader, friends, me }) {
    const { name = '', avatar } = profileOf(reader, me)?.data ?? {};
    return (friends ? [{ id: me, name, avatar }, ...friends] : []).flatMap((person) =>
      reader.list(Tip, friendsSpace(person.id)).map(({ id, data }) => ({
        key: `${person.id}/${id}`,
        title: data.place.name,
        otherTexts: [data.text, data.place.city ?? ''],
        note: person.id === me ? 'Your tip' : `From ${person.name}`,
        path: placePath(data.place),
        person,
      })),
    );
  },
};
