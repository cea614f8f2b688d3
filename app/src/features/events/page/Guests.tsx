import { NUDGE_PAUSE_MS, nudgeGuests } from '@friends/core/events/answers';
import { type Guest, isGoing } from '@friends/core/events/guests';
import { isOver, type Plan } from '@friends/core/events/views';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../../session/contexts';
import { useDates } from '../../../session/useDates';
import { useRun } from '../../../session/useRun';
import { Chip } from '../../../ui/Chip';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { PeopleGrid } from '../../groups/PeopleGrid';
import { refOf, useMayChange, useRsvp } from '../usePlans';
import { wordTurnout } from '../wording';

const KINDS: Record<string, (guest: Guest) => boolean> = {
  Going: isGoing,
  'Waiting list': ({ isWaiting }) => isWaiting,
  Maybe: ({ answer }) => answer === 'maybe',
  'Can’t come': ({ answer }) => answer === 'no',
  'No answer yet': ({ answer }) => !answer,
};

export function Guests({ plan }: { plan: Plan }): ReactNode {
  const { guests } = useRsvp(plan);
  return (
    <Section title="Guests" note={wordTurnout(guests)}>
      <View style={styles.kinds}>
        {Object.entries(KINDS).map(([label, isOfKind]) => {
          const people = guests.filter(isOfKind).map(({ person, plusOnes }) => ({ ...person, plusOnes }));
          if (people.length === 0) return null;
          return (
            <View key={label} style={styles.kind}>
              <Text variant="detail" weight="semibold" color="muted">
                {label}
              </Text>
              <PeopleGrid
                label={label}
                people={people}
                suffixOf={({ plusOnes }) => (plusOnes ? ` +${plusOnes}` : '')}
              />
            </View>
          );
        })}
      </View>
      <Nudge plan={plan} guests={guests} />
    </Section>
  );
}

function Nudge({ plan, guests }: { plan: Plan; guests: readonly Guest[] }): ReactNode {
  const { event, occurrence, when } = plan;
  const { nudgedAt = 0 } = event.data;
  const { personId } = useSession();
  const run = useRun();
  const dates = useDates();
  const mayChange = useMayChange(event);
  const isAnyoneSilent = guests.some(
    ({ person, answer }) => !answer && person.id !== personId && person.type !== 'placeholder',
  );
  if (!mayChange || !isAnyoneSilent || occurrence.cancelled || isOver(when, dates.now)) return null;
  return (
    <View aria-live="polite" style={styles.nudge}>
      {dates.now < nudgedAt + NUDGE_PAUSE_MS ? (
        <Text variant="detail" color="muted">
          {`Nudged at ${dates.time(nudgedAt)}. You can again from ${dates.time(nudgedAt + NUDGE_PAUSE_MS)}.`}
        </Text>
      ) : (
        <Chip
          label="Nudge those who haven’t answered"
          icon={BellRing}
          onPress={() => run(nudgeGuests, refOf(plan))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, columnGap: 18 },
  kind: { maxWidth: '100%', gap: space.sm },
  nudge: { alignItems: 'flex-start', marginTop: space.sm },
});
