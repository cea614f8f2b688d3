import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ChipShape } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles } from './theme';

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
    <ChipShape
      role={type}
      aria-checked={type === 'button' ? undefined : isOn}
      onPress={onPress}
      style={[styles.chip, isOn && styles.on]}
    >
      <Text variant="detail" weight="semibold" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {type === 'button' && <Icon glyph={ChevronDown} size={14} color={color} />}
    </ChipShape>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chip: { maxWidth: 240 },
  on: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
