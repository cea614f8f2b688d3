import { ana, bo, former, newIds, photo, server, step } from './cast';

const [expenseId, paymentId, formersPaymentId, clearingId] = newIds();
const date = '2027-01-09';
const cost = { amount: 900, currency: 'EUR' };
const split = { by: 'equally', parts: { [ana]: 1, [bo]: 1, [former]: 1 } };
const paid = { to: ana, details: { cost: { ...cost, amount: 300 }, date } };

export const EXPENSES_TOUR = [
  step('addExpense', 'member', (actor) => ({
    expenseId,
    details: {
      description: 'Tea',
      date,
      category: 'drinks',
      cost,
      paidBy: ana,
      split,
      receipt: photo(actor),
    },
  })),
  step('editExpense', 'member', { expenseId, changes: { description: 'Coffee' } }),
  step('deleteExpense', 'member', { expenseId }),
  step('restoreExpense', 'member', { expenseId }),
  step('recordPayment', 'member', { ...paid, expenseId: paymentId, from: bo, isSuggested: true }),
  step('editPayment', 'member', { expenseId: paymentId, changes: { date: '2027-01-08' } }),
  server('settleFormerGroup', { ...paid, expenseId: formersPaymentId, from: former }, former),
  step('cancelOutDebts', 'member', { expenseId: clearingId, currency: 'EUR', date }),
  step('convertExpenses', 'member', {
    expenseIds: [expenseId, paymentId],
    currency: 'EUR',
    conversion: { to: 'GBP', base: 'EUR', rate: '0.87' },
  }),
  step('setGroupCurrency', 'nobody', { currency: 'GBP' }),
];
