import { groupHome, InGroup, isAdmin, members } from '../groups/access';
import { currentId, everyoneIn } from '../groups/rows';
import { type PersonId, Uuid } from '../ids';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import { approversOf } from '../tasks/access';
import type { PurchaseRow } from './rows';

export const OfReward = InGroup.extend({ rewardId: Uuid });

export const inKids = { tool: 'kids', homes: groupHome, allow: members };

export function childrenIn(reader: Reader, groupId: string, guardianId: PersonId): PersonId[] {
  return everyoneIn(reader, groupId).flatMap(({ data }) =>
    data.guardians?.includes(guardianId) ? data.personId : [],
  );
}

export const maySetRewards = (reader: Reader, groupId: string, personId: PersonId): boolean =>
  isAdmin(reader, groupId, personId) || childrenIn(reader, groupId, personId).length > 0;

/** A child's guardians, or else the admins and whoever set the reward. */
export function giversOf(reader: Reader, { space, data }: Pick<PurchaseRow, 'space' | 'data'>): PersonId[] {
  const buyerId = currentId(reader, homeOf(space), data.personId);
  return approversOf(reader, { space, data: { createdBy: data.setBy } }, [buyerId]);
}
