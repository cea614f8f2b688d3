import { blockOf } from '../friends/rows';
import { friendsOf, knownPerson } from '../friends/views';
import { activeMembers } from '../groups/rows';
import { myGroups, personIn } from '../groups/views';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import type { View } from '../sync/source';
import type { ChildRow } from './rows';

export const childAsPerson = ({ data: { personId, name, avatar } }: ChildRow): Person => ({
  id: personId,
  name,
  avatar,
  type: 'child',
});

export function guardiansOf(view: View, me: PersonId, { data }: ChildRow): Person[] {
  return data.guardians.map(
    (id) => knownPerson(view, me, id) ?? { id, name: data.guardianNames?.[id] ?? 'Someone' },
  );
}

export interface PossibleGuardian extends Person {
  /** A group that we share, for someone who is not my friend. */
  groupId?: string;
}

/** My friends and the people in my groups, by name. */
export function possibleGuardians(view: View, me: PersonId, child: ChildRow): PossibleGuardian[] {
  const coMembers = myGroups(view, me).flatMap(({ id: groupId }) =>
    activeMembers(view, groupId).map(({ data }) => ({ ...personIn(view, groupId, data.personId), groupId })),
  );
  const byId = new Map([...coMembers, ...friendsOf(view, me)].map((person) => [person.id, person]));
  return [...byId.values()]
    .filter(({ id }) => !child.data.guardians.includes(id) && !blockOf(view, me, id))
    .sort((a, b) => a.name.localeCompare(b.name));
}
