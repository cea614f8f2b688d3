import { balancesOf, involves } from '@friends/core/expenses/debts';
import { ledgerFrom, ledgerOf } from '@friends/core/expenses/ledger';
import type { ReactNode } from 'react';
import { useGo } from '../../../navigation/useGo';
import { useSession } from '../../../session/contexts';
import { useLive } from '../../../session/useLive';
import { EmptyState, Loading } from '../../../ui/EmptyState';
import { Header } from '../../../ui/Header';
import { ListSection } from '../../../ui/ListSection';
import { Chevron, Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { Tile } from '../../../ui/Tile';
import { TOOLS } from '../../groups/emblems';
import { GroupTile } from '../../groups/GroupTile';
import { useGroupsWith } from '../../groups/useGroups';
import { wordBalances } from '../wording';
import { Overall } from './Overall';
import { useFormerGroups } from './useFormerGroups';

/** What I owe and am owed in all my groups, and in those that I have left. */
export function MyBalancesScreen(): ReactNode {
  const go = useGo();
  const { personId } = useSession();
  const groups = useGroupsWith('expenses');
  const { value: formerGroups, error } = useFormerGroups();
  const current = useLive(
    ({ view }) =>
      groups
        .map((group) => ({ group, debts: ledgerOf(view, group.id).debts }))
        .filter(({ debts }) => debts.some((debt) => involves(debt, personId))),
    [groups, personId],
  );
  const former = (formerGroups ?? []).map((each) => ({ ...each, ...ledgerFrom(each.entries, each.people) }));
  const allDebts = [...current, ...former].flatMap(({ debts }) => debts);

  return (
    <Screen header={<Header title="Balances" subtitle="In all your groups" onBack={go.back} />}>
      {allDebts.length > 0 ? (
        <Overall debts={allDebts} />
      ) : (formerGroups ?? error) ? (
        <EmptyState
          emblems={[TOOLS.expenses]}
          title="You are settled up"
          body="To split a bill, open Expenses in one of your groups."
        />
      ) : (
        <Loading />
      )}
      <ListSection title="Your groups" items={current}>
        {({ group, debts }) => (
          <Row
            key={group.id}
            title={group.data.name}
            detail={wordBalances(balancesOf(personId, debts))}
            leading={<GroupTile group={group} />}
            trailing={<Chevron />}
            onPress={() => go.to('Expenses', { groupId: group.id })}
          />
        )}
      </ListSection>
      <ListSection title="Groups you were in" items={former}>
        {({ groupId, name, debts }) => (
          <Row
            key={groupId}
            title={name}
            detail={wordBalances(balancesOf(personId, debts))}
            leading={<Tile emblem={TOOLS.expenses} />}
            trailing={<Chevron />}
            onPress={() => go.to('FormerGroup', { groupId })}
          />
        )}
      </ListSection>
      {error && formerGroups?.length !== 0 && (
        <Text variant="detail" color="muted" centered>
          Groups that you have left couldn’t be checked just now.
        </Text>
      )}
    </Screen>
  );
}
