import { v5 } from 'uuid';
import { z } from 'zod';
import { NOBODY, recordActivity } from '../activity/rows';
import { currentId } from '../groups/rows';
import { PersonId } from '../ids';
import { capOf, Currency, minor, MinorUnits, type Money } from '../money/currency';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { PlainDate } from '../time/localTime';
import { concernedBy, inGroupExpenses, namesOnlyMembers, OfExpense } from './access';
import { changeExpense } from './commands';
import { netted, type Pair, reversed } from './debts';
import { fewestPayments } from './fewestPayments';
import { ledgerOf } from './ledger';
import { type Debt, Expense, expenseOf } from './rows';
import type { Division } from './shares';

// Stored ids depend on it.
const PAYMENTS = '5d0c7a52-93e4-4b6f-8a17-c2f9e6b3d481';

/** One payment may settle many bills. */
export const paymentCapOf = (currency: Currency): MinorUnits => minor(100 * capOf(currency));

const PaymentDetails = z.object({
  cost: z
    .object({ amount: MinorUnits, currency: Currency })
    .refine(({ amount, currency }) => amount > 0 && amount <= paymentCapOf(currency)),
  date: PlainDate,
});
export type PaymentDetails = z.infer<typeof PaymentDetails>;

export const NewPayment = OfExpense.extend({ from: PersonId, to: PersonId, details: PaymentDetails });
type NewPayment = z.infer<typeof NewPayment>;

/** The id of a pair's next payment, by its amount. Both get the same, so one that both record counts once. */
export function paymentIdsFor(reader: Reader, groupId: string, { from, to }: Pair): (paid: Money) => string {
  const earlier = reader
    .list(Expense, mainSpace(groupId))
    .filter(({ data }) => data.isPayment && data.paidBy === from && to in data.split.parts);
  return ({ amount, currency }) => v5([from, to, amount, currency, earlier.length].join(), PAYMENTS);
}

/** With `isSuggested`, the debts that remain in its currency become the rest of the fewest payments. */
export const recordPayment = defineCommand({
  name: 'recordPayment',
  input: NewPayment.extend({ isSuggested: z.boolean().optional() }),
  ...inGroupExpenses,
  run: (payment, tx) => addPayment(tx, payment, payment.isSuggested ? passedOnBy(tx, payment) : undefined),
});

export const editPayment = defineCommand({
  name: 'editPayment',
  input: OfExpense.extend({ changes: PaymentDetails.partial() }),
  ...inGroupExpenses,
  run({ groupId, expenseId, changes }, tx) {
    const payment = expenseOf(tx, groupId, expenseId);
    if (!payment?.data.isPayment || payment.data.isDeleted || payment.data.cost.amount === 0)
      return 'not_found';
    changeExpense(tx, payment, changes);
  },
});

/** For debts that only go round in a circle. It is kept as a payment of nothing. */
export const cancelOutDebts = defineCommand({
  name: 'cancelOutDebts',
  input: OfExpense.extend({ currency: Currency, date: PlainDate }),
  ...inGroupExpenses,
  run({ groupId, expenseId, currency, date }, tx) {
    const debts = debtsIn(tx, groupId, currency);
    if (debts.length === 0 || fewestPayments(debts).length > 0) return;
    const data = { ...paymentOf(tx, date, nothingIn(currency)), passedOn: debts.map(reversed) };
    tx.create(Expense, mainSpace(groupId), { id: expenseId, data });
    recordActivity(tx, groupId, { type: 'expenseAdded', subjectId: expenseId }, NOBODY);
  },
});

export function addPayment(tx: Transaction, payment: NewPayment, passedOn?: Debt[]): Refusal | void {
  const { groupId, expenseId, from, to, details } = payment;
  const split = { by: 'equally' as const, parts: { [to]: 1 } };
  const data = paymentOf(tx, details.date, { cost: details.cost, paidBy: from, split });
  if (from === to || !namesOnlyMembers(tx, groupId, data)) return 'invalid';
  tx.create(Expense, mainSpace(groupId), { id: expenseId, data: { ...data, passedOn } });
  recordActivity(tx, groupId, { type: 'expenseAdded', subjectId: expenseId }, concernedBy(tx, groupId, data));
}

export const nothingIn = (currency: Currency): Division => ({
  cost: { amount: minor(0), currency },
  paidBy: {},
  split: { by: 'equally', parts: {} },
});

export const paymentOf = (tx: Transaction, date: string, division: Division): Expense => ({
  ...division,
  isPayment: true,
  description: '',
  category: 'other',
  date,
  addedBy: tx.actor,
  addedAt: tx.at,
});

const debtsIn = (reader: Reader, groupId: string, currency: Currency): Debt[] =>
  ledgerOf(reader, groupId).debts.filter((debt) => debt.currency === currency);

/** Worked out when the command runs, so that two people who pay at once leave no debt going round. */
function passedOnBy(reader: Reader, { groupId, from, to, details: { cost } }: NewPayment): Debt[] {
  const before = debtsIn(reader, groupId, cost.currency);
  const paid = { ...cost, from: currentId(reader, groupId, to), to: currentId(reader, groupId, from) };
  const remaining = fewestPayments(netted([...fewestPayments(before), paid]));
  return netted([...remaining, ...[...before, paid].map(reversed)]);
}
