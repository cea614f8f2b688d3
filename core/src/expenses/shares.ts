import { sumOf } from '../collections';
import type { PersonId } from '../ids';
import { minor, type MinorUnits } from '../money/currency';
import { bookedAs } from './cost';
import { type Debt, type Expense, HUNDRED_PERCENT, type Parts, peopleIn } from './rows';

export type Division = Pick<Expense, 'cost' | 'paidBy' | 'split'>;

/** In the currency that the bill is booked in. */
interface Stake {
  personId: PersonId;
  paid: MinorUnits;
  share: MinorUnits;
}

export const totalOf = (parts: Parts): number => sumOf(Object.values(parts), (part) => part);

/** Rounded down, and exact also where the product outgrows a double. */
export function fractionOf(amount: number, part: number, whole: number): MinorUnits {
  const product = amount * part;
  if (Number.isSafeInteger(product)) return minor(product && (product - (product % whole)) / whole);
  return minor(Number((BigInt(amount) * BigInt(part)) / BigInt(whole)));
}

export const payersOf = ({ paidBy }: Pick<Division, 'paidBy'>): PersonId[] =>
  typeof paidBy === 'string' ? [paidBy] : peopleIn(paidBy);

export const everyoneOn = (bill: Division): PersonId[] =>
  [...new Set([...payersOf(bill), ...peopleIn(bill.split.parts)])].sort();

/** Who paid whom. Undefined for a bill, and for a payment of nothing. */
export function transferOf(expense: Expense): Debt | undefined {
  const [[from], [to]] = [payersOf(expense), peopleIn(expense.split.parts)];
  return expense.isPayment && from && to && { ...bookedAs(expense.cost), from, to };
}

/** Whether what was paid, and what is shared, each come to the amount. */
export function addsUp({ cost: { amount }, paidBy, split: { by, parts } }: Division): boolean {
  const total = totalOf(parts);
  const wanted = {
    equally: peopleIn(parts).length,
    shares: total,
    percentages: HUNDRED_PERCENT,
    amounts: amount,
  };
  return total > 0 && total === wanted[by] && (typeof paidBy === 'string' || totalOf(paidBy) === amount);
}

/** What each person paid, and their share. Whoever paid most takes what rounding leaves, even if not in the split. */
export function stakesOf(bill: Division): Stake[] {
  const { paidBy, split } = bill;
  const { amount } = bookedAs(bill.cost);
  const payers: Parts = typeof paidBy === 'string' ? { [paidBy]: 1 } : paidBy;
  const [allPaid, allParts] = [totalOf(payers), totalOf(split.parts)];
  const stakes = everyoneOn(bill).map((personId) => ({
    personId,
    paid: fractionOf(amount, payers[personId] ?? 0, allPaid),
    share: fractionOf(amount, split.parts[personId] ?? 0, allParts),
  }));
  const most = Math.max(...Object.values(payers));
  const largest = stakes.find(({ personId }) => payers[personId] === most);
  if (largest)
    for (const side of ['paid', 'share'] as const)
      largest[side] = minor(largest[side] + amount - sumOf(stakes, (stake) => stake[side]));
  return stakes;
}
