import { convertibleIn } from '@friends/core/expenses/converting';
import type { Debt } from '@friends/core/expenses/rows';
import type { InGroup } from '@friends/core/groups/access';
import type { ReactNode } from 'react';
import { useLive } from '../../../session/useLive';
import { Card } from '../../../ui/Card';
import { useDialog } from '../../../ui/dialogs';
import { Chevron, Row } from '../../../ui/Row';
import { Tile } from '../../../ui/Tile';
import { useGroup } from '../../groups/useGroups';
import { CONVERSION } from '../categories';
import { ConvertForm } from './ConvertForm';

/** Offers to turn what is owed in each other currency into the group's own. */
export function ConvertDebts({ groupId, payments }: InGroup & { payments: readonly Debt[] }): ReactNode {
  const show = useDialog();
  const to = useGroup(groupId)?.data.currency;
  const foreign = useLive(
    ({ view }) =>
      [...new Set(payments.map(({ currency }) => currency))]
        .filter((currency) => currency !== to)
        .map((currency) => ({ currency, entries: convertibleIn(view, groupId, currency) }))
        .filter(({ entries }) => entries.length > 0),
    [groupId, payments, to],
  );
  if (!to || foreign.length === 0) return null;
  return (
    <Card>
      {foreign.map((owed) => {
        const title = `Convert ${owed.currency} to ${to}`;
        const render = (close: () => void): ReactNode => (
          <ConvertForm groupId={groupId} to={to} close={close} {...owed} />
        );
        return (
          <Row
            key={owed.currency}
            title={title}
            detail="To settle up in one currency"
            leading={<Tile emblem={CONVERSION} />}
            trailing={<Chevron />}
            onPress={() => show({ type: 'custom', title, holdsInput: true, render })}
          />
        );
      })}
    </Card>
  );
}
