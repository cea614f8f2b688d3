import type { GroupRow } from '../groups/rows';
import type { Tool } from '../groups/tools';
import { myGroupsWith } from '../groups/views';
import type { PersonId } from '../ids';
import { FIRST_LIST_NAME, firstShoppingListId, namedLists } from '../lists/views';
import type { Reader, View } from '../sync/source';
import type { Desk, TargetList } from './plans';

/** Its first shopping list comes first, even if that has yet to be started. */
function listsOf(reader: Reader, home: string, others: readonly GroupRow[]): TargetList[] {
  const first = {
    toId: home,
    listId: firstShoppingListId(reader, home),
    name: FIRST_LIST_NAME,
    isShopping: true,
  };
  const named = [home, ...others.map(({ id }) => id)].flatMap((toId) =>
    namedLists(reader, toId).map(({ id, data: { name, isShopping } }) => ({
      toId,
      listId: id,
      name,
      isShopping,
    })),
  );
  return [...new Map([first, ...named].map((list) => [list.listId, list])).values()];
}

/** What is switched on in a note's home. A personal note also reaches the lists and tasks of my groups. */
export function destinations(
  view: View,
  home: string,
  me: PersonId,
  toolsOff: readonly string[],
): Omit<Desk, 'zone'> {
  const groupsWith = (tool: Tool): GroupRow[] => myGroupsWith(tool, view, me, toolsOff);
  const beyond = (tool: Tool): GroupRow[] => (home === me ? groupsWith(tool) : []);
  const has = (tool: Tool): boolean =>
    home === me ? !toolsOff.includes(tool) : groupsWith(tool).some(({ id }) => id === home);
  return {
    reader: view,
    home,
    me,
    hasTasks: has('tasks'),
    hasCalendar: has('calendar'),
    groups: beyond('tasks'),
    lists: has('lists') ? listsOf(view, home, beyond('lists')) : [],
  };
}
