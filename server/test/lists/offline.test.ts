import { switchTool } from '@friends/core/groups/groupCommands';
import { addItems } from '@friends/core/lists/adding';
import { tickItem } from '@friends/core/lists/ticking';
import { toBuyByStore } from '@friends/core/lists/views';
import { wordItem } from '@friends/core/quantities/words';
import { itemNamed, makeList } from '@friends/dev/harness/lists';
import { expect, test } from 'vitest';
import { startWorld } from '../sync/world';

const toBuy = ({ view, personId }) =>
  Object.fromEntries(
    [...toBuyByStore(view, personId, [], Date.now())].map(([type, items]) => [
      type,
      items.map(({ data }) => wordItem(data)),
    ]),
  );

test('A and B, both offline, tick different items and add the same one: all of it survives', async () => {
  const { ana, bo, groupId } = await startWorld();
  const list = await makeList(ana, groupId, 'Groceries', 'milk, bread, tea');
  await makeList(ana, ana.personId, 'Errands', 'plasters');
  await bo.session.refresh();
  for (const [device, name] of [
    [ana, 'milk'],
    [bo, 'bread'],
  ]) {
    device.network.become('offline');
    device.run(tickItem, itemNamed(device, list, name));
    device.run(addItems, { ...list, text: '6 eggs' });
  }
  for (const device of [ana, bo]) {
    device.network.become('online');
    await device.session.refresh();
    await device.sent();
  }
  await ana.session.refresh();
  const grocery = ['12 eggs', 'tea'];
  expect([ana, bo].map(toBuy)).toEqual([{ grocery, pharmacy: ['plasters'] }, { grocery }]);

  await ana.act(switchTool, { groupId, tool: 'lists', on: false });
  expect(toBuy(ana)).toEqual({ pharmacy: ['plasters'] });
});
