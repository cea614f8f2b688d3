import { spendingOf } from '@friends/core/expenses/spending';
import type { Currency } from '@friends/core/money/currency';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../navigation/routes';
import { useSession } from '../../../session/contexts';
import { ChoiceChips } from '../../../ui/ChoiceChips';
import { EmptyState } from '../../../ui/EmptyState';
import { Segments } from '../../../ui/Segments';
import { TOOLS } from '../../groups/emblems';
import { ToolPage } from '../../groups/ToolPage';
import { useLedger } from '../useLedger';
import { Breakdown } from './Breakdown';

const WHOSE = [
  { value: 'group', label: 'Whole group' },
  { value: 'mine', label: 'Your share' },
];

export function SpendingScreen({ route }: ScreenProps<'Spending'>): ReactNode {
  const { groupId } = route.params;
  const { personId } = useSession();
  const ledger = useLedger(groupId);
  const [whose, setWhose] = useState('group');
  const [picked, setPicked] = useState<Currency>();
  const spending = useMemo(
    () =>
      [...spendingOf(ledger, whose === 'mine' ? personId : undefined)].sort(
        ([, a], [, b]) => b.length - a.length,
      ),
    [ledger, personId, whose],
  );
  const [currency, outlays] = spending.find(([each]) => each === picked) ?? spending[0] ?? [];

  return (
    <ToolPage tool="expenses" groupId={groupId} title="Spending">
      <View style={styles.line}>
        <Segments label="Whose spending" options={WHOSE} value={whose} onChange={setWhose} />
      </View>
      {spending.length > 1 && (
        <ChoiceChips
          label="Currency"
          options={spending.map(([each]) => ({ value: each, label: each }))}
          value={currency ?? null}
          onChange={setPicked}
        />
      )}
      {currency && outlays ? (
        <Breakdown
          key={currency}
          groupId={groupId}
          people={ledger.people}
          currency={currency}
          outlays={outlays}
          caption={whose === 'mine' ? 'your share' : 'in all'}
        />
      ) : (
        <EmptyState
          emblems={[TOOLS.expenses]}
          title="Nothing spent yet"
          body="Expenses are added up here, by month and by category."
        />
      )}
    </ToolPage>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row' } });
