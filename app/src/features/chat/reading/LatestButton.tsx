import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useLive, useSignal } from '../../../session/useLive';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { radius, size, space, themedStyles, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { summaryOf } from '../useChats';
import { useReading } from './Reading';

/** Counts the unread messages below. It spins while a far message loads, and a press gives that up. */
export function LatestButton(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const reading = useReading();
  const isSeeking = useSignal(reading.isSeeking);
  const unread = useLive((session) => summaryOf(session, reading.chat)?.unread ?? 0, [reading]);
  return (
    <Touchable
      aria-label={unread > 0 ? `Latest, ${unread} unread` : 'Latest'}
      aria-busy={isSeeking}
      onPress={() => reading.showLatest()}
      style={styles.button}
    >
      {isSeeking ? (
        <ActivityIndicator aria-hidden color={colors.muted} />
      ) : (
        <Icon glyph={ArrowDown} size={16} />
      )}
      <Text variant="detail" weight="semibold">
        Latest
      </Text>
      <Badge count={unread} of="unread" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    bottom: space.sm,
    end: space.gutter,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
