import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from '../../ui/Icon';
import { Chevron } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { type Color, radius, size, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function CardFrame({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={[styles.frame, styles.full]}>
      {children}
    </View>
  );
}

interface CardHeadProps {
  tile: ReactNode;
  title: string;
  titleColor?: Color;
  detail: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** More lines. */
  children?: ReactNode;
}

/** A card's top, which opens what it shows. */
export function CardHead({
  tile,
  title,
  titleColor,
  detail,
  children,
  ...presses
}: CardHeadProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...presses} style={styles.head}>
      {tile}
      <View style={styles.headWords}>
        <Text variant="row" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {detail}
        </Text>
        {children}
      </View>
      <Chevron />
    </Touchable>
  );
}

/** In place of a card that can't be shown. */
export function CardNote({ icon, text }: { icon: Glyph; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.note]}>
      <Icon glyph={icon} size={16} color="muted" />
      <Text color="muted" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    maxWidth: '100%',
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  full: { width: size.chatCard },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  headWords: { flex: 1 },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  words: { flexShrink: 1 },
}));
