import { eventOf } from '../events/rows';
import { mayActFor, mayChangePlan, members } from '../groups/access';
import { presentAmong } from '../groups/rows';
import { PersonId } from '../ids';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import { inLists, itemMeant, OfItem } from './access';
import { ListItem, type ListItemRow } from './rows';

/** Nobody, once the one who claimed it has left the group. */
export function bringerOf(reader: Reader, { space, data }: ListItemRow): PersonId | undefined {
  return data.claimedBy ? presentAmong(reader, homeOf(space), [data.claimedBy])[0] : undefined;
}

/** The bringer, those who act for them, and those who may change the event. */
export function mayRelease(reader: Reader, item: ListItemRow, actor: PersonId): boolean {
  const groupId = homeOf(item.space);
  const event = eventOf(reader, groupId, item.parent);
  return (
    mayActFor(reader, groupId, actor, bringerOf(reader, item) ?? actor) ||
    (event !== undefined && mayChangePlan(reader, event, actor))
  );
}

/** Says who brings an item to its event. The first claim to reach the server holds. */
export const claimItem = defineCommand({
  name: 'claimItem',
  input: OfItem.extend({ personId: PersonId.optional() }),
  ...inLists,
  allow: members,
  run(input, tx): Refusal | void {
    const { groupId, listId, personId = tx.actor } = input;
    const item = itemMeant(tx, input);
    if (!item || item.data.removedAt || !eventOf(tx, groupId, listId)) return 'not_found';
    if (!mayActFor(tx, groupId, tx.actor, personId)) return 'not_allowed';
    if ((bringerOf(tx, item) ?? personId) !== personId) return 'already_brought';
    tx.update(ListItem, item, { claimedBy: personId });
  },
});

export const releaseItem = defineCommand({
  name: 'releaseItem',
  input: OfItem,
  ...inLists,
  allow: members,
  run(input, tx) {
    const item = itemMeant(tx, input);
    if (!item) return 'not_found';
    return mayRelease(tx, item, tx.actor) ? tx.update(ListItem, item, { claimedBy: null }) : 'not_allowed';
  },
});
