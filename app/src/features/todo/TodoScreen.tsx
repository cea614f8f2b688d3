import type { Tool } from '@friends/core/groups/tools';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ComponentType, ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useSignal } from '../../session/useLive';
import { useRemembered } from '../../session/useRemembered';
import { TitleHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { MyCalendarPage } from '../agenda/MyCalendar';
import { TOOLS } from '../groups/emblems';
import { MyListsPage } from '../lists/MyListsPage';
import { useSearchAction } from '../search/useSearchAction';

/** Each shows my own things and all my groups'. */
const PARTS: readonly { tool: Tool; Page: ComponentType }[] = [
  { tool: 'calendar', Page: MyCalendarPage },
  { tool: 'lists', Page: MyListsPage },
];

export function TodoScreen(): ReactNode {
  const go = useGo();
  const toolsOff = useSignal(useSession().toolsOff);
  const search = useSearchAction();
  const planning = { label: 'Planning', icon: CalendarRange, onPress: () => go.to('Planning') };
  const parts = PARTS.filter(({ tool }) => !toolsOff.includes(tool));
  const options = parts.map(({ tool }) => ({ value: tool, label: TOOLS[tool].label }));
  const [chosen, choose] = useRemembered('todo', options);
  const shown = parts.find(({ tool }) => tool === chosen) ?? parts[0];
  return (
    <Screen
      holdsList
      header={
        <>
          <TitleHeader title="To-do" actions={[search, planning]} />
          {shown && <Tabs label="To-do" options={options} value={shown.tool} onChange={choose} />}
        </>
      }
    >
      {shown && <shown.Page />}
    </Screen>
  );
}
