import { toInstant, toLocalTime } from '@friends/core/time/localTime';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useDevice } from '../session/contexts';
import { Chip } from './Chip';
import { Field, type ValueFieldProps } from './Field';
import { space, useTheme } from './theme';

// A wall-clock time has no zone. In UTC the pickers neither shift it nor skip an hour of it.
const ZONE = 'UTC';

const FORMATS = {
  date: { timeZone: ZONE, weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  time: { timeZone: ZONE, hour: 'numeric', minute: '2-digit' },
} as const;

/** Picks a `LocalTime`, or a `PlainDate` if the value is one, with the system's own pickers. */
export function DateTimeField({ label, error, value, onChange }: ValueFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { languageTag } = useDevice().locale;
  const modes = value.includes('T') ? (['date', 'time'] as const) : (['date'] as const);
  const picker = {
    value: new Date(toInstant(value, ZONE)),
    timeZoneName: ZONE,
    onValueChange: (_: unknown, picked: Date) =>
      onChange(toLocalTime(picked.getTime(), ZONE).slice(0, value.length)),
  };
  return (
    <Field label={label} error={error}>
      <View style={styles.pickers}>
        {Platform.OS === 'ios' ? (
          <DateTimePicker
            {...picker}
            mode={modes.length > 1 ? 'datetime' : 'date'}
            display="compact"
            accessibilityLabel={label}
            accentColor={colors.accent}
            themeVariant={scheme}
          />
        ) : (
          modes.map((mode) => (
            <Chip
              key={mode}
              label={new Intl.DateTimeFormat(languageTag, FORMATS[mode]).format(picker.value)}
              about={`${label}, ${mode}`}
              onPress={() => DateTimePickerAndroid.open({ ...picker, mode })}
            />
          ))
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
