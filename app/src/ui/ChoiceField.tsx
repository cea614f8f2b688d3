import type { ReactNode } from 'react';
import { ChoiceList, type ChoiceProps } from './Choice';
import { useDialog } from './dialogs';
import { PickerField } from './PickerField';

/** One of many, picked in a sheet. */
export function ChoiceField<Value extends string>({ onChange, ...choice }: ChoiceProps<Value>): ReactNode {
  const { label, options, value } = choice;
  const show = useDialog();
  const render = (close: () => void): ReactNode => (
    <ChoiceList
      {...choice}
      onChange={(picked) => {
        close();
        onChange(picked);
      }}
    />
  );
  return (
    <PickerField
      label={label}
      value={options.find((option) => option.value === value)?.label ?? ''}
      onPress={() => show({ type: 'custom', title: label, render })}
    />
  );
}
