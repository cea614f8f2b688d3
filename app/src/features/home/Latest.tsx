import type { Session } from '@friends/client/types';
import { doneByOthers, type FeedLine } from '@friends/core/activity/feed';
import { activityThread } from '@friends/core/activity/views';
import type { GroupRow } from '@friends/core/groups/rows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { space } from '../../ui/theme';
import { FeedRow } from '../activity/FeedRow';
import { ChatList } from '../chat/ChatList';
import { useChats } from '../chat/useChats';

const LIMIT = 3;

/** Undefined until every group's page is read from disk, so that Home is drawn again once and not for each. */
function linesFor(session: Session, groups: readonly GroupRow[]): FeedLine[] | undefined {
  const { view, personId, toolsOff } = session;
  if (groups.map(({ id }) => session.history(activityThread(id))).includes('opening')) return undefined;
  return doneByOthers(view, groups, personId, toolsOff.value, LIMIT);
}

/** The chats that were last written in, and what others did with their groups' tools. */
export function Latest({ groups }: { groups: readonly GroupRow[] }): ReactNode {
  const dates = useDates();
  const chats = useChats().filter(({ latest }) => latest);
  const done = useLive((session) => linesFor(session, groups), [groups]);
  const lines = done ?? [];
  if (chats.length + lines.length === 0) return null;
  return (
    <Section title="Latest">
      <View aria-busy={!done} style={styles.lists}>
        {chats.length > 0 && <ChatList chats={chats.slice(0, LIMIT)} />}
        {lines.length > 0 && (
          <Card>
            {lines.map((line) => (
              <FeedRow
                key={line.id}
                line={line}
                detail={`${line.group.data.name} · ${dates.stamp(line.at)}`}
              />
            ))}
          </Card>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ lists: { gap: space.md } });
