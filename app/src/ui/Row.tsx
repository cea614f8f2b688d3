import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Color, radius, size, space } from './theme';
import { Touchable } from './Touchable';

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  detail?: string;
  /** Cuts title and detail short, for a preview of something that opens. */
  maxLines?: number;
  color?: Color;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls of their own, which can't sit inside the row's button. */
  controls?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  detail,
  maxLines,
  color,
  leading,
  trailing,
  controls,
  onPress,
  ...access
}: RowProps): ReactNode {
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
        <Touchable {...access} onPress={onPress} style={styles.main}>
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

const styles = StyleSheet.create({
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
  words: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.md },
});
