import { balancesOf } from '@friends/core/expenses/debts';
import { type Ledger, personAmong } from '@friends/core/expenses/ledger';
import { asSentence } from '@friends/core/expenses/words';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { ListSection } from '../../ui/ListSection';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Tile } from '../../ui/Tile';
import { PAYMENT } from '../expenses/categories';
import { Figure } from '../expenses/Figure';
import { useNameOf } from '../expenses/useLedger';
import { wordSize } from '../expenses/wording';

const TITLE = 'Balances afterwards';

/** Each person's total, to hold beside Splitwise's. */
export function BalancesAfter({ debts, people }: Omit<Ledger, 'entries'>): ReactNode {
  const nameOf = useNameOf(people);
  const balances = [...new Set(debts.flatMap(({ from, to }) => [from, to]))]
    .flatMap((id) => balancesOf(id, debts).map((money) => ({ id, ...money })))
    .sort((a, b) => a.currency.localeCompare(b.currency) || b.amount - a.amount);
  if (balances.length === 0)
    return (
      <Section title={TITLE}>
        <Card>
          <Row title="Everyone is even" leading={<Tile emblem={PAYMENT} />} />
        </Card>
      </Section>
    );
  return (
    <ListSection title={TITLE} items={balances}>
      {({ id, ...money }) => (
        <Row
          key={id + money.currency}
          title={asSentence(nameOf(id))}
          leading={<Avatar person={personAmong(people, id)} />}
          trailing={
            <Figure
              amount={wordSize(money)}
              caption={money.amount > 0 ? 'to get back' : 'to pay'}
              color={money.amount > 0 ? 'good' : 'bad'}
            />
          }
        />
      )}
    </ListSection>
  );
}
