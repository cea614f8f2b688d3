import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, size, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

/** A field that shows its value in words, and opens a sheet to pick another. */
export function PickerField({
  label,
  error,
  value,
  onPress,
}: FieldProps & { value: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        <Text variant="message" style={styles.value}>
          {value}
        </Text>
        <Icon glyph={ChevronDown} color="muted" />
      </Touchable>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.bad },
  value: { flex: 1 },
}));
