import type { ReactNode } from 'react';
import type { Action } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { radius, space, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

/** Always with an icon, for a child who can't read yet. */
export function BigButton({ label, icon, onPress }: Required<Action>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon glyph={icon} size={30} color="onAccent" />
      <Text variant="title" color="onAccent" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  label: { flexShrink: 1 },
}));
