import type { ReactNode } from 'react';
import type { ChoiceProps } from './Choice';
import { PickerField } from './PickerField';
import { useChoiceSheet } from './usePickerSheet';

/** One of many, picked in a sheet. */
export function ChoiceField<Value extends string>(choice: ChoiceProps<Value>): ReactNode {
  const { label, options, value } = choice;
  const showChoice = useChoiceSheet();
  return (
    <PickerField
      label={label}
      value={options.find((option) => option.value === value)?.label ?? ''}
      onPress={() => showChoice(choice)}
    />
  );
}
