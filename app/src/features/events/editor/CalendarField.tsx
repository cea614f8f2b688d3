import type { ReactNode } from 'react';
import { ChoiceList, type ChoiceProps } from '../../../ui/Choice';
import { useDialog } from '../../../ui/dialogs';
import { PickerField } from '../../../ui/PickerField';
import { Tile } from '../../../ui/Tile';
import { type Calendar, useCalendars } from '../useCalendars';

const QUESTION = 'Who is it for?';

export function CalendarChoices(choice: Pick<ChoiceProps<string>, 'value' | 'onChange'>): ReactNode {
  const options = useCalendars().map(({ id, name, emblem, isPersonal }) => ({
    value: id,
    label: name,
    detail: isPersonal ? 'Nobody else sees it' : undefined,
    leading: <Tile emblem={emblem} />,
  }));
  return <ChoiceList label={QUESTION} options={options} {...choice} />;
}

export function CalendarField({
  value,
  onChange,
}: {
  value: Calendar;
  onChange: (id: string) => void;
}): ReactNode {
  const show = useDialog();
  const render = (close: () => void): ReactNode => (
    <CalendarChoices
      value={value.id}
      onChange={(id) => {
        close();
        onChange(id);
      }}
    />
  );
  return (
    <PickerField
      label="For"
      value={value.name}
      onPress={() => show({ type: 'custom', title: QUESTION, render })}
    />
  );
}
