import { readFile } from 'node:fs/promises';
import { ledgerOf } from '@friends/core/expenses/ledger';
import { everyoneIn } from '@friends/core/groups/rows';
import { makeGroup } from '@friends/dev/harness/circle';
import { csvOf } from '@friends/dev/harness/splitwise';
import { pick } from './mediaSteps';
import { button, choose, expect, shown, test } from './steps';

const CSV = csvOf(
  ['Ana Silva', 'Robert', 'Zoë'],
  [
    '2026-02-21,Café,Dining out,30.00,EUR,20.00,-10.00,-10.00',
    '2026-03-01,Zoë paid Ana S.,Payment,4.00,EUR,-4.00,0.00,4.00',
  ],
);

test('a Splitwise export is matched, previewed, imported, exported, found to be there already, and undone', async ({
  server,
  openAs,
}) => {
  const [ana, bo] = await Promise.all(['Ana', 'Bo'].map((name) => server.signIn(name)));
  const groupId = await makeGroup(bo, [ana]);
  const page = await openAs('Ana', `/groups/${groupId}/expenses`);
  const open = (buffer) =>
    pick(button(page, /^Choose a(nother)? file$/), { name: 'export.csv', mimeType: 'text/csv', buffer });

  await button(page, 'Import from Splitwise').click();
  await open(Buffer.from(CSV, 'latin1'));
  await expect(page.getByRole('alert').filter({ hasText: 'Save it as “CSV UTF-8”' })).toBeVisible();
  await open(Buffer.from(`\ufeff${CSV.replaceAll(',', '\t')}`, 'utf16le'));
  await button(page, 'Robert Someone new').click();
  await page.getByRole('radio', { name: 'Bo' }).click();
  await expect(shown(page, /^€\d+\.00$/)).toHaveText(['€16.00', '€6.00', '€10.00']);
  await button(page, 'Import 2 entries').click();
  for (const text of ['Bo owes you €10.00', 'Zoë owes you €6.00'])
    await expect(shown(page, text)).toBeVisible();
  await expect.poll(() => ledgerOf(bo.view, groupId).entries).toHaveLength(2);

  await button(page, 'More options').click();
  const [download] = await Promise.all([page.waitForEvent('download'), choose(page, 'Export CSV')]);
  const exported = await readFile(await download.path());
  expect(exported.toString()).toMatch(/^\ufeffDate,.*Zoë.*\r\n2026-02-21,Café,/);
  await button(page, 'More options').click();
  await choose(page, 'Import from Splitwise');
  await open(exported);
  await expect(shown(page, 'Nothing new to add')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Undo the import of 2 entries').click();
  await choose(page, 'Undo import');
  await expect
    .poll(() => [ledgerOf(bo.view, groupId).entries.length, everyoneIn(bo.view, groupId).length])
    .toEqual([0, 2]);
});
