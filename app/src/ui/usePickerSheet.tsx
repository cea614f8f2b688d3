import type { ReactNode } from 'react';
import { ChoiceList, type ChoiceProps } from './Choice';
import { useDialog } from './dialogs';

interface Picker<Value> {
  title: string;
  holdsInput?: boolean;
  onPick: (value: Value) => void;
  render: (pick: (value: Value) => void) => ReactNode;
}

/** Returns a function that opens a sheet, which a pick closes. */
export function usePickerSheet(): <Value>(picker: Picker<Value>) => void {
  const show = useDialog();
  return ({ onPick, render, ...sheet }) =>
    show({
      ...sheet,
      type: 'custom',
      render: (close) =>
        render((value) => {
          close();
          onPick(value);
        }),
    });
}

/** The same for a list of options. Its title is the list's label, unless it has its own. */
export function useChoiceSheet(): <Value extends string>(
  choice: ChoiceProps<Value> & { title?: string },
) => void {
  const showPicker = usePickerSheet();
  return ({ title, onChange, ...choice }) =>
    showPicker({
      title: title ?? choice.label,
      onPick: onChange,
      render: (pick) => <ChoiceList {...choice} onChange={pick} />,
    });
}
