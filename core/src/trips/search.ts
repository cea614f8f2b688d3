import { groupOf } from '../groups/rows';
import { tripPath } from '../paths';
import { profileOf } from '../people/rows';
import type { Findable } from '../search/findable';
import { homeOf } from '../sync/space';
import { tripsIn, withoutCopies } from './views';

export const findableTrips: Findable = {
  heading: 'Trips',
  tool: 'trip',
  list({ reader, groups, friends, me }) {
    const profile = profileOf(reader, me)?.data;
    const people =
      friends && profile ? [{ id: me, name: profile.name, avatar: profile.avatar }, ...friends] : [];
    const byId = new Map(people.map((person) => [String(person.id), person]));
    const trips = [...groups, ...people].flatMap(({ id }) => tripsIn(reader, id));
    return withoutCopies(trips, me).map(({ space, id, data }) => {
      const home = homeOf(space);
      const [group, person] = [groupOf(reader, home), byId.get(home)];
      return {
        key: `${home}/${id}`,
        title: data.title,
        otherTexts: data.visits.map(({ city }) => city),
        note: group?.data.name ?? person?.name,
        path: tripPath(home, id),
        group,
        person,
      };
    });
  },
};
