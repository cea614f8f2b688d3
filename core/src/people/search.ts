import { activeMembers } from '../groups/rows';
import { personIn } from '../groups/views';
import { groupPath } from '../paths';
import type { Findable, Item } from '../search/findable';

/** Each person once, with the groups that we share. They lead to the first of those. */
export const findablePeople: Findable = {
  heading: 'People',
  list({ reader, groups, me }) {
    const people = new Map<string, Item>();
    for (const group of groups)
      for (const { data } of activeMembers(reader, group.id)) {
        const person = personIn(reader, group.id, data.personId);
        const known = people.get(person.id);
        const note = known ? `${known.note}, ${group.data.name}` : `In ${group.data.name}`;
        const first = known ?? {
          key: person.id,
          title: person.name,
          path: groupPath(group.id),
          group,
          person,
        };
        if (person.id !== me) people.set(person.id, { ...first, note });
      }
    return [...people.values()];
  },
};
