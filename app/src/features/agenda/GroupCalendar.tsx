import { Event } from '@friends/core/events/rows';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { DATE_POLL } from '../datePolls/emblem';
import { PollList, usePolls } from '../datePolls/PollList';
import { TOOLS } from '../groups/emblems';
import type { OfGroup } from '../groups/useGroups';
import { Calendar } from './Calendar';
import { useOutlook } from './useAgenda';

export function GroupCalendar({ group }: OfGroup): ReactNode {
  const groupId = group.id;
  const go = useGo();
  const outlook = useOutlook(groupId);
  const polls = usePolls(groupId);
  const hasEvents = useLive(({ view }) => view.list(Event, group.space).length > 0, [group.space]);
  const plan = (start?: string): void => go.to('NewEvent', { groupId, ...(start && { start }) });
  const pollButton = (
    <Button
      variant="secondary"
      label="Find a date together"
      icon={DATE_POLL.icon}
      onPress={() => go.to('NewDatePoll', { groupId })}
    />
  );

  return (
    <>
      <PollList polls={polls} />
      {hasEvents ? (
        <>
          <Calendar outlook={outlook} name="group" initial="month" addLabel="Plan an event" onAdd={plan} />
          {pollButton}
        </>
      ) : (
        <EmptyState
          emblems={[TOOLS.calendar]}
          title="No events yet"
          body="Pick a day, and everyone can say whether they are coming. Or offer a few, and see which suits most."
        >
          <Button label="Plan an event" icon={Plus} onPress={() => plan()} />
          {pollButton}
        </EmptyState>
      )}
    </>
  );
}
