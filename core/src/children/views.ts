import { friendsOf, knownPerson } from '../friends/views';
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

export function possibleGuardians(view: View, me: PersonId, child: ChildRow): Person[] {
  return friendsOf(view, me).filter(({ id }) => !child.data.guardians.includes(id));
}
