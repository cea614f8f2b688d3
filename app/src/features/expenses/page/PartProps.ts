import type { People } from '@friends/core/expenses/ledger';
import type { ExpenseRow } from '@friends/core/expenses/rows';

export interface PartProps {
  expense: ExpenseRow;
  people: People;
}
