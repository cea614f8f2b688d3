import { guessCategory } from '@friends/core/expenses/categories';
import { type BillDetails, oneEach } from '@friends/core/expenses/rows';
import type { PersonId } from '@friends/core/ids';
import { minor } from '@friends/core/money/currency';
import { utcDateAt } from '@friends/core/time/days';

/** Today's, in euros, and split equally. */
export function billOf(
  description: string,
  cents: number,
  paidBy: PersonId,
  among: readonly PersonId[],
): BillDetails {
  return {
    description,
    date: utcDateAt(Date.now()),
    category: guessCategory(description),
    cost: { amount: minor(cents), currency: 'EUR' },
    paidBy,
    split: { by: 'equally', parts: oneEach(among) },
  };
}
