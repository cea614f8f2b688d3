import { billOf } from '@friends/dev/harness/bills';
import { addExpense } from '../src/expenses/commands';
import { fewestPayments } from '../src/expenses/fewestPayments';
import { ledgerOf, personalStakes } from '../src/expenses/ledger';
import { recordPayment } from '../src/expenses/payments';
import { expenseOf } from '../src/expenses/rows';
import { setTable } from './table';

export const TODAY = '2027-01-09';
export const euros = (amount) => ({ amount, currency: 'EUR' });

/** The table, with ways to add bills and payments and to read the balances by name. */
export function setBooks() {
  const table = setTable();
  const { reader, run, newId, groupId, ana, bo, cleo } = table;
  const ledger = () => ledgerOf(reader, groupId);
  const worded = (debts) =>
    debts
      .map(
        ({ from, to, amount, currency }) =>
          `${ledger().people[from].name} → ${ledger().people[to].name} ${amount} ${currency}`,
      )
      .sort();
  const stored = ({ expenseId }) => expenseOf(reader, groupId, expenseId).data;

  function add(payer, cents, among = [ana, bo, cleo], more = {}) {
    const expenseId = newId();
    const details = { ...billOf('Pizza', cents, payer, among), date: TODAY, ...more };
    return Object.assign(run(ana, addExpense, { expenseId, details }), { expenseId });
  }

  function pay({ from, to, amount, currency = 'EUR' }, isSuggested = false) {
    const [expenseId, details] = [newId(), { cost: { amount, currency }, date: TODAY }];
    return Object.assign(run(ana, recordPayment, { expenseId, from, to, details, isSuggested }), {
      expenseId,
    });
  }

  return {
    ...table,
    add,
    pay,
    ledger,
    stored,
    worded,
    debts: () => worded(ledger().debts),
    suggestions: () => fewestPayments(ledger().debts),
    sharesOf: (bill) =>
      Object.fromEntries(
        personalStakes(stored(bill), ledger().people).map(({ person, share }) => [person.name, share]),
      ),
  };
}
