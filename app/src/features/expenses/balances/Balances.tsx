import { involves } from '@friends/core/expenses/debts';
import type { Ledger } from '@friends/core/expenses/ledger';
import type { InGroup } from '@friends/core/groups/access';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useGo } from '../../../navigation/useGo';
import { useSession } from '../../../session/contexts';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { ShowMore } from '../../../ui/ShowMore';
import { counted } from '../../../wording/counts';
import { DebtRow, keyOf } from './DebtRow';
import { useSettleUp } from './useSettleUp';

/** With no more debts than this, those between others are not folded away. */
const FEW = 4;

export function Balances({ groupId, debts, people }: InGroup & Omit<Ledger, 'entries'>): ReactNode {
  const go = useGo();
  const { personId } = useSession();
  const settleUp = useSettleUp(groupId, people);
  const [isUnfolded, setIsUnfolded] = useState(false);
  if (debts.length === 0) return null;
  const mine = debts.filter((debt) => involves(debt, personId));
  const others = debts.filter((debt) => !involves(debt, personId));
  const showsOthers = isUnfolded || debts.length <= FEW || others.length <= 1;
  return (
    <Section
      title="Balances"
      action={{ label: 'Fewest payments', onPress: () => go.to('FewestPayments', { groupId }) }}
    >
      <ShowMore items={showsOthers ? [...mine, ...others] : mine}>
        {(shown) => (
          <Card>
            {shown.map((debt) => (
              <DebtRow
                key={keyOf(debt)}
                debt={debt}
                people={people}
                onOpen={() =>
                  go.to('Balance', { groupId, from: debt.from, to: debt.to, currency: debt.currency })
                }
                onSettle={settleUp}
              />
            ))}
            {!showsOthers && (
              <Row
                title={`${counted(others.length, 'balance')} between others`}
                color="muted"
                trailing={<Icon glyph={ChevronDown} color="muted" />}
                onPress={() => setIsUnfolded(true)}
              />
            )}
          </Card>
        )}
      </ShowMore>
    </Section>
  );
}
