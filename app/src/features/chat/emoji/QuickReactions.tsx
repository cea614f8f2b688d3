import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { radius, size, space, themedStyles } from '../../../ui/theme';
import { EmojiButton, type EmojiChoice } from './EmojiButton';

const QUICK = ['👍', '❤️', '😂', '🎉', '😮', '😢'];

interface QuickReactionsProps extends EmojiChoice {
  quick?: readonly string[];
  onMore: () => void;
}

export function QuickReactions({ quick = QUICK, onMore, ...choice }: QuickReactionsProps): ReactNode {
  const styles = useStyles();
  const { chosen } = choice;
  // One place goes to the margins and one to the last button.
  const usual = quick.slice(0, Math.floor(useWindowDimensions().width / size.target) - 2);
  const offered = chosen && !usual.includes(chosen) ? [...usual.slice(0, -1), chosen] : usual;
  return (
    <View style={styles.quick}>
      <View style={styles.row}>
        {offered.map((emoji) => (
          <EmojiButton key={emoji} emoji={emoji} {...choice} />
        ))}
        <IconButton label="More emoji" icon={Plus} onPress={onMore} />
      </View>
      {choice.onHold && (
        <Text variant="detail" color="muted" centered>
          Tap to react. Hold to send a burst.
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  quick: { gap: space.xs },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
