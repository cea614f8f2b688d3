import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, size, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

/** A small button. `about` tells a screen reader which of several alike it is. */
export function Chip({ label, icon, onPress, about }: Action & { about?: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={about ? `${label} ${about}` : label} onPress={onPress} style={styles.target}>
      <View style={styles.chip}>
        {icon && <Icon glyph={icon} size={14} />}
        <Text variant="detail" weight="semibold">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
