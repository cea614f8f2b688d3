import type { Teller, Telling } from '../activity/story';
import { wordMoney } from '../money/words';
import { expensePath } from '../paths';
import { bookedAs } from './cost';
import { peopleOf, stakeOf } from './ledger';
import { type Expense, expenseOf } from './rows';
import { payersOf } from './shares';
import { asSentence, wordPayment } from './words';

const about =
  (word: (expense: Expense, telling: Telling) => string): Teller =>
  (telling) => {
    const { reader, groupId, subjectId } = telling;
    const expense = expenseOf(reader, groupId, subjectId)?.data;
    if (!expense) return undefined;
    return {
      sentence: word(expense, telling),
      path: expensePath(groupId, subjectId),
      tool: 'expenses',
      particularsFor(me) {
        const amount = !expense.isPayment && stakeOf(me, expense, peopleOf(reader, groupId))?.share;
        return amount ? `your share ${wordMoney({ ...bookedAs(expense.cost), amount })}` : undefined;
      },
    };
  };

const deed = (verb: string): Teller =>
  about(
    ({ isPayment, description, cost }, { actor }) =>
      `${actor} ${verb} ${isPayment ? `a payment of ${wordMoney(cost)}` : description}`,
  );

function wordAdding(expense: Expense, { actor, nameOf }: Telling): string {
  if (!expense.isPayment) return `${actor} added ${expense.description}`;
  const [payer] = payersOf(expense);
  const payment = wordPayment(expense, nameOf);
  return payer && asSentence(nameOf(payer)) !== actor
    ? `${actor} recorded that ${payment}`
    : asSentence(payment);
}

export const expenseTellers = {
  expenseAdded: about(wordAdding),
  expenseChanged: deed('changed'),
  expenseDeleted: deed('deleted'),
  expenseRestored: deed('restored'),
  expensesConverted: about((_, { actor, part }) => `${actor} converted the expenses in ${part}`),
  conversionUndone: about((_, { actor, part }) => `${actor} changed the converted expenses back to ${part}`),
  expenseRepeated: about(({ description }) => `${description} was added again`),
  expenseStopped: about(({ description }) => `${description} no longer repeats, as someone on it has left`),
};
