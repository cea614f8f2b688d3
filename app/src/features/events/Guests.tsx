import type { Guest } from '@friends/core/events/guests';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { PeopleGrid } from '../groups/PeopleGrid';

const KINDS = [
  { answer: 'going', label: 'Going' },
  { answer: 'maybe', label: 'Maybe' },
  { answer: 'no', label: 'Can’t come' },
  { answer: null, label: 'No answer yet' },
] as const;

export function Guests({ guests }: { guests: readonly Guest[] }): ReactNode {
  return (
    <Section title="Guests">
      <View style={styles.kinds}>
        {KINDS.map(({ answer, label }) => {
          const people = guests.filter((guest) => guest.answer === answer).map(({ person }) => person);
          if (people.length === 0) return null;
          return (
            <View key={label} style={styles.kind}>
              <Text variant="detail" weight="semibold" color="muted">{`${label} · ${people.length}`}</Text>
              <PeopleGrid label={label} people={people} />
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ kinds: { gap: space.gutter }, kind: { gap: space.sm } });
