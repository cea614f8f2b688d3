import { type People, personAmong } from '@friends/core/expenses/ledger';
import type { Debt } from '@friends/core/expenses/rows';
import type { ReactNode } from 'react';
import { useSession } from '../../../session/contexts';
import { Avatar } from '../../../ui/Avatar';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Row';
import { useNameOf } from '../useLedger';
import { wordDebt } from '../wording';

interface DebtRowProps {
  debt: Debt;
  people: People;
  verb?: 'owe' | 'pay';
  onOpen?: () => void;
  onSettle: (debt: Debt) => void;
  /** Offered in place of settling up, on what I am owed. */
  onShowCode?: (debt: Debt) => void;
}

export const keyOf = ({ from, to, currency }: Debt): string => from + to + currency;

export function DebtRow({ debt, people, verb, onOpen, onSettle, onShowCode }: DebtRowProps): ReactNode {
  const { personId } = useSession();
  const words = wordDebt(debt, useNameOf(people), verb);
  const showCode = debt.to === personId ? onShowCode : undefined;
  return (
    <Row
      title={words}
      leading={<Avatar person={personAmong(people, debt.from === personId ? debt.to : debt.from)} />}
      controls={
        <Chip
          label={showCode ? 'Show QR' : 'Settle up'}
          about={`(${words})`}
          onPress={() => (showCode ?? onSettle)(debt)}
        />
      }
      onPress={onOpen}
    />
  );
}
