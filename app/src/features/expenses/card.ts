import { entriesOf } from '@friends/core/expenses/ledger';
import { Expense } from '@friends/core/expenses/rows';
import { wordMoney } from '@friends/core/money/words';
import type { CardType } from '../cards/CardType';
import { TOOLS } from '../groups/emblems';
import { EXPENSE_GONE, ExpenseCard } from './ExpenseCard';

const RECENT = 20;

export const expenseCard: CardType = {
  kind: Expense,
  tool: 'expenses',
  icon: TOOLS.expenses.icon,
  words: { name: 'Expense', create: 'New expense', fromMessage: 'Make an expense', gone: EXPENSE_GONE },
  Card: ExpenseCard,
  choices: (reader, group) =>
    entriesOf(reader, group.id)
      .filter(({ data }) => !data.isPayment)
      .slice(0, RECENT)
      .map(({ kind, id, data }) => ({
        label: `${data.description} · ${wordMoney(data.cost)}`,
        card: { kind, id },
      })),
  openForm: (go, origin) => go.to('NewExpense', origin),
};
