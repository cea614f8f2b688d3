import { pinMessage } from '@friends/core/chat/pins';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRun } from '../../session/useRun';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { column, size, space, themedStyles } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';
import { type Reading, useReading } from './reading/Reading';
import { useMayWrite } from './useChats';
import { PIN_EMBLEM, usePins } from './usePins';

/** The latest pin, above the messages. */
export function PinBar(): ReactNode {
  const styles = useStyles();
  const reading = useReading();
  const show = useDialog();
  const [latest, ...others] = usePins(reading.chat.groupId, reading.chat.chatId);
  if (!latest) return null;
  const showAll = (): void =>
    show({
      type: 'custom',
      title: 'Pinned messages',
      render: (close) => <PinList reading={reading} close={close} />,
    });
  return (
    <View style={styles.bar}>
      <View style={styles.column}>
        <Touchable
          aria-label={`Pinned: ${latest.gist}`}
          onPress={() => reading.show(latest.sort)}
          style={styles.pin}
        >
          <Icon glyph={PIN_EMBLEM.icon} size={16} color="accentText" />
          <Text numberOfLines={1} style={styles.words}>
            {latest.gist}
          </Text>
          {others.length > 0 && <Text variant="detail" color="muted">{`+${others.length}`}</Text>}
        </Touchable>
        <IconButton label="Pinned messages" icon={List} variant="quiet" onPress={showAll} />
      </View>
    </View>
  );
}

function PinList({ reading, close }: { reading: Reading; close: () => void }): ReactNode {
  const { groupId, chatId } = reading.chat;
  const run = useRun();
  const pins = usePins(groupId, chatId);
  const mayWrite = useMayWrite(groupId);

  function unpin(messageId: string): void {
    const set = (isPinned: boolean): boolean => run(pinMessage, { groupId, messageId, isPinned });
    close();
    if (set(false)) showToast('Unpinned', () => set(true));
  }

  if (pins.length === 0) return <Text color="muted">Nothing is pinned. Pin a message from its options.</Text>;
  return (
    <Card>
      {pins.map(({ messageId, sort, gist, byline }) => (
        <Row
          key={messageId}
          title={gist}
          detail={byline}
          maxLines={2}
          controls={mayWrite && <Chip label="Unpin" about={gist} onPress={() => unpin(messageId)} />}
          onPress={() => {
            close();
            reading.show(sort);
          }}
        />
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  column: { ...column, flexDirection: 'row', paddingEnd: 6 },
  pin: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: 20,
  },
  words: { flex: 1 },
}));
