import type { AgendaEntry } from '@friends/core/agenda/entries';
import { groupBy } from '@friends/core/collections';
import { LegendList } from '@legendapp/list/react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { Button } from '../../ui/Button';
import { CardSlice } from '../../ui/CardSlice';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { listColumn, space } from '../../ui/theme';
import { PollList } from '../datePolls/PollList';
import { useNewEvent } from '../events/useNewEvent';
import { TOOLS } from '../groups/emblems';
import { EntryRow } from './EntryList';
import { PlanningFilters } from './PlanningFilters';
import { type PlanningFilter, usePlanning } from './usePlanning';

interface Line {
  entry: AgendaEntry;
  day: string;
  isFirst: boolean;
  isLast: boolean;
}

/** What began earlier and still goes on is listed under today. */
function linesOf(entries: readonly AgendaEntry[], today: string): Line[] {
  const byDay = groupBy(entries, ({ when }) => (when.firstDay < today ? today : when.firstDay));
  return [...byDay].flatMap(([day, within]) =>
    within.map((entry, index) => ({ entry, day, isFirst: index === 0, isLast: index === within.length - 1 })),
  );
}

export function PlanningScreen(): ReactNode {
  const go = useGo();
  const dates = useDates();
  const { bottom } = useSafeAreaInsets();
  const newEvent = useNewEvent();
  const [filter, setFilter] = useState<PlanningFilter>({});
  const { polls, entries, clashes, isComplete, loadMore } = usePlanning(filter);
  const lines = useMemo(() => linesOf(entries, dates.today), [dates.today, entries]);

  function draw({ item: { entry, day, isFirst, isLast } }: { item: Line }): ReactNode {
    return (
      <View style={[styles.column, isLast && styles.last]}>
        {isFirst && (
          <Heading level={2} style={styles.day}>
            {dates.date(day)}
          </Heading>
        )}
        <CardSlice isFirst={isFirst} isLast={isLast}>
          <EntryRow entry={entry} day={day} clashes={clashes} showsGroup />
        </CardSlice>
      </View>
    );
  }

  function drawEnd(): ReactNode {
    if (!isComplete) return <Loading />;
    if (polls.length + entries.length > 0)
      return (
        <Text variant="detail" color="muted" centered>
          That’s all. What repeats is listed for a year ahead.
        </Text>
      );
    return Object.values(filter).some(Boolean) ? (
      <EmptyState
        emblems={[TOOLS.calendar]}
        title="Nothing like that ahead"
        body="No plan passes these filters."
      >
        <Button variant="secondary" label="Show everything" onPress={() => setFilter({})} />
      </EmptyState>
    ) : (
      <EmptyState
        emblems={[TOOLS.calendar]}
        title="Nothing ahead"
        body="What is planned in all your groups gathers here."
      >
        {newEvent && <Button label="Plan an event" onPress={newEvent} />}
      </EmptyState>
    );
  }

  return (
    <Screen
      holdsList
      header={
        <Header
          title="Planning"
          onBack={go.back}
          actions={[newEvent !== undefined && { label: 'New event', icon: CalendarPlus, onPress: newEvent }]}
        />
      }
    >
      <PlanningFilters filter={filter} onChange={setFilter} />
      <View role="group" aria-label="What lies ahead" style={styles.list}>
        <LegendList
          recycleItems={false}
          key={JSON.stringify(filter)}
          data={lines}
          extraData={clashes}
          renderItem={draw}
          keyExtractor={({ entry }) => entry.key}
          estimatedItemSize={80}
          maintainVisibleContentPosition={false}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          ListHeaderComponent={
            <View style={[styles.column, polls.length > 0 && styles.polls]}>
              <PollList polls={polls} showsGroup />
            </View>
          }
          ListFooterComponent={<View style={[styles.column, styles.end]}>{drawEnd()}</View>}
          contentContainerStyle={{ paddingBottom: bottom + space.gutter }}
          style={styles.list}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  column: { ...listColumn, paddingHorizontal: space.gutter },
  polls: { paddingVertical: space.sm },
  day: { paddingTop: space.sm, paddingBottom: 10 },
  last: { paddingBottom: space.md },
  end: { paddingTop: space.md },
});
