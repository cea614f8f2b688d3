import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { addExpense } from '@friends/core/expenses/commands';
import { fewestPayments } from '@friends/core/expenses/fewestPayments';
import { formerGroupsEndpoint, settleFormerEndpoint } from '@friends/core/expenses/formerGroups';
import { ledgerOf } from '@friends/core/expenses/ledger';
import { paymentIdsFor, recordPayment } from '@friends/core/expenses/payments';
import { rateEndpoint } from '@friends/core/expenses/rates';
import { removeMember } from '@friends/core/groups/memberCommands';
import { addDays, utcDateAt } from '@friends/core/time/days';
import { billOf } from '@friends/dev/harness/bills';
import { makeGroup } from '@friends/dev/harness/circle';
import { valueOf } from '@friends/dev/harness/Device';
import { startTestServer } from '@friends/dev/harness/testServer';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { frankfurterRates } from '../../src/expenses/frankfurter';
import { listen } from '../http/listen';
import { reconnect } from '../sync/world';

const date = utcDateAt(Date.now());
const exchangeRates = {};
let server, ana, bo, cleo;

beforeAll(async () => {
  server = await startTestServer({ exchangeRates });
  [ana, bo, cleo] = await Promise.all(['Ana', 'Bo', 'Cleo'].map((name) => server.signIn(name)));
});
afterAll(() => server.dispose());

async function lend(groupId, lender, cents, borrower, more = {}) {
  const details = { ...billOf('Pizza', cents, lender.personId, [borrower.personId]), ...more };
  await lender.act(addExpense, { groupId, expenseId: randomUUID(), details });
  await Promise.all([ana, bo, cleo].map(({ session }) => session.refresh()));
}

test('suggestions paid offline at once clear every pair, and one that both sides record counts once', async () => {
  const groupId = await makeGroup(ana, [bo, cleo]);
  await lend(groupId, bo, 1000, ana);
  await lend(groupId, ana, 400, cleo);
  for (const [device, payer] of [
    [ana, ana],
    [cleo, cleo],
    [bo, ana],
  ]) {
    device.network.become('offline');
    const debt = fewestPayments(ledgerOf(device.view, groupId).debts).find(
      ({ from }) => from === payer.personId,
    );
    const { from, to, ...cost } = debt;
    const expenseId = paymentIdsFor(device.view, groupId, debt)(cost);
    device.run(recordPayment, { groupId, expenseId, from, to, details: { cost, date }, isSuggested: true });
  }
  for (const device of [ana, cleo, bo]) await reconnect(device);
  expect(ledgerOf(bo.view, groupId)).toMatchObject({ debts: [], entries: { length: 4 } });
  expect(bo.session.notSent.value).toMatchObject([{ refusal: 'already_exists' }]);
});

test('the server adds the bills of a repeat that are due', async () => {
  const groupId = await makeGroup(ana, [bo]);
  const repeat = { rule: { unit: 'day', every: 10 }, zone: 'UTC' };
  await lend(groupId, ana, 500, bo, { date: addDays(date, -25), repeat });
  const dates = () => ledgerOf(bo.view, groupId).entries.map(({ data }) => data.date);
  await expect.poll(dates).toEqual([-5, -15, -25].map((days) => addDays(date, days)));
});

test('someone who was removed is shown their own bills until they have settled up', async () => {
  const groupId = await makeGroup(ana, [bo, cleo]);
  await lend(groupId, ana, 500, bo);
  await lend(groupId, ana, 700, cleo);
  await ana.act(removeMember, { groupId, personId: bo.personId });
  const shownTo = async ({ client }) => valueOf(await client.call(formerGroupsEndpoint, {}));
  const cost = { amount: 500, currency: 'EUR' };
  expect(await shownTo(bo)).toMatchObject([{ groupId, name: 'Flat', entries: [{ data: { cost } }] }]);
  expect(await shownTo(cleo)).toEqual([]);

  const payment = {
    groupId,
    expenseId: randomUUID(),
    from: bo.personId,
    to: ana.personId,
    details: { cost, date },
  };
  expect(await bo.client.call(settleFormerEndpoint, payment)).toEqual({ ok: true, value: [] });
  await expect.poll(() => ledgerOf(ana.view, groupId).debts).toMatchObject([{ from: cleo.personId }]);
});

test('a rate comes from Frankfurter with the day that it is of, or is missing, or can’t be had', async () => {
  const answers = {
    USD: [200, [{ date: '2027-01-08', base: 'EUR', quote: 'USD', rate: 1.1642 }]],
    KPW: [200, []],
    HRK: [404, { message: 'not found' }],
    XCG: [422, { message: 'invalid currency' }],
    GBP: [502, {}],
    JPY: [200, { rates: { JPY: 180 } }],
  };
  const asked = [];
  const port = await listen(
    createServer(({ url }, response) => {
      asked.push(url);
      const [status, body] = answers[url.slice(-3)];
      response.writeHead(status).end(JSON.stringify(body));
    }),
  );
  Object.assign(exchangeRates, frankfurterRates(`http://127.0.0.1:${port}`));
  const results = [];
  for (const quote in answers)
    results.push(await ana.client.call(rateEndpoint, { base: 'EUR', quote, date: addDays(date, 30) }));

  expect(asked[0]).toBe(`/v2/rates?date=${date}&base=EUR&quotes=USD`);
  expect(results.map(({ value, error }) => error ?? value)).toEqual([
    { rate: '1.1642', source: { name: 'Frankfurter', date: '2027-01-08' } },
    ...Array(3).fill(null),
    ...Array(2).fill('unavailable'),
  ]);
});
