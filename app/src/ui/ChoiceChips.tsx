import type { ReactNode } from 'react';
import { ChipRow } from './ChipRow';
import type { ChoiceProps } from './Choice';
import { FilterChip } from './FilterChip';

/** One of several, as chips. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  isInStrip,
}: ChoiceProps<Value> & { isInStrip?: boolean }): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label={label} isInStrip={isInStrip}>
      {options.map((option) => (
        <FilterChip
          key={option.value}
          type="radio"
          label={option.label}
          isOn={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
