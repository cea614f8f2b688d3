import type { PersonId } from '@friends/core/ids';
import type { Person } from '@friends/core/people/person';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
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
        <View style={styles.all}>
          <Chip
            label={hasAll ? 'Untick all' : 'Tick all'}
            onPress={() => onChange(hasAll ? [] : people.map(({ id }) => id))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ all: { flexDirection: 'row' } });
