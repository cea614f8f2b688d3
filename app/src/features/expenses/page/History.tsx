import { personAmong } from '@friends/core/expenses/ledger';
import { ExpenseChange } from '@friends/core/expenses/rows';
import { asSentence } from '@friends/core/expenses/words';
import type { PersonId } from '@friends/core/ids';
import { type ReactNode, useMemo } from 'react';
import { useSession } from '../../../session/contexts';
import { useDates } from '../../../session/useDates';
import { useLive } from '../../../session/useLive';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { useNameOf } from '../useLedger';
import type { PartProps } from './PartProps';
import { wordChange } from './wordChange';

const DEEDS = { expenseChanged: 'changed it', expenseDeleted: 'deleted it', expenseRestored: 'restored it' };

/** Who did what to an expense, newest first. */
export function History({ expense: { space, id, parent, data }, people }: PartProps): ReactNode {
  const session = useSession();
  const dates = useDates();
  const nameOf = useNameOf(people);
  const thread = useMemo(() => ({ space, kind: ExpenseChange.name, parent: id }), [id, space]);
  const changes = useLive(({ view }) => view.list(ExpenseChange, space, id).reverse(), [id, space]);
  const older = useLive((live) => live.history(thread), [thread]);

  const lineOf = (key: string, by: PersonId, deed: string, details: string[]): ReactNode => (
    <Row
      key={key}
      title={`${asSentence(nameOf(by))} ${deed}`}
      detail={details.join('\n')}
      leading={<Avatar person={personAmong(people, by)} />}
    />
  );

  return (
    <Section title="History">
      <Card>
        {changes.map(({ id: key, data: change }) =>
          lineOf(key, change.by, DEEDS[change.type], [
            ...wordChange(change, data, nameOf, dates),
            dates.span(change.at),
          ]),
        )}
        {older !== 'complete' && older !== 'opening' && (
          <Button
            variant="plain"
            label={older === 'failed' ? 'Earlier changes didn’t load. Try again' : 'Show earlier changes'}
            isBusy={older === 'loading'}
            onPress={() => void session.loadOlder(thread)}
          />
        )}
        {parent
          ? lineOf(id, data.addedBy, 'started the series', [`Repeated: ${dates.span(data.addedAt)}`])
          : lineOf(id, data.addedBy, data.importId ? 'imported it' : 'added it', [dates.span(data.addedAt)])}
      </Card>
    </Section>
  );
}
