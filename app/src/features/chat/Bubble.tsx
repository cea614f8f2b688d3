import { DELETED_TEXT } from '@friends/core/chat/gist';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { Entry } from './timeline';

const INKS = { mine: 'onAccent', theirs: 'text', refused: 'text', deleted: 'muted' } as const;

function lookOf({ isDeleted, notSent, isMine }: Entry): keyof typeof INKS {
  if (isDeleted) return 'deleted';
  if (notSent) return 'refused';
  return isMine ? 'mine' : 'theirs';
}

/** A tap, a long press and the Enter key all open the menu. */
export function Bubble({ entry, showMenu }: { entry: Entry; showMenu?: () => void }): ReactNode {
  const styles = useStyles();
  const look = lookOf(entry);
  const style = [styles.bubble, styles[look]];
  const words = (
    <Text variant="message" color={INKS[look]}>
      {entry.isDeleted ? DELETED_TEXT : entry.text}
    </Text>
  );
  if (!showMenu) return <View style={style}>{words}</View>;
  return (
    <Touchable
      accessibilityHint="Shows the message’s options"
      onPress={showMenu}
      onLongPress={showMenu}
      style={style}
    >
      {words}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: 20,
    borderWidth: 1,
  },
  mine: { borderColor: colors.accent, backgroundColor: colors.accent },
  theirs: { borderColor: colors.line, backgroundColor: colors.surface },
  refused: { borderColor: colors.bad, borderStyle: 'dashed', backgroundColor: colors.surface },
  deleted: { borderColor: colors.line },
}));
