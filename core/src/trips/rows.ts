import { v5 } from 'uuid';
import { z } from 'zod';
import { PersonId, Uuid } from '../ids';
import { Audience, spaceFor } from '../people/rows';
import { Point } from '../places/geo';
import { Place } from '../places/place';
import { Attachment } from '../sync/files';
import { defineKind, type RowOf } from '../sync/row';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import { optionalText, requiredText } from '../text';
import { PlainDate } from '../time/localTime';
import { MAX_STOP_PHOTOS } from './limits';

/** For a person's own trip, `groupId` is their id. */
export const TripRef = z.object({ groupId: Uuid, tripId: Uuid });
export type TripRef = z.infer<typeof TripRef>;

const Day = z.string().min(1, 'Pick a date.').pipe(PlainDate);

export const TripDetails = z.object({
  title: requiredText(100, 'Give the trip a name.'),
  /** One field, so that two edits can't add up to an end before the start. */
  dates: z
    .object({ from: Day, to: Day })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The trip can’t end before it starts.' }),
});
export type TripDetails = z.infer<typeof TripDetails>;

/** A trip's first day in a city. */
const Visit = z.object({ country: z.string(), city: z.string(), point: Point, date: PlainDate });
export type Visit = z.infer<typeof Visit>;

/** A group's is in its main space. A person's is in the space of its audience, and moves when that changes. */
export const Trip = defineKind({
  name: 'trip',
  schema: TripDetails.extend({
    organiserId: PersonId,
    /** Members who say that they are not on it. */
    stayingHome: z.array(PersonId),
    /** Members who say that they are. */
    cameAlong: z.array(PersonId).optional(),
    deleted: z.object({ at: z.int(), audience: Audience }).nullable(),
    // These sum up the stops, so that lists and the world map load none.
    stopCount: z.int(),
    visits: z.array(Visit),
    cover: Attachment.nullable(),
  }),
  files: ['cover'],
  grantsAccess: true,
});
export type TripRow = RowOf<typeof Trip>;

export const StopDetails = z.object({ place: Place, date: Day, text: optionalText(4000) });
export type StopDetails = z.infer<typeof StopDetails>;

/** Under its trip, and in the same space. Once deleted it is in the main space, so that friends lose it at once. */
export const Stop = defineKind({
  name: 'tripStop',
  schema: StopDetails.extend({
    photos: z.array(Attachment).max(MAX_STOP_PHOTOS),
    addedBy: PersonId,
    addedAt: z.int(),
    deletedAt: z.int().nullable(),
  }),
  paged: true,
  files: ['photos'],
});
export type StopRow = RowOf<typeof Stop>;

/** With its trip's id in it, so that moving one trip can never overwrite a stop of another. */
export const stopRowId = (tripId: string, stopId: string): string => `${tripId}/${stopId}`;
export const stopIdOf = ({ id, parent }: StopRow): string => id.slice(parent.length + 1);

/** In the follower's main space, so that nobody has followers to count. */
export const Following = defineKind({ name: 'tripFollowing', schema: TripRef.extend({ since: z.int() }) });

export const refOf = ({ space, id }: TripRow): TripRef => ({ groupId: homeOf(space), tripId: id });

// Stored ids depend on it.
const COPIES = '6f0d2c1a-84b7-4e39-a5d2-3c9b7e1f0a46';

/** A person's own trip itself, or where their copy of a group's would be. */
export const ownRef = ({ groupId, tripId }: TripRef, personId: string): TripRef => ({
  groupId: personId,
  tripId: groupId === personId ? tripId : v5([groupId, tripId, personId].join(), COPIES),
});

export const isGroupTrip = ({ space, data }: TripRow): boolean => homeOf(space) !== data.organiserId;

/** Deleted or not. */
export function anyTripOf(reader: Reader, { groupId, tripId }: TripRef): TripRow | undefined {
  return Audience.options.flatMap(
    (audience) => reader.get(Trip, spaceFor(audience, groupId), tripId) ?? [],
  )[0];
}

export function tripOf(reader: Reader, ref: TripRef): TripRow | undefined {
  const trip = anyTripOf(reader, ref);
  return trip?.data.deleted ? undefined : trip;
}

export const audienceOf = ({ space }: TripRow): Audience =>
  Audience.options.find((audience) => spaceFor(audience, homeOf(space)) === space) ?? 'nobody';

/** In the order of travel. On a device, those that it has loaded. */
export function stopsOf(reader: Reader, { space, id }: TripRow): StopRow[] {
  return reader
    .list(Stop, space, id)
    .filter(({ data }) => !data.deletedAt)
    .sort(({ data: a }, { data: b }) => a.date.localeCompare(b.date) || a.addedAt - b.addedAt);
}
