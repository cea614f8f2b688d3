import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../session/useDates';
import { Avatar } from '../../ui/Avatar';
import { ErrorText } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { wordError } from '../../wording/errors';
import { NotSentActions } from '../sync/NotSentActions';
import { Bubble } from './Bubble';
import type { Entry } from './timeline';
import { useMessageMenu } from './useMessageMenu';

const AVATAR = 28;
const DELIVERY = {
  pending: { label: 'Pending', icon: Clock },
  sent: { label: 'Sent', icon: Check },
} as const;

interface EntryProps extends Entry {
  groupId: string;
  onEdit: (entry: Entry) => void;
}

export const TimelineEntry = memo(function TimelineEntry(props: EntryProps): ReactNode {
  return (
    <View role="article" style={styles.entry}>
      {props.day !== undefined && (
        <Text variant="detail" weight="semibold" color="muted" centered style={styles.day}>
          {props.day}
        </Text>
      )}
      {props.isNotice ? (
        <Text variant="detail" color="muted" centered style={styles.notice}>
          {props.text}
        </Text>
      ) : (
        <Message {...props} />
      )}
    </View>
  );
});

function Message({ groupId, onEdit, ...entry }: EntryProps): ReactNode {
  const { isMine, notSent, delivery, isEdited } = entry;
  const time = useDates().time(entry.at);
  const edit = (): void => onEdit(entry);
  const showMenu = useMessageMenu(groupId, entry, edit);
  const hasMenu = !entry.isDeleted && !notSent;
  const caption = [styles.caption, isMine && styles.mine];
  return (
    <>
      {entry.startsRun && (
        <View style={[caption, styles.runStart]}>
          <Text variant="detail" color="muted" numberOfLines={1}>
            {isMine ? time : `${entry.authorName} · ${time}`}
          </Text>
        </View>
      )}
      <View style={[styles.line, isMine && styles.mine]}>
        {!isMine && (
          <View style={styles.avatar}>
            {entry.endsRun && (
              <Avatar person={{ id: entry.authorId, name: entry.authorName }} size={AVATAR} />
            )}
          </View>
        )}
        <Bubble entry={entry} showMenu={hasMenu ? showMenu : undefined} />
      </View>
      {(delivery ?? isEdited) && (
        <View style={caption}>
          {isEdited && (
            <Text variant="detail" color="muted">
              Edited
            </Text>
          )}
          {delivery && (
            <>
              <Icon glyph={DELIVERY[delivery].icon} size={13} color="muted" />
              <Text variant="detail" color="muted">
                {DELIVERY[delivery].label}
              </Text>
            </>
          )}
        </View>
      )}
      {notSent && (
        <View style={styles.notSent}>
          <ErrorText error={`Not sent. ${wordError(notSent.refusal)}`} />
          <NotSentActions entry={notSent} onEdit={edit} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { width: '100%', maxWidth: size.column, marginHorizontal: 'auto', paddingHorizontal: space.gutter },
  day: { paddingTop: space.gutter, paddingBottom: space.xs },
  notice: { paddingVertical: 6 },
  line: { flexDirection: 'row', paddingVertical: 2 },
  mine: { justifyContent: 'flex-end' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingStart: AVATAR + space.sm + space.md,
    paddingEnd: space.xs,
  },
  runStart: { paddingTop: space.sm },
  avatar: { width: AVATAR, marginEnd: space.sm, justifyContent: 'flex-end' },
  notSent: { alignSelf: 'flex-end', maxWidth: '100%', paddingTop: space.xs },
});
