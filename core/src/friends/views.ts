import { everyoneIn, type GroupRow, memberOf } from '../groups/rows';
import { myGroups, personIn } from '../groups/views';
import { pairHome } from '../homes';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import { aboutOf } from '../people/rows';
import type { Reader, View } from '../sync/source';
import { mainSpace } from '../sync/space';
import { blockOf, Friend, friendOf, type FriendRow } from './rows';

export type Standing = FriendRow['data']['status'] | 'blocked' | 'none';

/** How I stand with someone, as far as I may know. */
export function standingWith(reader: Reader, me: PersonId, other: PersonId): Standing {
  return blockOf(reader, me, other) ? 'blocked' : (friendOf(reader, me, other)?.data.status ?? 'none');
}

/** My friends, or my sent or received requests, by name. */
export function friendsOf(
  reader: Reader,
  me: PersonId,
  status: FriendRow['data']['status'] = 'friends',
): (Person & { isClose: boolean })[] {
  return reader
    .list(Friend, mainSpace(me))
    .filter(({ data }) => data.status === status)
    .map(({ data }) => {
      const { name = data.name, avatar } = aboutOf(reader, data.personId)?.data ?? {};
      return { id: data.personId, name, avatar, isClose: data.isClose };
    })
    .sort((a, b) => a.name.localeCompare(b.name));
}

export function sharedGroups(view: View, me: PersonId, other: PersonId): GroupRow[] {
  return myGroups(view, me).filter((group) => everyoneIn(view, group.id).some(({ id }) => id === other));
}

/** Someone as this device knows them best. Undefined if it doesn't. */
export function knownPerson(view: View, me: PersonId, id: PersonId): Person | undefined {
  const about = aboutOf(view, id)?.data;
  if (about) return { id, name: about.name, avatar: about.avatar };
  const groups = [...sharedGroups(view, me, id), ...myGroups(view, me)];
  const home = [...groups.map((group) => group.id), pairHome(me, id)].find((each) =>
    memberOf(view, each, id),
  );
  if (home) return personIn(view, home, id);
  const name = (friendOf(view, me, id) ?? blockOf(view, me, id))?.data.name;
  return name ? { id, name } : undefined;
}
