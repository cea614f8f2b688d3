import type { ReactNode } from 'react';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TitleHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Agenda } from '../agenda/Agenda';
import { EventPage } from '../events/EventScreen';
import { useNewEvent } from '../events/useNewEvent';
import { useUpcomingPlans } from '../events/usePlans';
import { TOOLS } from '../groups/emblems';
import { useSearchAction } from '../search/useSearchAction';

export function TodoScreen(): ReactNode {
  const session = useSession();
  const go = useGo();
  const plans = useUpcomingPlans();
  const newEvent = useNewEvent();
  const search = useSearchAction();
  return (
    <Screen
      header={
        <TitleHeader
          title="To-do"
          actions={[
            search,
            newEvent !== undefined && { label: 'New event', icon: CalendarPlus, onPress: newEvent },
          ]}
        />
      }
      onRefresh={() => session.refresh()}
    >
      <Agenda plans={plans} showsGroup />
      {plans.length === 0 && (
        <EmptyState
          emblems={[TOOLS.tasks]}
          title="Nothing ahead"
          body="What is planned in all your groups gathers here."
        >
          {newEvent ? (
            <Button label="Plan an event" onPress={newEvent} />
          ) : (
            <Button label="Create a group" onPress={() => go.to('NewGroup')} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}

/** Beside the list in a wide window. */
export function NextPlan(): ReactNode {
  const [plan] = useUpcomingPlans();
  if (!plan)
    return (
      <EmptyState emblems={[TOOLS.calendar]} title="No plans yet" body="Your next event will open here." />
    );
  return <EventPage plan={plan} />;
}
