import { friendOf } from '../friends/rows';
import type { PersonId } from '../ids';
import { metresBetween } from '../places/geo';
import type { Reader } from '../sync/source';
import { type Fix, FIX_KEPT_MS, type TimedFix } from './fixes';
import {
  type CheckIn,
  isLocating,
  ruleOf,
  sharingOf,
  type SharingState,
  type Situation,
  ZoneName,
} from './rows';

/** All that a viewer learns of where someone is. */
export interface Sighting {
  fix?: TimedFix;
  /** The event that they are on their way to. */
  headingTo?: string;
  checkIn?: Pick<CheckIn, 'place' | 'at'>;
}

/** Someone with their latest point, if the server has one. */
export interface Subject {
  personId: PersonId;
  fix: TimedFix | undefined;
}

export const isCurrent = ({ at }: TimedFix, state: SharingState, now: number): boolean =>
  isLocating(state) && at >= state.since && now < at + FIX_KEPT_MS;

/** More than one where zones overlap, or where the point is too rough to rule a zone out. */
export function situationsAt(reader: Reader, personId: PersonId, fix: Fix): Situation[] {
  const zones = ZoneName.options.flatMap((name) => {
    const area = ruleOf(reader, personId, name)?.area;
    return area ? { name, metresOutside: metresBetween(fix, area.centre) - area.radius } : [];
  });
  const possible = zones.filter(({ metresOutside }) => metresOutside <= fix.accuracy).map(({ name }) => name);
  return zones.every(({ metresOutside }) => metresOutside > 0) ? [...possible, 'elsewhere'] : possible;
}

/** The one rule for who sees what. The server sends by it, and "Who sees me now" lists by it. */
export function sightingOf(
  reader: Reader,
  { personId, fix: latest }: Subject,
  viewer: PersonId,
  now: number,
): Sighting | undefined {
  const state = sharingOf(reader, personId, now);
  const fix = latest && isCurrent(latest, state, now) ? latest : undefined;
  if (viewer === personId) return fix && { fix };

  const friend = friendOf(reader, personId, viewer)?.data;
  if (friend?.status !== 'friends') return undefined;

  const { sharedUntil, checkIn } = state;
  const journey = state.journey?.people.includes(viewer) ? state.journey : undefined;
  // A journey opens up the way there, but never home or work.
  const admits = (situation: Situation): boolean =>
    (journey && situation === 'elsewhere') ||
    (ruleOf(reader, personId, situation)?.viewers?.includes(viewer) ?? true);
  const seesFix =
    fix &&
    friend.isClose &&
    Boolean(sharedUntil ?? journey) &&
    situationsAt(reader, personId, fix).every(admits);
  const seesCheckIn = checkIn && (friend.isClose || checkIn.audience === 'friends');

  if (!seesFix && !seesCheckIn) return undefined;
  return {
    ...(seesFix && { fix, headingTo: journey?.title }),
    ...(seesCheckIn && { checkIn: { place: checkIn.place, at: checkIn.at } }),
  };
}
