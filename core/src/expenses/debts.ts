import { getOrCreate, sumOf } from '../collections';
import type { PersonId } from '../ids';
import { type Currency, minor, type Money } from '../money/currency';
import { bookedAs } from './cost';
import type { Debt, Expense } from './rows';
import { fractionOf, stakesOf } from './shares';

// A row's data never changes in place, and one new bill must not mean dividing thousands again.
const known = new WeakMap<Expense, Debt[]>();

/** What one bill or payment adds to the debts between people. */
export function debtsFrom(expense: Expense): Debt[] {
  let debts = known.get(expense);
  if (!debts) known.set(expense, (debts = [...shortfallsOf(expense), ...(expense.passedOn ?? [])]));
  return debts;
}

/** Each shortfall is owed to those who overpaid, in proportion to what they have yet to get back. */
function shortfallsOf(expense: Expense): Debt[] {
  const { currency } = bookedAs(expense.cost);
  const people = stakesOf(expense).map(({ personId, paid, share }) => ({ personId, due: paid - share }));
  const lenders = people.filter(({ due }) => due > 0);
  const debts: Debt[] = [];
  for (const { personId: from, due } of people.filter((person) => person.due < 0)) {
    let [short, lent] = [-due, sumOf(lenders, (lender) => lender.due)];
    for (const lender of lenders) {
      const amount = fractionOf(short, lender.due, lent);
      if (amount > 0) debts.push({ from, to: lender.personId, amount, currency });
      short -= amount;
      lent -= lender.due;
      lender.due -= amount;
    }
  }
  return debts;
}

export const reversed = (debt: Debt): Debt => ({ ...debt, from: debt.to, to: debt.from });

export const involves = ({ from, to }: Debt, personId: PersonId): boolean =>
  from === personId || to === personId;

/** Two people and a currency, whichever of them owes. */
export type Pair = Omit<Debt, 'amount'>;

export const isBetween = (debt: Debt, { from, to, currency }: Pair): boolean =>
  debt.currency === currency && involves(debt, from) && involves(debt, to);

/** At most one debt for each pair and currency: by currency, and the largest first. */
export function netted(debts: readonly Debt[]): Debt[] {
  const sums = new Map<Currency, Map<PersonId, Map<PersonId, number>>>();
  for (const { from, to, amount, currency } of debts) {
    const pairs = getOrCreate(sums, currency, () => new Map());
    const owed = getOrCreate(pairs, from, () => new Map());
    owed.set(to, (owed.get(to) ?? 0) + amount);
  }
  const net: Debt[] = [];
  for (const [currency, pairs] of sums)
    for (const [from, owed] of pairs)
      for (const [to, sum] of owed) {
        const amount = minor(sum - (pairs.get(to)?.get(from) ?? 0));
        if (amount > 0) net.push({ from, to, amount, currency });
      }
  return net.sort((a, b) => a.currency.localeCompare(b.currency) || b.amount - a.amount);
}

/** What someone is owed in each currency, less what they owe. None for a currency in which they are even. */
export function balancesOf(personId: PersonId, debts: readonly Debt[]): Money[] {
  const sums = new Map<Currency, number>();
  for (const { to, amount, currency } of debts.filter((debt) => involves(debt, personId)))
    sums.set(currency, (sums.get(currency) ?? 0) + (to === personId ? 1 : -1) * amount);
  return [...sums].flatMap(([currency, sum]) => (sum === 0 ? [] : { currency, amount: minor(sum) }));
}
