import { entriesOf } from '@friends/core/expenses/ledger';
import type { ReactNode } from 'react';
import { useLive } from '../../session/useLive';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { TOOLS } from '../groups/emblems';
import { ToolPage } from '../groups/ToolPage';
import { EntryList } from './EntryList';
import { useLedgerPeople } from './useLedger';

export function DeletedExpensesScreen({ route }: ScreenProps<'DeletedExpenses'>): ReactNode {
  const { groupId } = route.params;
  const people = useLedgerPeople(groupId);
  const entries = useLive(({ view }) => entriesOf(view, groupId, ({ isDeleted }) => isDeleted), [groupId]);
  return (
    <ToolPage tool="expenses" groupId={groupId} title="Deleted expenses">
      {entries.length === 0 ? (
        <EmptyState
          emblems={[TOOLS.expenses]}
          title="Nothing was deleted"
          body="A deleted expense or payment is kept here, so that anyone can restore it."
        />
      ) : (
        <>
          <Text color="muted">These count for nothing. Open one to restore it.</Text>
          <EntryList
            groupId={groupId}
            entries={entries}
            people={people}
            figureOf={() => ({ caption: 'deleted' })}
          />
        </>
      )}
    </ToolPage>
  );
}
