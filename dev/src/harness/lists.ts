import { randomUUID } from 'node:crypto';
import type { OfItem } from '@friends/core/lists/access';
import { addItems, itemIdOn } from '@friends/core/lists/adding';
import { createList } from '@friends/core/lists/listCommands';
import { listOf, type ListRef } from '@friends/core/lists/rows';
import type { Device } from './Device';

export async function makeList(
  maker: Device,
  groupId: string,
  name: string,
  text: string,
  isShopping = true,
): Promise<ListRef> {
  const ref = { groupId, listId: randomUUID() };
  maker.run(createList, { ...ref, name, isShopping });
  await maker.act(addItems, { ...ref, text });
  return ref;
}

export function itemNamed({ view }: Device, ref: ListRef, name: string): OfItem {
  const list = listOf(view, ref);
  if (!list) throw new Error('The device does not have the list');
  return { ...ref, itemId: itemIdOn(view, list, name) };
}
