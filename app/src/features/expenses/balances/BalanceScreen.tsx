import { isBetween } from '@friends/core/expenses/debts';
import { entriesBetween, type Entry } from '@friends/core/expenses/ledger';
import type { Debt } from '@friends/core/expenses/rows';
import { asSentence } from '@friends/core/expenses/words';
import { wordMoney } from '@friends/core/money/words';
import { type ReactNode, useMemo } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useSession } from '../../../session/contexts';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Tile } from '../../../ui/Tile';
import { ToolPage } from '../../groups/ToolPage';
import { PAYMENT } from '../categories';
import { EntryList } from '../EntryList';
import type { FigureProps } from '../Figure';
import { useLedger, useNameOf } from '../useLedger';
import { DebtRow } from './DebtRow';
import { useSettleUp } from './useSettleUp';

/** Two people's balance in one currency, above the entries that add up to it. */
export function BalanceScreen({ route: { params } }: ScreenProps<'Balance'>): ReactNode {
  const { groupId, from, to } = params;
  const { personId } = useSession();
  const ledger = useLedger(groupId);
  const { debts, people } = ledger;
  const nameOf = useNameOf(people);
  const settleUp = useSettleUp(groupId, people);
  const entries = useMemo(() => entriesBetween(ledger, params), [ledger, params]);
  const balance = debts.find((debt) => isBetween(debt, params));
  const debtor = balance?.from ?? from;

  function captionOf({ data, debt }: Entry & { debt: Debt }): string {
    if (data.isPayment) return data.passedOn?.some((moved) => isBetween(moved, debt)) ? 'simplified' : 'paid';
    if (debt.from === personId) return 'you owe';
    return debt.to === personId ? 'you lent' : 'owed';
  }

  const figureOf = (entry: Entry & { debt: Debt }): FigureProps => ({
    amount: (entry.debt.from === debtor ? '+' : '−') + wordMoney(entry.debt),
    caption: captionOf(entry),
  });

  return (
    <ToolPage
      tool="expenses"
      groupId={groupId}
      title={asSentence((to === personId ? [to, from] : [from, to]).map(nameOf).join(' and '))}
    >
      <Card>
        {balance ? (
          <DebtRow debt={balance} people={people} onSettle={settleUp} />
        ) : (
          <Row title="Settled up" leading={<Tile emblem={PAYMENT} />} />
        )}
      </Card>
      <EntryList groupId={groupId} entries={entries} people={people} figureOf={figureOf} />
    </ToolPage>
  );
}
