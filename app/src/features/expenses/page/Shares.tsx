import { bookedAs } from '@friends/core/expenses/cost';
import { personalStakes } from '@friends/core/expenses/ledger';
import { asSentence } from '@friends/core/expenses/words';
import { wordAmount } from '@friends/core/money/words';
import type { ReactNode } from 'react';
import { Avatar } from '../../../ui/Avatar';
import { ListSection } from '../../../ui/ListSection';
import { Row } from '../../../ui/Row';
import { Figure } from '../Figure';
import { useNameOf } from '../useLedger';
import type { PartProps } from './PartProps';

const HOW = { equally: 'Equally', shares: 'By shares', percentages: 'By percentage', amounts: 'By amount' };

export function Shares({ expense: { data }, people }: PartProps): ReactNode {
  const nameOf = useNameOf(people);
  const { currency } = bookedAs(data.cost);
  const stakes = personalStakes(data, people).sort(
    (a, b) => b.paid - a.paid || a.person.name.localeCompare(b.person.name),
  );
  return (
    <ListSection title="Split" note={HOW[data.split.by]} items={stakes}>
      {({ person, paid, share }) => (
        <Row
          key={person.id}
          title={asSentence(nameOf(person.id))}
          detail={paid > 0 && `Paid ${wordAmount(paid, currency)}`}
          leading={<Avatar person={person} />}
          trailing={<Figure amount={wordAmount(share, currency)} caption="share" />}
        />
      )}
    </ListSection>
  );
}
