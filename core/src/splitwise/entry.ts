import { sumOf } from '../collections';
import { paymentCapOf } from '../expenses/payments';
import { type Expense, oneEach, type Parts, peopleIn } from '../expenses/rows';
import { type Division, totalOf } from '../expenses/shares';
import type { PersonId } from '../ids';
import { amountProblem } from '../money/readAmount';
import type { Column, Line } from './rows';

type Columns = readonly Pick<Column, 'personId'>[];

export const lentIn = (nets: readonly number[]): number => sumOf(nets, (net) => Math.max(net, 0));

/** Why these amounts can't be an entry, if they can't. */
export function sumProblem({
  amount,
  currency,
  nets,
}: Pick<Line, 'amount' | 'currency' | 'nets'>): string | undefined {
  if (sumOf(nets, (net) => net) !== 0) return 'The people’s amounts don’t add up to zero.';
  if (lentIn(nets) > amount) return 'The people’s amounts come to more than the cost.';
  return amountProblem(amount, currency, paymentCapOf(currency));
}

/** Without those who come out even. Two columns may be one person. */
export function netsByPerson({ nets }: Line, columns: Columns): [PersonId, number][] {
  const sums = new Map<PersonId, number>();
  for (const [index, { personId }] of columns.entries())
    sums.set(personId, (sums.get(personId) ?? 0) + (nets[index] ?? 0));
  return [...sums].filter(([, net]) => net !== 0);
}

/** An export doesn't say what each paid, so the part of the cost that nobody owes is shared among the payers. */
function divisionOf(line: Line, columns: Columns): Division {
  const { amount, currency } = line;
  const nets = netsByPerson(line, columns);
  const lenders = nets.filter(([, net]) => net > 0);
  const parts: Parts = Object.fromEntries(nets.filter(([, net]) => net < 0).map(([id, net]) => [id, -net]));
  const paid: Parts = {};
  let unshared = amount - totalOf(parts);
  for (const [index, [personId, net]] of lenders.entries()) {
    const share = Math.floor(unshared / (lenders.length - index));
    if (share > 0) parts[personId] = share;
    paid[personId] = net + share;
    unshared -= share;
  }
  const payer = lenders.length === 1 ? lenders[0]?.[0] : undefined;
  const among = peopleIn(parts);
  const isEqual =
    payer && among.every((id) => id === payer || parts[id] === Math.floor(amount / among.length));
  return {
    cost: { amount, currency },
    paidBy: payer ?? paid,
    split: isEqual ? { by: 'equally', parts: oneEach(among) } : { by: 'amounts', parts },
  };
}

/** The entry that moves each person's balance exactly as the line does. */
export function entryOf(line: Line, columns: Columns, addedBy: PersonId, addedAt: number): Expense {
  const { date, what: description, remark: note, category, replaces } = line;
  const kind = category === 'payment' ? ({ category: 'other', isPayment: true } as const) : { category };
  return { ...divisionOf(line, columns), ...kind, date, description, note, replaces, addedBy, addedAt };
}
