import type { OfItem } from '@friends/core/lists/access';
import { type ListItemRow, listOf, type ListRef, type ListRow } from '@friends/core/lists/rows';
import { listTitle } from '@friends/core/lists/views';
import { homeOf } from '@friends/core/sync/space';
import { useLive } from '../../session/useLive';
import { type Home, useHomes } from '../groups/useHomes';

export interface OpenList {
  list: ListRow;
  title: string;
  home: Home;
}

export const refOf = ({ space, id }: ListRow): ListRef => ({ groupId: homeOf(space), listId: id });

export const itemRefOf = ({ space, parent, id }: ListItemRow): OfItem => ({
  groupId: homeOf(space),
  listId: parent,
  itemId: id,
});

/** Undefined if it is gone, or its tool is off. */
export function useList({ groupId, listId }: ListRef): OpenList | undefined {
  const [home] = useHomes('lists', groupId);
  const list = useLive(({ view }) => listOf(view, { groupId, listId }), [groupId, listId]);
  const title = useLive(({ view }) => (list ? listTitle(view, list) : ''), [list]);
  return home && list && { list, title, home };
}
