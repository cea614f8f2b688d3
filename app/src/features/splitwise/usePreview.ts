import type { People } from '@friends/core/expenses/ledger';
import type { Person } from '@friends/core/people/person';
import type { NamedColumn } from '@friends/core/splitwise/commands';
import { compare, type Comparison } from '@friends/core/splitwise/compare';
import { matchNames, peopleOnBooks } from '@friends/core/splitwise/people';
import { type Outcome, outcomeOf, type Plan } from '@friends/core/splitwise/plan';
import type { Export } from '@friends/core/splitwise/readExport';
import { useMemo, useState } from 'react';
import { useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';
import { useLedger } from '../expenses/useLedger';

interface PreviewState extends Comparison, Outcome {
  plan: Plan;
  candidates: Person[];
  /** With the placeholders that the import would add. */
  people: People;
  setColumns: (columns: NamedColumn[]) => void;
}

export function usePreview(groupId: string, file: Export, addsAlike: boolean): PreviewState {
  const { view, personId } = useSession();
  const ledger = useLedger(groupId);
  const candidates = useMemo(() => peopleOnBooks(view, groupId, ledger), [groupId, ledger, view]);
  const [columns, setColumns] = useState(() => matchNames(view, groupId, file.names, candidates));
  const comparison = useLive(
    () => compare(view, groupId, file.lines, columns),
    [columns, file, groupId, view],
  );
  return useMemo(() => {
    const plan = {
      columns,
      lines: addsAlike ? [...comparison.fresh, ...comparison.alike] : comparison.fresh,
    };
    const named = Object.fromEntries(columns.map(({ personId: id, name }) => [id, { id, name }]));
    const people = { ...named, ...ledger.people };
    return { ...comparison, ...outcomeOf(plan, ledger, personId), plan, candidates, people, setColumns };
  }, [addsAlike, candidates, columns, comparison, ledger, personId]);
}
