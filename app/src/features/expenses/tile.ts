import { balancesOf } from '@friends/core/expenses/debts';
import type { GroupRow } from '@friends/core/groups/rows';
import { useDeferredValue } from 'react';
import { useLive } from '../../session/useLive';
import type { ToolTile } from '../groups/ToolTile';
import { ledgerIn } from './useLedger';
import { wordBalances } from './wording';

const BLANK_LINE = '\u00a0';

function useSummary({ id }: GroupRow): string {
  // The Overview is painted first, since years of bills take a while to add up.
  const isOpening = useDeferredValue(false, true);
  return useLive(
    ({ view, personId }) => {
      if (isOpening) return BLANK_LINE;
      const { entries, debts } = ledgerIn(view, id);
      return entries.length > 0 ? wordBalances(balancesOf(personId, debts)) : 'Split a bill';
    },
    [id, isOpening],
  );
}

export const expensesTile: ToolTile = {
  tool: 'expenses',
  useSummary,
  open: (go, groupId) => go.to('Expenses', { groupId }),
};
