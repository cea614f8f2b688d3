import { friendOf, sidesOf } from '../friends/rows';
import { friendsOf, knownPerson } from '../friends/views';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import { metresBetween, type Point } from '../places/geo';
import type { View } from '../sync/source';
import { mainSpace } from '../sync/space';
import { MINUTE } from '../time/durations';
import { type CheckIn, isLocating, LocationRule, Sharing, sharingOf } from './rows';
import { type Sighting, sightingOf, type Subject } from './sightings';

const LAST_SEEN_AFTER_MS = 30 * MINUTE;
const NEAR_METRES = 50_000;
/** Someone whose later point is this far from where they checked in has moved on. */
const MOVED_ON_METRES = 500;

export interface SeenFriend {
  person: Person;
  /** Undefined for a check-in at a place that is only a name. */
  point: Point | undefined;
  at: number;
  /** Undefined unless both of us have a point. */
  metres: number | undefined;
  place?: CheckIn['place'];
  headingTo?: string;
}

export const isLastSeen = (at: number, now: number): boolean => now - at > LAST_SEEN_AFTER_MS;

/** Also when the distance isn't known. */
export const isNear = ({ metres = 0 }: SeenFriend): boolean => metres <= NEAR_METRES;

function hasMovedOn({ fix, checkIn }: Sighting): boolean {
  if (!fix || !checkIn?.place.point || checkIn.place.category === 'city') return false;
  return fix.at > checkIn.at && metresBetween(fix, checkIn.place.point) > MOVED_ON_METRES + fix.accuracy;
}

/** Those who show me where they are: the nearest first or, without a distance, the latest. */
export function seenFriends(
  view: View,
  me: PersonId,
  sightings: ReadonlyMap<string, Sighting>,
  myPoint: Point | undefined,
): SeenFriend[] {
  return [...sightings]
    .flatMap(([id, sighting]): SeenFriend | [] => {
      const friend = friendOf(view, me, id)?.data;
      const person = friend?.status === 'friends' && knownPerson(view, me, friend.personId);
      if (!person) return [];
      const { fix, headingTo } = sighting;
      const checkIn = hasMovedOn(sighting) ? undefined : sighting.checkIn;
      const at = Math.max(fix?.at ?? 0, checkIn?.at ?? 0);
      const recentFix = fix && !isLastSeen(fix.at, at) ? fix : undefined;
      const point = at === fix?.at ? fix : (checkIn?.place.point ?? recentFix);
      const metres = point && myPoint && metresBetween(point, myPoint);
      return { person, point, at, metres, place: checkIn?.place, headingTo };
    })
    .sort((a, b) => (a.metres ?? Number.MAX_VALUE) - (b.metres ?? Number.MAX_VALUE) || b.at - a.at);
}

export const closeFriendsOf = (view: View, me: PersonId): Person[] =>
  friendsOf(view, me).filter(({ isClose }) => isClose);

/** A change to who sees me that the server has yet to confirm. `hiding` leaves nothing to see. */
export function unconfirmedChange(view: View, me: PersonId, now: number): 'hiding' | 'other' | undefined {
  const state = sharingOf(view, me, now);
  const isShowing = isLocating(state) || state.checkIn !== null;
  if (view.get(Sharing, mainSpace(me), me)?.pending) return isShowing ? 'other' : 'hiding';
  const deciding = [...view.list(LocationRule, mainSpace(me)), ...sidesOf(view, me, 'friends')];
  return isShowing && deciding.some(({ pending }) => pending) ? 'other' : undefined;
}

export interface Viewer {
  person: Person;
  sighting: Sighting;
}

/** By name, each with what they see. */
export function whoSees(view: View, me: Subject, now: number): Viewer[] {
  return sidesOf(view, me.personId, 'friends')
    .flatMap(({ data: { personId } }) => {
      const sighting = sightingOf(view, me, personId, now);
      const person = sighting && knownPerson(view, me.personId, personId);
      return sighting && person ? { person, sighting } : [];
    })
    .sort((a, b) => a.person.name.localeCompare(b.person.name));
}
