import { makeGroup, say } from '@friends/dev/harness/circle';
import { makeList } from '@friends/dev/harness/lists';
import { act, button, chatPath, expect, field, shown, test, title } from './steps';

const row = (page, start) => button(page, new RegExp(`^${start}`));

test('two people sort one note, one of them offline, and each thing is made once', async ({
  server,
  openAs,
}) => {
  const [maker, joiner] = [await server.signIn('Ana'), await server.signIn('Bo')];
  const groupId = await makeGroup(maker, [joiner], 'Flat', 'household');
  await makeList(maker, groupId, 'Groceries', '1 leek');
  await say(maker, groupId, 'Door code 4471');
  const [ana, bo] = [await openAs('Ana', '/todo'), await openAs('Bo', chatPath(groupId))];

  await act(bo, 'Door code 4471', 'Save to notes', 'Flat');
  await ana.getByRole('tab', { name: 'Notes' }).click();
  await field(ana, 'Jot a note').fill('2 leeks\nBins every Tue @Bo\nDinner tomorrow at 7\nSumac');
  await ana.getByRole('radio', { name: 'Flat' }).click();
  await row(ana, 'Door code').click();
  await button(ana, 'Keep as a note').click();
  await ana.goto('/todo');
  await button(ana, 'Add').click();
  await row(ana, '2 leeks').click();
  await expect(row(ana, 'Bins')).toContainText(/Task · .*Every Tuesday · For Bo/);
  await expect(row(ana, 'Dinner')).toContainText('Event · Tomorrow');

  await bo.goto(`/groups/${groupId}`);
  await button(bo, 'Notes, 1 to sort').click();
  await row(bo, '2 leeks').click();
  await bo.context().setOffline(true);
  await row(bo, 'Sumac').click();
  await bo.getByRole('radio', { name: /^Groceries/ }).click();
  await button(bo, 'Sort 4 lines').click();
  await expect(shown(bo, 'Added 2 items, 1 task and 1 event')).toBeVisible();

  await button(ana, 'Sort 4 lines').click();
  await button(ana, 'Undo').click();
  await row(ana, 'Sumac').click();
  await ana.getByRole('radio', { name: 'Leave in the note' }).click();
  await button(ana, 'Sort 3 lines').click();
  await expect(ana.getByText('Pending').filter({ visible: true })).toHaveCount(0);

  await bo.context().setOffline(false);
  await expect(title(ana)).toHaveText('Sorted note');
  await button(ana, 'Sumac On Groceries').click();
  await expect(ana.getByRole('checkbox', { name: /^3 leeks/ })).toBeVisible();
  await row(bo, 'Bins every Tue').click();
  await expect(title(bo)).toHaveText('Bins');

  await ana.goto('/search');
  await ana.getByRole('searchbox').fill('bins');
  await expect(row(ana, '2 leeks')).toContainText('Bins every Tue');
  await expect(row(ana, 'Bins')).toHaveCount(1);
});
