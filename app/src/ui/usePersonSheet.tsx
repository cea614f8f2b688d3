import type { PersonId } from '@friends/core/ids';
import type { Person } from '@friends/core/people/person';
import { Button } from './Button';
import { PeoplePicker } from './PeoplePicker';
import { usePickerSheet } from './usePickerSheet';

interface PersonChoice {
  title: string;
  label: string;
  nobodyLabel: string;
  value: PersonId | undefined;
  onPick: (personId: PersonId | null) => void;
}

/** Returns a function that asks for one of these people, or nobody. */
export function usePersonSheet(people: readonly Person[]): (choice: PersonChoice) => void {
  const showPicker = usePickerSheet();
  return ({ label, nobodyLabel, value, ...picker }) =>
    showPicker({
      ...picker,
      render: (pick) => (
        <>
          <PeoplePicker
            isSingle
            label={label}
            people={people}
            picked={value ? [value] : []}
            onChange={([id = null]) => pick(id)}
          />
          {value !== undefined && (
            <Button variant="secondary" label={nobodyLabel} onPress={() => pick(null)} />
          )}
        </>
      ),
    });
}
