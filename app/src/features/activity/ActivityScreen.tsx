import type { FeedLine } from '@friends/core/activity/feed';
import { activityThread } from '@friends/core/activity/views';
import { groupBy } from '@friends/core/collections';
import { LegendList } from '@legendapp/list/react-native';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { listColumn, space } from '../../ui/theme';
import { type OfGroup, useGroup } from '../groups/useGroups';
import { FeedRow } from './FeedRow';
import { useFeed, useFeedHistory } from './useFeed';

const SCREENFUL = 15;

type Day = [title: string, lines: FeedLine[]];

export function ActivityScreen({ route }: ScreenProps<'Activity'>): ReactNode {
  const { groupId } = route.params;
  const go = useGo();
  const group = useGroup(groupId);
  if (!group) return <Missing what="group" groupId={groupId} />;
  return (
    <>
      <Header title="Activity" subtitle={group.data.name} onBack={go.back} />
      <Feed group={group} />
    </>
  );
}

function Feed({ group }: OfGroup): ReactNode {
  const session = useSession();
  const dates = useDates();
  const { bottom } = useSafeAreaInsets();
  const lines = useFeed(group);
  const history = useFeedHistory(group.id);
  const days = useMemo(() => [...groupBy(lines, ({ at }) => dates.day(at))], [dates, lines]);
  const loadOlder = (): void => void session.loadOlder(activityThread(group.id));

  // A page can fold into a line or two, and then there is nothing to scroll to its end.
  const needsMore = lines.length < SCREENFUL && history === 'hasOlder';
  useEffect(() => {
    if (needsMore) void session.loadOlder(activityThread(group.id));
  }, [group.id, needsMore, session]);

  if (lines.length === 0 && history === 'complete')
    return (
      <EmptyState
        emblems={[{ icon: Clock, hue: 'amber' }]}
        title="Nothing yet"
        body="New people, plans and photos are listed here."
      />
    );
  return (
    <LegendList
      data={days}
      keyExtractor={titleOf}
      renderItem={renderDay}
      recycleItems={false}
      onEndReached={loadOlder}
      ListFooterComponent={
        <View style={[styles.column, { paddingBottom: bottom + space.gutter }]}>
          {(history === 'opening' || history === 'loading') && <Loading />}
          {history === 'hasOlder' && <Button variant="plain" label="Show older" onPress={loadOlder} />}
          {history === 'failed' && (
            <>
              <Text color="muted" centered>
                Older activity didn’t load. Check your connection.
              </Text>
              <Button variant="plain" label="Try again" onPress={loadOlder} />
            </>
          )}
        </View>
      }
      tabIndex={0}
      style={styles.list}
    />
  );
}

const titleOf = ([title]: Day): string => title;
const renderDay = ({ item }: { item: Day }): ReactNode => <DayOfFeed day={item} />;

function DayOfFeed({ day: [title, lines] }: { day: Day }): ReactNode {
  const dates = useDates();
  return (
    <View style={styles.column}>
      <Section title={title}>
        <Card>
          {lines.map((line) => (
            <FeedRow key={line.id} line={line} detail={dates.time(line.at)} />
          ))}
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  column: { ...listColumn, paddingHorizontal: space.gutter, paddingTop: space.gutter },
});
