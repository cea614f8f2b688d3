import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useDevice } from '../../session/contexts';
import { Chip } from '../../ui/Chip';
import { Field, type ValueFieldProps } from '../../ui/Field';
import { useTheme } from '../../ui/theme';

const FORMAT = { timeZone: 'UTC', hour: 'numeric', minute: '2-digit' } as const;

/** Picks a time of day, such as `22:00`, with the system's own picker. */
export function TimeField({ label, value, onChange }: ValueFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { languageTag } = useDevice().locale;
  const picker = {
    mode: 'time',
    value: new Date(`2000-01-01T${value}:00Z`),
    timeZoneName: FORMAT.timeZone,
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
  } as const;
  return (
    <Field label={label}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          display="compact"
          accessibilityLabel={label}
          accentColor={colors.accent}
          themeVariant={scheme}
        />
      ) : (
        <Chip
          label={new Intl.DateTimeFormat(languageTag, FORMAT).format(picker.value)}
          about={label}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      )}
    </Field>
  );
}
