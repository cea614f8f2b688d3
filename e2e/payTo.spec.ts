import { randomUUID } from 'node:crypto';
import { addExpense } from '@friends/core/expenses/commands';
import { setWayToPay } from '@friends/core/payTo/commands';
import { sharedWays } from '@friends/core/payTo/views';
import { billOf } from '@friends/dev/harness/bills';
import { makeGroup } from '@friends/dev/harness/circle';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { button, choose, expect, field, shown, test } from './steps';

async function scan(page) {
  const picture = await page
    .getByRole('dialog')
    .getByRole('img', { name: /^QR code/ })
    .screenshot();
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

const transferOf = (euros) => `BCD\n002\n1\nSCT\n\nAna Conceição\nNL91ABNA0417164300\nEUR${euros}\n\n\nFlat`;

test('the drawn QR holds my IBAN and what I am owed, and offline the payer gets what they enter', async ({
  server,
  openAs,
}) => {
  const [ana, bo] = await Promise.all(['Ana', 'Bo'].map((name) => server.signIn(name)));
  const groupId = await makeGroup(ana, [bo]);
  const details = billOf('Pizza', 3260, ana.personId, [bo.personId]);
  await ana.act(addExpense, { groupId, expenseId: randomUUID(), details });

  const hers = await openAs('Ana', `/groups/${groupId}/expenses`);
  await button(hers, 'My payment QR').click();
  await button(hers, /^Bank transfer/).click();
  await field(hers, 'IBAN').fill('nl91 abna 0417 1643 01');
  await field(hers, 'Name on the account').fill('Ana Conceição');
  await button(hers, 'Save and share').click();
  await expect(shown(hers, 'This IBAN doesn’t add up. Check it for a typo.')).toBeVisible();
  await field(hers, 'IBAN').fill('nl91 abna 0417 1643 00');
  await button(hers, 'Save and share').click();
  await button(hers, 'Bank transfer NL91 ABNA 0417 1643 00').waitFor();
  await expect(shown(hers, 'Seen by everyone in Flat')).toBeVisible();
  await button(hers, 'Back').click();
  await button(hers, /^Show QR/).click();
  await expect.poll(() => scan(hers)).toBe(transferOf('32.60'));

  await ana.act(setWayToPay, {
    way: { type: 'own', name: 'Pay link', account: `${server.origin}/pay/{amount}` },
  });
  await expect.poll(() => sharedWays(bo.view, groupId, ana.personId)).toHaveLength(2);
  const his = await openAs('Bo', `/groups/${groupId}/expenses`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await his.context().setOffline(true);
  await button(his, /^Settle up/).click();
  await field(his, 'Amount').fill('12,3');
  await choose(his, 'Copy IBAN', 'Show QR');
  expect(await his.evaluate(() => navigator.clipboard.readText())).toBe('NL91ABNA0417164300');
  await expect.poll(() => scan(his)).toBe(transferOf('12.30'));

  await his.context().setOffline(false);
  await his.getByRole('radio', { name: 'Pay link' }).click();
  await Promise.all([
    his.context().waitForEvent('request', (request) => request.url().endsWith('/pay/12.30')),
    choose(his, 'Open Pay link'),
  ]);
  await choose(his, 'Record payment');
  await expect(shown(his, 'You owe Ana €20.30')).toBeVisible();
});
