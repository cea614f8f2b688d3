import { z } from 'zod';
import { AlbumItem, AlbumLink, AlbumTally } from '../albums/rows';
import { PersonId } from '../ids';
import { defineKind, type RowOf } from '../sync/row';
import { optionalText, requiredText } from '../text';
import { LocalTime, PlainDate, Zone } from '../time/localTime';

/** One field, so that two people's edits can't combine into an end before the start. */
export const EventTime = z
  .object({ start: LocalTime, end: LocalTime.nullable(), zone: Zone })
  .refine(({ start, end }) => end === null || end > start, {
    path: ['end'],
    error: 'The end must be after the start.',
  });
export type EventTime = z.infer<typeof EventTime>;

export const EventDetails = z.object({
  title: requiredText(100, 'Give the event a title.'),
  time: EventTime,
  placeName: optionalText(200),
  description: optionalText(4000),
});
export type EventDetails = z.infer<typeof EventDetails>;

export const Answer = z.enum(['going', 'maybe', 'no']);
export type Answer = z.infer<typeof Answer>;

/** One person's answer to one occurrence, under its event. */
export const Rsvp = defineKind({
  name: 'rsvp',
  schema: z.object({ occurrence: PlainDate, personId: PersonId, answer: Answer }),
});

export const rsvpId = (eventId: string, occurrence: string, personId: PersonId): string =>
  `${eventId}/${occurrence}/${personId}`;

export const Event = defineKind({
  name: 'event',
  schema: EventDetails.extend({
    /** An occurrence is named by the date it was first planned for, so moving it keeps its answers. */
    firstOccurrence: PlainDate,
    organiserId: PersonId,
    cancelled: z.boolean(),
  }),
  children: [Rsvp, AlbumItem, AlbumLink, AlbumTally],
});
export type EventRow = RowOf<typeof Event>;
