import { z } from 'zod';
import { EventWords } from '../events/rows';
import { EventTime } from '../events/time';
import { PersonId } from '../ids';
import { defineKind, type RowOf } from '../sync/row';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { Name } from '../sync/wire';

export const OfferedTime = EventTime.refine(({ repeat }) => !repeat);

/** Names a time within its poll, so that one offered twice is there once. */
export const timeKey = ({ start, end, zone }: EventTime): string =>
  `${start}/${end ?? ''}/${zone.replace('+', '.')}`;
export const TimeKey = Name.min(1).max(100);

/** One time on offer, under its poll. */
export const DateOffer = defineKind({
  name: 'dateOffer',
  schema: z.object({ time: OfferedTime, offeredBy: PersonId }),
});
export type DateOfferRow = RowOf<typeof DateOffer>;

export const offerId = (pollId: string, key: string): string => `${pollId}/${key}`;

export const Mark = z.enum(['yes', 'maybe', 'no']);
export type Mark = z.infer<typeof Mark>;

/** One person's mark for one time, under the poll. It outlasts a withdrawal, so that this can be undone. */
export const DateMark = defineKind({
  name: 'dateMark',
  schema: z.object({ timeKey: TimeKey, personId: PersonId, mark: Mark.nullable() }),
});

export const markId = (pollId: string, key: string, personId: PersonId): string =>
  `${offerId(pollId, key)}/${personId}`;

/** In a group's main space. The event that it becomes has the same id. */
export const DatePoll = defineKind({
  name: 'datePoll',
  schema: EventWords.extend({
    organiserId: PersonId,
    chosen: TimeKey.nullable(),
    nudgedAt: z.int().optional(),
  }),
  children: [DateOffer, DateMark],
});
export type DatePollRow = RowOf<typeof DatePoll>;

export function datePollOf(reader: Reader, groupId: string, pollId: string): DatePollRow | undefined {
  return reader.get(DatePoll, mainSpace(groupId), pollId);
}
