import { useIsOffline } from '../../session/useIsOffline';
import type { ApiError } from '@friends/core/api/endpoint';
import { fullTitleOf } from '@friends/core/chat/place';
import { chatPath } from '@friends/core/paths';
import type { Query } from '@friends/core/search/match';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { size, space, useTheme } from '../../ui/theme';
import { Marked, ResultRow } from './ResultRow';
import type { FoundMessage, FoundMessages } from './useMessageSearch';

interface MessageResultsProps extends FoundMessages {
  query: Query;
  /** For a search across chats. */
  showsChat: boolean;
}

export function MessageResults({
  found,
  status,
  failure,
  findMore,
  retry,
  ...row
}: MessageResultsProps): ReactNode {
  const { colors } = useTheme();
  if (found.length === 0 && status === 'complete' && !failure) return null;
  return (
    <Section title="Messages">
      {failure && (
        <OnlyOnDevice failure={failure} isEmpty={found.length === 0 && status === 'complete'} retry={retry} />
      )}
      {found.length > 0 && (
        <Card>
          {found.map((message) => (
            <MessageRow key={`${message.groupId}/${message.id}`} message={message} {...row} />
          ))}
        </Card>
      )}
      {status === 'searching' && (
        <View role="status" style={styles.searching}>
          <ActivityIndicator aria-hidden color={colors.muted} />
          <Text color="muted">Searching older messages…</Text>
        </View>
      )}
      {status === 'hasMore' && <Button variant="plain" label="Search further back" onPress={findMore} />}
    </Section>
  );
}

function OnlyOnDevice({
  failure,
  isEmpty,
  retry,
}: {
  failure: ApiError;
  isEmpty: boolean;
  retry: () => void;
}): ReactNode {
  const isOffline = useIsOffline();
  const outcome = isEmpty
    ? 'No message on this device matches.'
    : 'Only messages on this device were searched.';
  const advice = isOffline
    ? 'The rest follow when you are back online.'
    : failure === 'too_large'
      ? 'For the rest, search one group at a time.'
      : undefined;
  return (
    <View role="status" style={styles.note}>
      <Icon glyph={CloudOff} size={16} color="muted" />
      <Text variant="detail" color="muted" style={styles.fill}>
        {`${outcome} ${advice ?? 'The server couldn’t search the rest.'}`}
      </Text>
      {!advice && <Chip label="Try again" onPress={retry} />}
    </View>
  );
}

type MessageRowProps = Pick<MessageResultsProps, 'query' | 'showsChat'> & { message: FoundMessage };

function MessageRow({ message, query, showsChat }: MessageRowProps): ReactNode {
  const { chat, author, sort, at, text } = message;
  const { personId } = useSession();
  const go = useGo();
  const dates = useDates();
  const where = showsChat && chat.other?.id !== author.id ? [fullTitleOf(chat)] : [];
  return (
    <ResultRow
      leading={<Avatar person={author} />}
      onPress={() => go.toPath(chatPath(chat.groupId, chat.chatId, sort))}
    >
      <View style={styles.caption}>
        <Text variant="detail" weight="semibold" color="muted" numberOfLines={1} style={styles.fill}>
          {[author.id === personId ? 'You' : author.name, ...where].join(' · ')}
        </Text>
        <Text variant="detail" color="muted">
          {dates.stamp(at)}
        </Text>
      </View>
      <Marked variant="body" query={query} text={text} />
    </ResultRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caption: { flexDirection: 'row', gap: space.sm },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingBottom: space.md },
  searching: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});
