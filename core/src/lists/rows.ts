import { z } from 'zod';
import { PersonId, Uuid } from '../ids';
import { Item } from '../quantities/item';
import { Quantities } from '../quantities/quantity';
import { Repeat } from '../repeats/repeat';
import { type DataOf, defineKind, type RowOf } from '../sync/row';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { requiredText } from '../text';
import { HOUR } from '../time/durations';
import { PlainDate, Zone } from '../time/localTime';
import { StoreType } from './storeTypes';

export const ItemRepeat = z.object({ repeat: Repeat, from: PlainDate, zone: Zone });

/** Under its list. Its id derives from its name. */
export const ListItem = defineKind({
  name: 'listItem',
  schema: Item.extend({
    storeType: StoreType,
    /** The highest is shown first. */
    order: z.int(),
    addedBy: PersonId,
    /** When someone last added it, or added to it. */
    askedAt: z.int().optional(),
    /** A repeating item's tick counts only until `backAt`, and `covered` is what it asked for that time. */
    tick: z
      .object({ by: PersonId, at: z.int(), backAt: z.int().optional(), covered: Quantities.optional() })
      .nullish(),
    /** The part that someone ticked who had not yet heard that more is wanted. */
    bought: Quantities.optional(),
    claimedBy: PersonId.nullish(),
    /** It comes back with these quantities, whatever was added to it for once. */
    repeats: ItemRepeat.extend({ quantities: Quantities }).nullish(),
    removedAt: z.int().nullish(),
    /** The item that it became when it was renamed. */
    movedTo: Uuid.optional(),
  }),
});
export type ListItemData = DataOf<typeof ListItem>;
export type ListItemRow = RowOf<typeof ListItem>;

export const ListSettings = z.object({
  name: requiredText(60, 'Give the list a name.'),
  isShopping: z.boolean(),
});

/** In a group's main space, or a person's. An event's list has the event as its id and its parent. */
export const List = defineKind({
  name: 'list',
  schema: ListSettings.extend({
    createdBy: PersonId,
    /** When someone last said that they were going shopping. */
    announcedAt: z.int().optional(),
    removedAt: z.int().nullish(),
  }),
  children: [ListItem],
});
export type ListRow = RowOf<typeof List>;

/** What a group or a person remembers of something that has been on a list. Its id derives from its name. */
export const KnownItem = defineKind({
  name: 'knownItem',
  schema: z.object({
    name: Item.shape.name,
    timesBought: z.int(),
    /** Only if someone chose it. */
    storeType: StoreType.optional(),
    usedAt: z.int(),
  }),
});

/** For a personal list, `groupId` is the person's own id. */
export type ListRef = { groupId: string; listId: string };

export function listOf(reader: Reader, { groupId, listId }: ListRef): ListRow | undefined {
  const list = reader.get(List, mainSpace(groupId), listId);
  return list?.data.removedAt ? undefined : list;
}

export const isEventList = (list: ListRow): boolean => list.parent !== '';

/** On any other list, "12 Angry Men" is a title and "Aliens" is not more of "Alien". */
export const countsThings = (list: ListRow): boolean => list.data.isShopping || isEventList(list);

/** Newest first. */
export const itemsOn = (reader: Reader, list: ListRow): ListItemRow[] =>
  reader
    .list(ListItem, list.space, list.id)
    .filter(({ data }) => !data.removedAt)
    .sort((a, b) => b.data.order - a.data.order);

export const isOpen = ({ tick }: ListItemData, now: number): boolean =>
  !tick || (tick.backAt ?? Infinity) <= now;

/** On this trip to the shop. */
export const wasJustTicked = ({ tick }: ListItemData, now: number): boolean => now - (tick?.at ?? 0) < HOUR;
