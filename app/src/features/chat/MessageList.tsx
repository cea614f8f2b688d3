import type { History } from '@friends/client/types';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import { threadOf } from '@friends/core/chat/views';
import { LegendList } from '@legendapp/list/react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactNode, useCallback } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Chip } from '../../ui/Chip';
import { Loading } from '../../ui/EmptyState';
import { size, space } from '../../ui/theme';
import { NoMessages } from './GroupChats';
import { type Entry, timelineOf } from './timeline';
import { TimelineEntry } from './TimelineEntry';
import { useMarkRead } from './useMarkRead';
import { useStayAtEnd } from './useStayAtEnd';

const PHONE_KEYBOARD = Platform.select({ native: { keyboardShouldPersistTaps: 'handled' } as const });

const keyOf = ({ id }: Entry): string => id;
const isSameEntry = (a: Entry, b: Entry): boolean => JSON.stringify(a) === JSON.stringify(b);

interface MessageListProps {
  chat: ChatRef;
  /** How many messages were sent from this screen. */
  sentCount: number;
  onEdit: (entry: Entry) => void;
}

export function MessageList({ chat, sentCount, onEdit }: MessageListProps): ReactNode {
  const session = useSession();
  const dates = useDates();
  const entries = useLive((live) => timelineOf(live, chat, dates), [chat, dates]);
  const history = useLive((live) => live.history(threadOf(chat)), [chat]);
  const { listRef, isAtEnd, goToEnd, onScroll, onResize } = useStayAtEnd(sentCount);
  useMarkRead(chat, isAtEnd);
  const loadOlder = (): void => void session.loadOlder(threadOf(chat));
  const renderItem = useCallback(
    ({ item }: { item: Entry }) => <TimelineEntry {...item} groupId={chat.groupId} onEdit={onEdit} />,
    [chat.groupId, onEdit],
  );

  if (history === 'opening') return <View style={styles.fill} />;
  if (entries.length === 0) return <NoMessages />;
  return (
    <View role="log" aria-label="Messages" onLayout={onResize} style={styles.fill}>
      <LegendList
        ref={listRef}
        data={entries}
        keyExtractor={keyOf}
        itemsAreEqual={isSameEntry}
        renderItem={renderItem}
        estimatedItemSize={56}
        recycleItems={false}
        alignItemsAtEnd
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onScroll={onScroll}
        ListHeaderComponent={<Older history={history} load={loadOlder} />}
        {...PHONE_KEYBOARD}
        tabIndex={0}
        style={styles.fill}
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && (
        <View style={styles.jump}>
          <Chip label="Latest" icon={ArrowDown} onPress={goToEnd} />
        </View>
      )}
    </View>
  );
}

/** Always the same height, so that the messages under it stay put. */
function Older({ history, load }: { history: History; load: () => void }): ReactNode {
  return (
    <View style={styles.older}>
      {history === 'loading' && <Loading />}
      {history === 'hasOlder' && <Chip label="Show older messages" onPress={load} />}
      {history === 'failed' && <Chip label="Older messages didn’t load · Retry" onPress={load} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: space.md },
  older: { height: size.row, alignItems: 'center', justifyContent: 'center' },
  jump: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
});
