import { groupHome, InGroup, isAdmin, members } from '../groups/access';
import { groupOf } from '../groups/rows';
import { type PersonId, Uuid } from '../ids';
import type { Refusal } from '../refusal';
import type { Row } from '../sync/row';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { PlainDate } from '../time/localTime';

/** For a personal event, `groupId` is the person's own id. */
export const OfEvent = InGroup.extend({ eventId: Uuid });
export const OfOccurrence = OfEvent.extend({ occurrence: PlainDate });

export const inGroupCalendar = { tool: 'calendar', homes: groupHome, allow: members };

export const inAnyCalendar = {
  ...inGroupCalendar,
  allow: (input: InGroup, tx: Transaction): Refusal | undefined =>
    input.groupId === tx.actor ? undefined : members(input, tx),
};

/** Which members may change an event or a date poll: its organiser and the admins, and in a household all. */
export function mayChangeEvent(
  reader: Reader,
  { space, data }: Row<{ organiserId: PersonId }>,
  memberId: PersonId,
): boolean {
  const groupId = homeOf(space);
  return (
    data.organiserId === memberId ||
    isAdmin(reader, groupId, memberId) ||
    groupOf(reader, groupId)?.data.purpose === 'household'
  );
}
