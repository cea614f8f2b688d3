import { DINNER } from '@friends/dev/harness/circle';
import { derivedId } from '../../src/derivedId';
import { ana, newIds, step } from './cast';

const [listId, eventId] = newIds();
const milk = { listId, itemId: derivedId(listId, 'milk') };
const allMilk = { listId, itemIds: [milk.itemId] };
const cake = { listId: eventId, itemId: derivedId(eventId, 'cake') };
const repeats = { repeat: { unit: 'day', every: 2 }, from: '2027-01-01', zone: 'Europe/Amsterdam' };

export const LISTS_TOUR = [
  step('createList', 'member', { listId, name: 'Groceries', isShopping: true }),
  step('editList', 'member', { listId, changes: { name: 'Market' } }),
  step('announceShopping', 'member', { listId }),
  step('addItems', 'member', { listId, text: '2 l milk' }),
  step('tickItem', 'member', milk),
  step('clearTicked', 'member', allMilk),
  step('restoreItems', 'member', allMilk),
  step('editItem', 'member', { ...milk, changes: { name: 'oat milk', storeType: 'other', repeats } }),
  step('untickItems', 'member', allMilk),
  step('deleteItems', 'member', allMilk),
  step('deleteList', 'nobody', { listId }),
  step('restoreList', 'nobody', { listId }),

  step('createEvent', 'member', { eventId, details: DINNER }),
  step('startList', 'member', { listId: eventId }),
  step('addItems', 'member', { listId: eventId, text: 'cake' }),
  step('claimItem', 'nobody', { ...cake, personId: ana }),
  step('releaseItem', 'nobody', cake),
  step('claimItem', 'member', cake),
];
