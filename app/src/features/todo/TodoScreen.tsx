import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { Header, TitleHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useIsWide } from '../../ui/useIsWide';
import { Calendar } from '../agenda/Calendar';
import { Upcoming } from '../agenda/Upcoming';
import { useOutlook } from '../agenda/useAgenda';
import { useNewEvent } from '../events/useNewEvent';
import { useSearchAction } from '../search/useSearchAction';

export function TodoScreen(): ReactNode {
  const session = useSession();
  const go = useGo();
  const outlook = useOutlook();
  const search = useSearchAction();
  const planning = { label: 'Planning', icon: CalendarRange, onPress: () => go.to('Planning') };
  return (
    <Screen
      header={<TitleHeader title="To-do" actions={[search, planning]} />}
      onRefresh={() => session.refresh()}
    >
      {useIsWide() ? <Upcoming outlook={outlook} /> : <MyCalendar />}
    </Screen>
  );
}

/** Beside the list in a wide window. */
export function CalendarPane(): ReactNode {
  return (
    <Screen header={<Header title="Calendar" />}>
      <MyCalendar omitsList />
    </Screen>
  );
}

function MyCalendar({ omitsList }: { omitsList?: boolean }): ReactNode {
  return (
    <Calendar
      outlook={useOutlook()}
      name="mine"
      initial={omitsList ? 'month' : 'list'}
      omitsList={omitsList}
      addLabel="New event"
      onAdd={useNewEvent()}
    />
  );
}
