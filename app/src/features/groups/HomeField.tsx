import type { Tool } from '@friends/core/groups/tools';
import type { ReactNode } from 'react';
import { ChoiceList, type ChoiceProps } from '../../ui/Choice';
import { PickerField } from '../../ui/PickerField';
import { Tile } from '../../ui/Tile';
import { usePickerSheet } from '../../ui/usePickerSheet';
import { type Home, useHomes } from './useHomes';

const QUESTION = 'Who is it for?';

export function HomeChoices({
  tool,
  ...choice
}: Pick<ChoiceProps<string>, 'value' | 'onChange'> & { tool: Tool }): ReactNode {
  const options = useHomes(tool).map(({ id, name, emblem, isPersonal }) => ({
    value: id,
    label: name,
    detail: isPersonal ? 'Nobody else sees it' : undefined,
    leading: <Tile emblem={emblem} />,
  }));
  return <ChoiceList label={QUESTION} options={options} {...choice} />;
}

export function HomeField({
  tool,
  value,
  onChange,
}: {
  tool: Tool;
  value: Home;
  onChange: (id: string) => void;
}): ReactNode {
  const showPicker = usePickerSheet();
  const render = (pick: (id: string) => void): ReactNode => (
    <HomeChoices tool={tool} value={value.id} onChange={pick} />
  );
  return (
    <PickerField
      label="For"
      value={value.name}
      onPress={() => showPicker({ title: QUESTION, onPick: onChange, render })}
    />
  );
}
