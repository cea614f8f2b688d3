import { balancesOf } from '@friends/core/expenses/debts';
import type { GroupRow } from '@friends/core/groups/rows';
import { useSession } from '../../session/contexts';
import type { ToolTile } from '../groups/ToolTile';
import { useLedger } from './useLedger';
import { wordBalances } from './wording';

function useSummary(group: GroupRow): string {
  const { personId } = useSession();
  const { entries, debts } = useLedger(group.id);
  return entries.length > 0 ? wordBalances(balancesOf(personId, debts)) : 'Split a bill';
}

export const expensesTile: ToolTile = {
  tool: 'expenses',
  useSummary,
  open: (go, groupId) => go.to('Expenses', { groupId }),
};
