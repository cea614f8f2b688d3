import type { Feature } from '../sync/model';
import { addExpense, deleteExpense, editExpense, restoreExpense, setGroupCurrency } from './commands';
import { convertExpenses } from './converting';
import { settleFormerGroup } from './formerGroups';
import { cancelOutDebts, editPayment, recordPayment } from './payments';
import { Expense, ExpenseChange } from './rows';

export const expenses: Feature = {
  kinds: [Expense, ExpenseChange],
  commands: [
    addExpense,
    editExpense,
    deleteExpense,
    restoreExpense,
    convertExpenses,
    recordPayment,
    editPayment,
    cancelOutDebts,
    settleFormerGroup,
    setGroupCurrency,
  ],
};
