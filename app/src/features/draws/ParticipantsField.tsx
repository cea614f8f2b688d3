import type { PersonId } from '@friends/core/ids';
import type { Person } from '@friends/core/people/person';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { PeoplePicker } from '../../ui/PeoplePicker';

interface ParticipantsFieldProps {
  label: string;
  people: readonly Person[];
  picked: readonly PersonId[];
  onChange: (picked: PersonId[]) => void;
}

export function ParticipantsField(picker: ParticipantsFieldProps): ReactNode {
  const { people, picked, onChange } = picker;
  const hasAll = people.every(({ id }) => picked.includes(id));
  if (people.length === 0) return null;
  return (
    <>
      <PeoplePicker {...picker} />
      {people.length > 2 && (
        <ChipRow>
          <Chip
            label={hasAll ? 'Untick all' : 'Tick all'}
            onPress={() => onChange(hasAll ? [] : people.map(({ id }) => id))}
          />
        </ChipRow>
      )}
    </>
  );
}
