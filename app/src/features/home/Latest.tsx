import { feedOf } from '@friends/core/activity/feed';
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

/** The chats that were last written in, and what others did with their groups' tools. */
export function Latest({ groups }: { groups: readonly GroupRow[] }): ReactNode {
  const dates = useDates();
  const chats = useChats().filter(({ latest }) => latest);
  const lines = useLive(
    ({ view, personId, toolsOff }) =>
      groups
        .flatMap((group) => feedOf(view, group, personId, toolsOff.value))
        .filter(({ tool, person }) => tool && person.id !== personId)
        .sort((a, b) => b.at - a.at),
    [groups],
  );
  if (chats.length + lines.length === 0) return null;
  return (
    <Section title="Latest">
      <View style={styles.lists}>
        {chats.length > 0 && <ChatList chats={chats.slice(0, LIMIT)} />}
        {lines.length > 0 && (
          <Card>
            {lines.slice(0, LIMIT).map((line) => (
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
