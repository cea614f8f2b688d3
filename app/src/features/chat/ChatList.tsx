import type { ChatSummary } from '@friends/core/chat/views';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Chevron, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Tile } from '../../ui/Tile';
import { PURPOSES } from '../groups/emblems';
import { wordMessage } from './wording';

export function ChatList({ chats }: { chats: readonly ChatSummary[] }): ReactNode {
  return (
    <Card>
      {chats.map((chat) => (
        <ChatRow key={chat.chatId} {...chat} />
      ))}
    </Card>
  );
}

function ChatRow({ groupId, chatId, group, title, latest, unread }: ChatSummary): ReactNode {
  const go = useGo();
  const dates = useDates();
  const preview = useLive((session) => (latest ? wordMessage(session, latest) : 'Say hello'), [latest]);
  return (
    <Row
      title={title}
      detail={preview}
      maxLines={1}
      leading={<Tile emblem={PURPOSES[group.data.purpose]} />}
      trailing={
        latest ? (
          <View style={styles.status}>
            <Text variant="detail" color="muted">
              {latest.pending ? 'Pending' : dates.stamp(latest.data.at)}
            </Text>
            <Badge count={unread} of="unread" />
          </View>
        ) : (
          <Chevron />
        )
      }
      onPress={() => go.to('Chat', { groupId, chatId })}
    />
  );
}

const styles = StyleSheet.create({ status: { alignSelf: 'stretch', alignItems: 'flex-end', gap: 2 } });
