import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Color, radius, size, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  detail?: ReactNode;
  /** Cuts title and detail short, for a preview of something that opens. */
  maxLines?: number;
  color?: Color;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls of their own, which can't sit inside the row's button. */
  controls?: ReactNode;
  /** What it opens is open beside the list. */
  isCurrent?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Row({
  title,
  detail,
  maxLines,
  color,
  leading,
  trailing,
  controls,
  isCurrent,
  onPress,
  ...access
}: RowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="row" color={color} numberOfLines={maxLines}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted" numberOfLines={maxLines}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...access}
          aria-current={isCurrent}
          onPress={onPress}
          style={[styles.main, isCurrent && styles.current]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {controls ? <View style={styles.controls}>{controls}</View> : null}
    </View>
  );
}

export function Chevron(): ReactNode {
  return <Icon glyph={ChevronRight} color="muted" />;
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  current: { backgroundColor: colors.softAccent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  words: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.md },
}));
