import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import type { Entry } from './timeline';
import { DELETED_TEXT } from './wording';

const INKS = { mine: 'onAccent', theirs: 'text', refused: 'text', deleted: 'muted' } as const;

function lookOf({ isDeleted, notSent, isMine }: Entry): keyof typeof INKS {
  if (isDeleted) return 'deleted';
  if (notSent) return 'refused';
  return isMine ? 'mine' : 'theirs';
}

export function Bubble({ entry, onLongPress }: { entry: Entry; onLongPress?: () => void }): ReactNode {
  const styles = useStyles();
  const look = lookOf(entry);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onLongPress}
      style={[styles.bubble, styles[look]]}
    >
      <Text variant="message" color={INKS[look]}>
        {entry.isDeleted ? DELETED_TEXT : entry.text}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: 20,
    borderWidth: 1,
    cursor: 'auto',
  },
  mine: { borderColor: colors.accent, backgroundColor: colors.accent },
  theirs: { borderColor: colors.line, backgroundColor: colors.surface },
  refused: { borderColor: colors.bad, borderStyle: 'dashed', backgroundColor: colors.surface },
  deleted: { borderColor: colors.line },
}));
