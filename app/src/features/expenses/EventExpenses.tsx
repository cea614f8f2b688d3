import { type Guest, headCount } from '@friends/core/events/guests';
import type { PlanRef } from '@friends/core/events/views';
import { entriesOf } from '@friends/core/expenses/ledger';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { Card } from '../../ui/Card';
import { Chevron, Row } from '../../ui/Row';
import { ShowMore } from '../../ui/ShowMore';
import { Tile } from '../../ui/Tile';
import { TOOLS } from '../groups/emblems';
import { useGroupsWith } from '../groups/useGroups';
import { EntryRow } from './EntryList';
import { usePeople } from './useLedger';

/** One date's bills, and the way to add another, if its group has that tool. */
export function EventExpenses({ guests, ...ref }: PlanRef & { guests: readonly Guest[] }): ReactNode {
  const { groupId, eventId, occurrence } = ref;
  const go = useGo();
  const [group] = useGroupsWith('expenses', groupId);
  const people = usePeople(groupId);
  const bills = useLive(
    ({ view }) =>
      entriesOf(
        view,
        groupId,
        ({ forEvent, isDeleted }) =>
          !isDeleted && forEvent?.eventId === eventId && forEvent.occurrence === occurrence,
      ),
    [eventId, groupId, occurrence],
  );
  const going = headCount(guests);
  if (!group) return null;
  return (
    <ShowMore items={bills}>
      {(shown) => (
        <Card>
          <Row
            title="Add an expense"
            detail={going > 1 ? `Split between the ${going} going` : 'Share what it cost'}
            leading={<Tile emblem={TOOLS.expenses} />}
            trailing={<Chevron />}
            onPress={() => go.to('NewExpense', ref)}
          />
          {shown.map((entry) => (
            <EntryRow key={entry.id} groupId={groupId} entry={entry} people={people} />
          ))}
        </Card>
      )}
    </ShowMore>
  );
}
