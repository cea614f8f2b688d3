import { z } from 'zod';
import { groupHome, InGroup, isAdmin, membersOrSelf } from '../groups/access';
import { type PersonId, Uuid } from '../ids';
import type { Reader } from '../sync/source';
import { homeOf, mainSpace } from '../sync/space';
import { MAX_LIST_ITEMS } from './limits';
import { isEventList, ListItem, type ListItemRow, listOf, type ListRow } from './rows';

export const OfList = InGroup.extend({ listId: Uuid });
export const OfItem = OfList.extend({ itemId: Uuid });
export type OfItem = z.infer<typeof OfItem>;
export const OfItems = OfList.extend({ itemIds: z.array(Uuid).min(1).max(MAX_LIST_ITEMS) });

export const inLists = { tool: 'lists', homes: groupHome, allow: membersOrSelf };

/** Its maker and the admins. An event's list lasts as long as the event. */
export const mayDeleteList = (reader: Reader, list: ListRow, personId: PersonId): boolean =>
  !isEventList(list) && (list.data.createdBy === personId || isAdmin(reader, homeOf(list.space), personId));

/** Follows renames, so that a change made under the old name still arrives. It may have been removed. */
export function itemMeant(reader: Reader, ref: OfItem): ListItemRow | undefined {
  const list = listOf(reader, ref);
  let item = reader.get(ListItem, mainSpace(ref.groupId), ref.itemId);
  while (item?.data.movedTo) item = reader.get(ListItem, item.space, item.data.movedTo);
  return list && item?.parent === list.id ? item : undefined;
}

export const itemsMeant = (reader: Reader, { itemIds, ...list }: z.infer<typeof OfItems>): ListItemRow[] =>
  itemIds.flatMap((itemId) => itemMeant(reader, { ...list, itemId }) ?? []);
