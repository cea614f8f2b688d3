import { findableChats } from '../chat/search';
import { findableDatePolls } from '../datePolls/search';
import { findableDraws } from '../draws/search';
import { findableEvents } from '../events/search';
import { findableExpenses } from '../expenses/search';
import { fold } from '../fold';
import { findableGroups } from '../groups/search';
import { shownTools } from '../groups/views';
import { findableRewards } from '../kids/search';
import { findableLists } from '../lists/search';
import { findableDishes } from '../menu/search';
import { findableNotes } from '../notes/search';
import { findablePeople } from '../people/search';
import { findableTips } from '../places/search';
import { findableTasks } from '../tasks/search';
import { findableTrips } from '../trips/search';
import type { Findable, Item, Looking } from './findable';
import { matches, type Query } from './match';

const FINDABLES: readonly Findable[] = [
  findableGroups,
  findableChats,
  findablePeople,
  findableEvents,
  findableTasks,
  findableNotes,
  findableDatePolls,
  findableExpenses,
  findableDraws,
  findableRewards,
  findableTips,
  findableLists,
  findableDishes,
  findableTrips,
];

export interface ItemList {
  heading: string;
  items: (Item & { foldedTitle: string; folded: string })[];
}

/** Everything that can be found, folded once so that each key typed only has to compare. */
export function listItems(looking: Looking, toolsOff: readonly string[]): ItemList[] {
  return FINDABLES.filter(({ tool }) => !tool || !toolsOff.includes(tool)).map((findable) => {
    const { heading, tool } = findable;
    const groups = looking.groups.filter((group) => !tool || shownTools(group, toolsOff).includes(tool));
    const items = findable.list({ ...looking, groups }).map((item) => ({
      ...item,
      foldedTitle: fold(item.title),
      folded: fold([item.title, ...(item.otherTexts ?? [])].join('\n')),
    }));
    return { heading, items };
  });
}

/** The lists that hold a match. Within each, those that match by their title come first. */
export function findItems(query: Query, lists: readonly ItemList[]): ItemList[] {
  return lists.flatMap(({ heading, items }) => {
    const found = items.filter(({ folded }) => matches(query, folded));
    const byTitle = found.filter(({ foldedTitle }) => matches(query, foldedTitle));
    return found.length > 0 ? { heading, items: [...new Set([...byTitle, ...found])] } : [];
  });
}
