import { z } from 'zod';
import { PersonId, Uuid } from '../ids';
import { MAX_FRIENDS } from '../limits';
import { Audience } from '../people/rows';
import { Point } from '../places/geo';
import { Place } from '../places/place';
import { type DataOf, defineKind } from '../sync/row';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { optionalText } from '../text';

/** The end of what lasts until it is switched off. */
export const FOREVER = Date.UTC(9999, 0);

const People = z.array(PersonId).max(MAX_FRIENDS);

/** The one device whose points count, so that a laptop at home doesn't contradict the phone. */
export const SharingDevice = z.object({ key: Uuid, name: optionalText(100) });
export type SharingDevice = z.infer<typeof SharingDevice>;

/** Sharing with some close friends on the way to an event. */
export const Journey = z.object({
  title: optionalText(100),
  people: People,
  destination: Point.nullable(),
  until: z.int(),
});

export const CheckIn = z.object({
  place: Place,
  audience: Audience.exclude(['nobody']),
  at: z.int(),
  until: z.int(),
});
export type CheckIn = z.infer<typeof CheckIn>;

/** In the person's own main space, under their id. Friends never read it: they get a `Sighting`. */
export const Sharing = defineKind({
  name: 'sharing',
  schema: z.object({
    sharedUntil: z.int().nullable(),
    hiddenUntil: z.int().nullable(),
    /** A point that was taken before this is shown to nobody. */
    since: z.int(),
    /** When they last hid or stopped, by their device's clock. */
    withdrawnAt: z.int().nullable(),
    device: SharingDevice.nullable(),
    journey: Journey.nullable(),
    checkIn: CheckIn.nullable(),
  }),
});
export type SharingState = DataOf<typeof Sharing>;

const NEVER_SHARED: SharingState = {
  sharedUntil: null,
  hiddenUntil: null,
  since: 0,
  withdrawnAt: null,
  device: null,
  journey: null,
  checkIn: null,
};

/** Without all that has run out by `now`, so that no timer depends on a device or a job. */
export function asOf(state: SharingState, now: number): SharingState {
  const { sharedUntil, hiddenUntil, journey, checkIn } = state;
  const isAhead = (end: number | null | undefined): boolean => now < (end ?? 0);
  return {
    ...state,
    sharedUntil: isAhead(sharedUntil) ? sharedUntil : null,
    hiddenUntil: isAhead(hiddenUntil) ? hiddenUntil : null,
    journey: isAhead(journey?.until) ? journey : null,
    checkIn: isAhead(checkIn?.until) ? checkIn : null,
  };
}

export function sharingOf(reader: Reader, personId: string, now: number): SharingState {
  return asOf(reader.get(Sharing, mainSpace(personId), personId)?.data ?? NEVER_SHARED, now);
}

/** When the next of its timers runs out. */
export function nextEndOf({ sharedUntil, hiddenUntil, journey, checkIn }: SharingState): number {
  return Math.min(...[sharedUntil, hiddenUntil, journey?.until, checkIn?.until].map((end) => end ?? FOREVER));
}

export interface Period {
  from: number;
  to: number;
}

/** When points are wanted. Undefined if sharing is off, or ends before hiding does. */
export function periodOf({ sharedUntil, hiddenUntil, journey }: SharingState): Period | undefined {
  const [from, to] = [hiddenUntil ?? 0, Math.max(sharedUntil ?? 0, journey?.until ?? 0)];
  return from < to ? { from, to } : undefined;
}

export const isLocating = ({ sharedUntil, hiddenUntil, journey }: SharingState): boolean =>
  !hiddenUntil && Boolean(sharedUntil ?? journey);

export const ZoneName = z.enum(['home', 'work']);
export type ZoneName = z.infer<typeof ZoneName>;
export const Situation = z.enum([...ZoneName.options, 'elsewhere']);
export type Situation = z.infer<typeof Situation>;

/** The radius is in metres. */
export const Area = z.object({ centre: Point, radius: z.int().min(100).max(5000) });
export type Area = z.infer<typeof Area>;

export const Rule = z.object({
  /** Null for all close friends. Of those listed, only close friends count. */
  viewers: People.nullable(),
  /** Only home and work have one. */
  area: Area.optional(),
});
export type Rule = z.infer<typeof Rule>;

/** Who sees a person in one situation. In their own main space, under the situation's name. */
export const LocationRule = defineKind({ name: 'locationRule', schema: Rule });

/** A new zone starts with nobody, and elsewhere with all close friends. */
export const firstRuleFor = (situation: Situation): Rule => ({
  viewers: situation === 'elsewhere' ? null : [],
});

/** Undefined for a zone that is not set, and for elsewhere until it is narrowed. */
export function ruleOf(reader: Reader, personId: string, situation: Situation): Rule | undefined {
  return reader.get(LocationRule, mainSpace(personId), situation)?.data;
}
