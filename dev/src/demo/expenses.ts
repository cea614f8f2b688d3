import { randomUUID } from 'node:crypto';
import { addExpense, editExpense } from '@friends/core/expenses/commands';
import { fewestPayments } from '@friends/core/expenses/fewestPayments';
import { ledgerOf } from '@friends/core/expenses/ledger';
import { recordPayment } from '@friends/core/expenses/payments';
import type { BillDetails } from '@friends/core/expenses/rows';
import { minor } from '@friends/core/money/currency';
import { Temporal } from 'temporal-polyfill';
import { billOf } from '../harness/bills';
import { dayFromNow } from '../harness/dayFromNow';
import type { Device } from '../harness/Device';
import type { Circle } from './groups';

const daysAgo = (days: number): string => dayFromNow(-days);

type Pay = (
  payer: Device,
  description: string,
  cents: number,
  age: number,
  more?: Partial<BillDetails>,
) => string;

/** Returns a function that queues a bill which these people share, and gives its id. */
function sharedBy(groupId: string, people: Device[]): Pay {
  const among = people.map(({ personId }) => personId);
  return (payer, description, cents, age, more) => {
    const expenseId = randomUUID();
    const details = { ...billOf(description, cents, payer.personId, among), date: daysAgo(age), ...more };
    payer.run(addExpense, { groupId, expenseId, details });
    return expenseId;
  };
}

/** The house settled half a year's bills lately and has a few new ones. The trip's are in two currencies. */
export async function seedExpenses({ ana, bo, cleo, dev, eli, flat, lisbon }: Circle): Promise<void> {
  const allSent = (): Promise<unknown> => Promise.all([ana, bo, cleo, dev, eli].map((each) => each.sent()));
  const house = sharedBy(flat, [ana, bo, cleo, dev]);
  const treats = ['Concert tickets', 'Paint for the hall', 'Sushi night', 'Plumber', 'Garden party'];
  for (const [index, treat] of treats.entries()) {
    const age = 30 * (index + 1);
    house(bo, 'Big shop', 14_380 + 1265 * ((index * 3) % 5), age - 8);
    house(ana, 'Internet', 4500, age);
    house(index % 2 ? cleo : dev, treat, 6400 + 4150 * ((index * 2 + 3) % 5), age - 4);
  }
  await allSent();
  await ana.session.refresh();
  for (const { from, to, ...cost } of fewestPayments(ledgerOf(ana.view, flat).debts)) {
    const details = { cost, date: daysAgo(12) };
    ana.run(recordPayment, { groupId: flat, expenseId: randomUUID(), from, to, details, isSuggested: true });
  }

  const expenseId = sharedBy(flat, [ana, cleo])(ana, 'Pizza', 3250, 7);
  ana.run(editExpense, {
    groupId: flat,
    expenseId,
    changes: { cost: { amount: minor(3520), currency: 'EUR' } },
  });
  const rule = { unit: 'month', every: 1, on: Number(daysAgo(2).slice(-2)) } as const;
  house(ana, 'Internet', 4500, 2, { repeat: { rule, zone: Temporal.Now.timeZoneId() } });
  house(bo, 'Groceries', 8260, 0);

  const trip = sharedBy(lisbon, [ana, cleo, eli]);
  trip(cleo, 'Airbnb in Alfama', 48_600, 9, {
    paidBy: { [cleo.personId]: 30_000, [ana.personId]: 18_600 },
    split: { by: 'shares', parts: { [ana.personId]: 4, [cleo.personId]: 4, [eli.personId]: 3 } },
    note: 'By nights: Eli comes a day later.',
  });
  trip(eli, 'Flights', 0, 5, {
    cost: { amount: minor(26_700), currency: 'GBP', conversion: { to: 'EUR', base: 'GBP', rate: '1.15' } },
  });
  await allSent();
}
