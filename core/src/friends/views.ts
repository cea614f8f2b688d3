import { childOf } from '../children/rows';
import { type GroupRow, isPresent, memberOf } from '../groups/rows';
import { myGroups, personIn } from '../groups/views';
import { pairHome } from '../homes';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import { aboutOf, profileOf } from '../people/rows';
import type { Reader, View } from '../sync/source';
import { mainSpace } from '../sync/space';
import { Block, blockOf, friendOf, type FriendStatus, Pair, type PairRow, sidesOf } from './rows';

export type Standing = FriendStatus | 'blocked' | 'none';

export interface ListedFriend extends Person {
  isClose: boolean;
}

const byName = (a: Person, b: Person): number => a.name.localeCompare(b.name);

/** How I stand with someone, as far as I may know. */
export function standingWith(reader: Reader, me: PersonId, other: PersonId): Standing {
  return blockOf(reader, me, other) ? 'blocked' : (friendOf(reader, me, other)?.data.status ?? 'none');
}

/** My friends, or my sent or received requests, by name. */
export function friendsOf(view: View, me: PersonId, status: FriendStatus = 'friends'): ListedFriend[] {
  return sidesOf(view, me, status)
    .map(({ data: { personId: id, name, isClose } }) => ({ id, name, ...knownPerson(view, me, id), isClose }))
    .sort(byName);
}

export function blockedBy(reader: Reader, me: PersonId): Person[] {
  return reader
    .list(Block, mainSpace(me))
    .map(({ data }) => ({ id: data.personId, name: data.name }))
    .sort(byName);
}

export function sharedGroups(view: View, me: PersonId, other: PersonId): GroupRow[] {
  return myGroups(view, me).filter((group) => isPresent(memberOf(view, group.id, other)));
}

/** The homes of my one-to-one chats, closed ones too. */
export function myPairs(view: View, me: PersonId): PairRow[] {
  return view.all(Pair).filter(({ id }) => memberOf(view, id, me)?.data.status === 'active');
}

/** What entitles me to ask someone without their link or number: a group that we share, or our earlier chat. */
export function homeToAskFrom(view: View, me: PersonId, other: PersonId): string | undefined {
  return (
    sharedGroups(view, me, other)[0] ?? myPairs(view, me).find(({ data }) => data.people.includes(other))
  )?.id;
}

/** Someone as this device knows them best. Undefined if it doesn't. */
export function knownPerson(view: View, me: PersonId, id: PersonId): Person | undefined {
  const own = (id === me ? profileOf(view, id) : aboutOf(view, id))?.data;
  if (own) return { id, name: own.name, avatar: own.avatar };
  const child = childOf(view, id)?.data;
  if (child?.guardians.includes(me)) return { id, name: child.name, avatar: child.avatar, type: 'child' };
  const [shared] = sharedGroups(view, me, id);
  if (shared) return personIn(view, shared.id, id);
  const asked = friendOf(view, me, id)?.data.name;
  if (asked) return { id, name: asked };
  const homes = [...myGroups(view, me).map((group) => group.id), pairHome(me, id)];
  const former = homes.find((home) => memberOf(view, home, id));
  if (former) return personIn(view, former, id);
  const blocked = blockOf(view, me, id)?.data.name;
  return blocked ? { id, name: blocked } : undefined;
}
