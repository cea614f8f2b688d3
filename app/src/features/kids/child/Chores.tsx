import { choresFor } from '@friends/core/kids/chores';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../../session/useDates';
import { EmptyState } from '../../../ui/EmptyState';
import { Section } from '../../../ui/Section';
import { ShowMore } from '../../../ui/ShowMore';
import { space } from '../../../ui/theme';
import { useTodos } from '../../tasks/useTodos';
import type { OfScore } from '../useScores';
import { ChoreCard } from './ChoreCard';

export function Chores({ groupId, score: { person } }: OfScore): ReactNode {
  const dates = useDates();
  const todos = useTodos(groupId);
  const chores = useMemo(() => choresFor(person.id, todos, dates), [dates, person.id, todos]);
  if (chores.length === 0)
    return (
      <EmptyState
        isLarge
        emblems={[{ icon: PartyPopper, hue: 'pink' }]}
        title="Nothing left to do!"
        body="Have another look tomorrow."
      />
    );

  const sections = {
    'Yours today': chores.filter(({ doerIds }) => doerIds.length > 0),
    'Anyone can do these': chores.filter(({ doerIds }) => doerIds.length === 0),
  };
  return Object.entries(sections).map(
    ([title, within]) =>
      within.length > 0 && (
        <Section key={title} title={title}>
          <ShowMore items={within}>
            {(shown) => (
              <View style={styles.cards}>
                {shown.map((todo) => (
                  <ChoreCard key={todo.task.id} todo={todo} childId={person.id} />
                ))}
              </View>
            )}
          </ShowMore>
        </Section>
      ),
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md } });
