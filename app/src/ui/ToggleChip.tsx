import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, size, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface ToggleChipProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A small checkbox in the shape of a chip. */
export function ToggleChip({ label, isOn, onChange }: ToggleChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.target}>
      <View style={[styles.chip, isOn && styles.on]}>
        {isOn && <Icon glyph={Check} size={14} color="accentText" />}
        <Text variant="detail" weight="semibold" color={isOn ? 'accentText' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.pill },
  chip: {
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.softAccent },
}));
