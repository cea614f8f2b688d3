import type { PersonId } from '../ids';
import { wordMoney } from '../money/words';
import type { Expense } from './rows';
import { transferOf } from './shares';

/** "you" or a name. */
export type NameOf = (personId: PersonId) => string;

/** For words that may start with "you". A name keeps its own spelling. */
export const asSentence = (words: string): string => words.replace(/^you\b/, 'You');

/** Such as "Bo paid you €15.00". */
export function wordPayment(payment: Expense, nameOf: NameOf): string {
  const paid = transferOf(payment);
  return paid ? `${nameOf(paid.from)} paid ${nameOf(paid.to)} ${wordMoney(paid)}` : 'Debts were simplified';
}
