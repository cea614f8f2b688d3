export const EXPENSE_TITLES = {
  addExpense: 'New expense',
  editExpense: 'Edit to an expense',
  deleteExpense: 'Deleting an expense',
  restoreExpense: 'Restoring an expense',
  convertExpenses: 'Converting expenses',
  recordPayment: 'Payment',
  editPayment: 'Edit to a payment',
  cancelOutDebts: 'Cancelling debts out',
  setGroupCurrency: 'Group currency',
};
