import type { ReactNode } from 'react';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useIsWide } from '../../ui/useIsWide';
import { CalendarPane } from '../agenda/MyCalendar';
import { ScopeChips, useScopes } from '../groups/ScopeChips';
import { useLayout } from './LayoutSwitch';
import { TaskViews, VIEWS } from './TaskViews';

const PLACE = 'mine';

/** In a wide window it stays a list, and the other layouts open beside it. */
export function MyTasksPage(): ReactNode {
  const { chosen } = useScopes('tasks');
  const [layout] = useLayout(PLACE);
  return (
    <TaskViews groupId={chosen || undefined} place={PLACE} layout={useIsWide() ? 'list' : layout}>
      <ScopeChips tool="tasks" />
    </TaskViews>
  );
}

export function TasksPane(): ReactNode {
  const { scopes, chosen } = useScopes('tasks');
  const [layout] = useLayout(PLACE);
  if (layout === 'list') return <CalendarPane />;
  const Shown = VIEWS[layout];
  const subtitle = scopes.find(({ value }) => value === chosen)?.label;
  return (
    <Screen holdsList={layout === 'board'} header={<Header title="Tasks" subtitle={subtitle} />}>
      <Shown key={chosen} groupId={chosen || undefined} />
    </Screen>
  );
}
