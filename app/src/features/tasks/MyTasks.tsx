import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSession } from '../../session/contexts';
import { useRemembered } from '../../session/useRemembered';
import type { Option } from '../../ui/Choice';
import { FilterChip } from '../../ui/FilterChip';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useIsWide } from '../../ui/useIsWide';
import { CalendarPane } from '../agenda/MyCalendar';
import { useGroupsWith } from '../groups/useGroups';
import { useLayout } from './LayoutSwitch';
import { TaskViews, VIEWS } from './TaskViews';
import { PERSONAL } from './wording';

const PLACE = 'mine';

function useScopes(): { scopes: Option<string>[]; chosen: string; choose: (scope: string) => void } {
  const { personId } = useSession();
  const groups = useGroupsWith('tasks').map(({ id, data }) => ({ value: id, label: data.name }));
  const scopes = [{ value: '', label: 'All' }, { value: personId, label: PERSONAL }, ...groups];
  const [chosen = '', choose] = useRemembered('tasks/scope', scopes);
  return { scopes, chosen, choose };
}

/** In a wide window it stays a list, and the other layouts open beside it. */
export function MyTasksPage(): ReactNode {
  const { scopes, chosen, choose } = useScopes();
  const [layout] = useLayout(PLACE);
  return (
    <TaskViews groupId={chosen || undefined} place={PLACE} layout={useIsWide() ? 'list' : layout}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label="Tasks of" style={styles.chips}>
          {scopes.map(({ value, label }) => (
            <FilterChip
              key={value}
              type="radio"
              label={label}
              isOn={value === chosen}
              onPress={() => choose(value)}
            />
          ))}
        </View>
      </ScrollView>
    </TaskViews>
  );
}

export function TasksPane(): ReactNode {
  const { scopes, chosen } = useScopes();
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

const styles = StyleSheet.create({ chips: { flexDirection: 'row', gap: 6 } });
