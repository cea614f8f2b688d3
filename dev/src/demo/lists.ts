import { startEventChat } from '@friends/core/events/eventChat';
import { Event } from '@friends/core/events/rows';
import { addItems } from '@friends/core/lists/adding';
import { claimItem } from '@friends/core/lists/claims';
import { editItem } from '@friends/core/lists/editItem';
import { clearTicked } from '@friends/core/lists/removing';
import { List } from '@friends/core/lists/rows';
import { tickItem } from '@friends/core/lists/ticking';
import { Temporal } from 'temporal-polyfill';
import { dayFromNow } from '../harness/dayFromNow';
import { itemNamed, makeList } from '../harness/lists';
import { sayIn } from './chat';
import type { Circle } from './groups';

const BOUGHT_BEFORE = ['coffee', 'bananas', 'butter', 'pasta', 'yoghurt'];

export async function seedLists(circle: Circle): Promise<void> {
  const { ana, bo, cleo, dev, flat, lisbon } = circle;
  const groceries = await makeList(bo, flat, 'Groceries', BOUGHT_BEFORE.join('\n'));
  const bought = BOUGHT_BEFORE.map((name) => itemNamed(bo, groceries, name));
  for (const item of bought) bo.run(tickItem, item);
  bo.run(clearTicked, { ...groceries, itemIds: bought.map(({ itemId }) => itemId) });
  await bo.act(addItems, {
    ...groceries,
    text: '2 l oat milk\n1.5 kg potatoes\n12 eggs, free-range\n2 x 400g tins chickpeas\nbread\nplasters\n4 AA batteries',
  });
  await dev.session.refresh();
  const [from, zone] = [dayFromNow(0), Temporal.Now.timeZoneId()];
  await dev.act(editItem, {
    ...itemNamed(dev, groceries, 'oat milk'),
    changes: { repeats: { repeat: { unit: 'week', every: 1, weekdays: [6] }, from, zone } },
  });

  await makeList(ana, ana.personId, 'Errands', 'sun cream\nbirthday card for Cleo');
  await makeList(cleo, lisbon, 'Packing', 'Passports\nPlug adapter\nCard games\nWalking shoes', false);
  await seedTacoNight(circle);
}

async function seedTacoNight({ ana, bo, oldFriends: groupId }: Circle): Promise<void> {
  const eventId = bo.view.all(Event).find(({ data }) => data.title === 'Taco night')?.id ?? '';
  const list = { groupId, listId: eventId };
  bo.run(addItems, { ...list, text: 'tortillas\n6 limes\ncoriander\n3 avocados' });
  bo.run(claimItem, itemNamed(bo, list, 'tortillas'));
  bo.run(tickItem, itemNamed(bo, list, 'tortillas'));
  await bo.act(startEventChat, { groupId, eventId });
  await sayIn(groupId, eventId)(bo, 'We still need these', { card: { kind: List.name, id: eventId } });
  await sayIn(groupId, eventId)(ana, 'The limes are mine');
  await ana.act(claimItem, itemNamed(ana, list, 'limes'));
}
