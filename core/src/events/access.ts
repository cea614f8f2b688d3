import { isAdmin } from '../groups/access';
import { groupOf } from '../groups/rows';
import type { PersonId } from '../ids';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import type { EventRow } from './rows';

/** Which members may: its organiser and the admins, and in a household all of them. */
export function mayChangeEvent(reader: Reader, event: EventRow, memberId: PersonId): boolean {
  const groupId = homeOf(event.space);
  return (
    event.data.organiserId === memberId ||
    isAdmin(reader, groupId, memberId) ||
    groupOf(reader, groupId)?.data.purpose === 'household'
  );
}
