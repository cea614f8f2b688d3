import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './Choice';
import { FilterChip } from './FilterChip';
import { space } from './theme';

/** One of several, as chips that wrap. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <FilterChip
          key={option.value}
          type="radio"
          label={option.label}
          isOn={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
