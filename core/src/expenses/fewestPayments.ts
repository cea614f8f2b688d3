import { groupBy } from '../collections';
import type { PersonId } from '../ids';
import { type Currency, minor } from '../money/currency';
import type { Debt } from './rows';

/** The search doubles with each person. More than this are one circle, with at most a payment each. */
const MAX_SEARCHED = 14;

interface Standing {
  personId: PersonId;
  balance: number;
}

/** The fewest payments that leave everyone even, in which nobody both pays and is paid. */
export function fewestPayments(debts: readonly Debt[]): Debt[] {
  return [...groupBy(debts, ({ currency }) => currency)].flatMap(([currency, owed]) => {
    const plan = circlesOf(standingsIn(owed)).flatMap((circle) => payOff(circle, currency));
    // Debts that are as good as the plan stay as they are, and so does a plan that is partly paid.
    const isAsGood =
      owed.length <= plan.length && !owed.some(({ to }) => owed.some(({ from }) => from === to));
    return isAsGood ? owed : plan.sort((a, b) => b.amount - a.amount);
  });
}

function standingsIn(debts: readonly Debt[]): Standing[] {
  const balances = new Map<PersonId, number>();
  for (const { from, to, amount } of debts) {
    balances.set(from, (balances.get(from) ?? 0) - amount);
    balances.set(to, (balances.get(to) ?? 0) + amount);
  }
  return [...balances]
    .flatMap(([personId, balance]) => (balance === 0 ? [] : { personId, balance }))
    .sort((a, b) => (a.personId < b.personId ? -1 : 1));
}

/** As many sets as possible that can settle among themselves: each needs one payment fewer than it has people. */
function circlesOf(people: Standing[]): Standing[][] {
  if (people.length > MAX_SEARCHED) return [people];
  // A set of people is a number with a bit for each. `last` is whom to add last to close the most circles.
  const size = 2 ** people.length;
  const [sums, closed, last] = [new Float64Array(size), new Uint8Array(size), new Uint8Array(size)];
  for (let set = 1; set < size; set++) {
    let most = -1;
    people.forEach(({ balance }, index) => {
      const rest = set & ~(1 << index);
      if (rest === set || (closed[rest] ?? 0) <= most) return;
      most = closed[rest] ?? 0;
      sums[set] = (sums[rest] ?? 0) + balance;
      last[set] = index;
    });
    closed[set] = most + Number(sums[set] === 0);
  }
  const circles: Standing[][] = [];
  for (let set = size - 1, start = set; set > 0;) {
    set &= ~(1 << (last[set] ?? 0));
    if (sums[set] !== 0) continue;
    const circle = start & ~set;
    circles.push(people.filter((_, index) => circle & (1 << index)));
    start = set;
  }
  return circles;
}

function payOff(circle: Standing[], currency: Currency): Debt[] {
  const payments: Debt[] = [];
  for (const debtor of circle)
    for (const lender of circle) {
      const amount = minor(Math.min(-debtor.balance, lender.balance));
      if (amount <= 0) continue;
      payments.push({ from: debtor.personId, to: lender.personId, amount, currency });
      debtor.balance += amount;
      lender.balance -= amount;
    }
  return payments;
}
