import { getOrCreate } from '../collections';
import { everyoneIn } from '../groups/rows';
import { personIn } from '../groups/views';
import { personPath } from '../paths';
import type { Findable } from '../search/findable';
import type { Person } from './person';
import { aboutOf } from './rows';

/** Each person once, friends first, with the groups that we share. A friend is found by their interests too. */
export const findablePeople: Findable = {
  heading: 'People',
  list({ reader, groups, friends = [], me }) {
    const known = new Map<string, { person: Person; groupNames: string[] }>(
      friends.map((person) => [person.id, { person, groupNames: [] }]),
    );
    for (const group of groups)
      for (const { data } of everyoneIn(reader, group.id)) {
        const person = personIn(reader, group.id, data.personId);
        getOrCreate(known, person.id, () => ({ person, groupNames: [] })).groupNames.push(group.data.name);
      }
    known.delete(me);
    return [...known.values()].map(({ person, groupNames }) => ({
      key: person.id,
      title: person.name,
      otherTexts: aboutOf(reader, person.id)?.data.interests,
      note: groupNames.length > 0 ? `In ${groupNames.join(', ')}` : 'Friend',
      path: personPath(person.id),
      person,
    }));
  },
};
