import type { Session } from '@friends/client/types';
import type { MessageRow } from '@friends/core/chat/rows';
import { readersOf } from '@friends/core/chat/views';
import { isPairHome } from '@friends/core/homes';
import { homeOf } from '@friends/core/sync/space';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Forward from 'lucide-react-native/icons/forward';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useLive } from '../../../session/useLive';
import { type Glyph, Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import type { Entry } from '../reading/timeline';
import { shortNameIn } from '../wording';

/** The small print under a message: forwarded, edited, pending, sent or seen. */
export function Delivery({ message, isMine, isLastSent, style }: Entry & { style: ViewStyle }): ReactNode {
  const { edited, forwarded, deleted } = message.data;
  // A reaction or a vote changes the row too, and is not what "Pending" would be taken to mean.
  const isPending = message.pending === 'new' || (message.pending && (deleted ?? (isMine && edited)));
  const showsReaders = isLastSent && !isPending && !deleted;
  if (!edited && !forwarded && !isPending && !showsReaders) return null;
  return (
    <View style={[styles.line, isMine && styles.mine, style]}>
      {forwarded && <Note icon={Forward} words="Forwarded" />}
      {edited && <Note words="Edited" />}
      {isPending && <Note icon={Clock} words="Pending" />}
      {showsReaders && <SentOrSeen message={message} />}
    </View>
  );
}

function wordReaders(session: Session, message: MessageRow): string {
  const readers = readersOf(session.view, message);
  const seen = readers.filter(({ hasSeen }) => hasSeen);
  if (seen.length > 1 && seen.length === readers.length) return 'everyone';
  if (seen.length > 2) return `${seen.length} of ${readers.length}`;
  return seen.map(({ personId }) => shortNameIn(session, homeOf(message.space), personId)).join(' and ');
}

function SentOrSeen({ message }: { message: MessageRow }): ReactNode {
  const readers = useLive((session) => wordReaders(session, message), [message]);
  return readers ? (
    <Note icon={CheckCheck} words={isPairHome(homeOf(message.space)) ? 'Seen' : `Seen by ${readers}`} />
  ) : (
    <Note icon={Check} words="Sent" />
  );
}

function Note({ icon, words }: { icon?: Glyph; words: string }): ReactNode {
  return (
    <>
      {icon && <Icon glyph={icon} size={13} color="muted" />}
      <Text variant="detail" color="muted" numberOfLines={1} style={styles.words}>
        {words}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  mine: { justifyContent: 'flex-end' },
  words: { flexShrink: 1 },
});
