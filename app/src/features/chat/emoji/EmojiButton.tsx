import type { ReactNode } from 'react';
import { Text } from '../../../ui/Text';
import { radius, size, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

export interface EmojiChoice {
  chosen?: string;
  onPick: (emoji: string) => void;
  onHold?: (emoji: string) => void;
}

export function EmojiButton({
  emoji,
  label,
  chosen,
  onPick,
  onHold,
}: EmojiChoice & { emoji: string; label?: string }): ReactNode {
  const styles = useStyles();
  const isChosen = emoji === chosen;
  return (
    <Touchable
      aria-label={isChosen ? `${label ?? emoji}, chosen` : label}
      onPress={() => onPick(emoji)}
      onLongPress={onHold && (() => onHold(emoji))}
      style={[styles.button, isChosen && styles.chosen]}
    >
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chosen: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.softAccent },
  emoji: { fontSize: 26, lineHeight: 34, userSelect: 'none' },
}));
