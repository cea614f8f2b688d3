import { randomUUID } from 'node:crypto';
import { Event } from '@friends/core/events/rows';
import type { OfItem } from '@friends/core/lists/access';
import { addItems } from '@friends/core/lists/adding';
import { claimItem, releaseItem } from '@friends/core/lists/claims';
import { editItem } from '@friends/core/lists/editItem';
import {
  announceShopping,
  createList,
  deleteList,
  editList,
  restoreList,
} from '@friends/core/lists/listCommands';
import { clearTicked, deleteItems, restoreItems } from '@friends/core/lists/removing';
import { List, ListItem, type ListRef } from '@friends/core/lists/rows';
import { tickItem, untickItems } from '@friends/core/lists/ticking';
import { firstShoppingListId } from '@friends/core/lists/views';
import { mainSpace } from '@friends/core/sync/space';
import type { Move, Turn } from './Move';

const someName = ({ random }: Turn): string => random.pick(['eggs', 'limes', 'leeks']) ?? 'eggs';

function someList({ device: { view }, groupId, random }: Turn): ListRef {
  const ids = [...view.list(List, mainSpace(groupId)), ...view.list(Event, mainSpace(groupId))].map(
    ({ id }) => id,
  );
  return { groupId, listId: random.pick([...ids, undefined]) ?? firstShoppingListId(view, groupId) };
}

function someItem({ device, groupId, random }: Turn): OfItem & { itemIds: string[] } {
  const { id = randomUUID(), parent = id } =
    random.pick(device.view.list(ListItem, mainSpace(groupId))) ?? {};
  return { groupId, listId: parent, itemId: id, itemIds: [id] };
}

export const listMoves: Move[] = [
  [
    1,
    ({ device, groupId }) =>
      device.session.run(createList, { groupId, listId: randomUUID(), name: 'Market', isShopping: true }),
  ],
  [6, (turn) => turn.device.session.run(addItems, { ...someList(turn), text: `2 ${someName(turn)}` })],
  [3, (turn) => turn.device.session.run(tickItem, { ...someItem(turn), seen: [{ amount: 2 }] })],
  [2, (turn) => turn.device.session.run(editItem, { ...someItem(turn), changes: { name: someName(turn) } })],
  [
    3,
    (turn) =>
      turn.device.session.run(
        turn.random.pick([untickItems, clearTicked, deleteItems, restoreItems]) ?? untickItems,
        someItem(turn),
      ),
  ],
  [2, (turn) => turn.device.session.run(turn.random.chance(0.7) ? claimItem : releaseItem, someItem(turn))],
  [
    1,
    (turn) =>
      turn.device.session.run(
        turn.random.pick([deleteList, restoreList, announceShopping]) ?? deleteList,
        someList(turn),
      ),
  ],
  [
    1,
    (turn) =>
      turn.device.session.run(editList, {
        ...someList(turn),
        changes: { isShopping: turn.random.chance(0.5) },
      }),
  ],
];
