import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, size, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  isOn: boolean;
  /** A `button` opens a menu of choices. */
  type: 'checkbox' | 'radio' | 'button';
  onPress: () => void;
}

/** Narrows what a screen shows. It is filled while it does. */
export function FilterChip({ label, isOn, type, onPress }: FilterChipProps): ReactNode {
  const styles = useStyles();
  const color = isOn ? 'background' : 'text';
  return (
    <Touchable
      role={type}
      aria-checked={type === 'button' ? undefined : isOn}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isOn && styles.on]}>
        <Text variant="detail" weight="semibold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {type === 'button' && <Icon glyph={ChevronDown} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: size.target, maxWidth: 240, justifyContent: 'center', borderRadius: radius.pill },
  chip: {
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  on: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
