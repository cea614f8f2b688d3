import type { Person } from '@friends/core/people/person';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface PeopleGridProps<Shown> {
  label: string;
  people: readonly Shown[];
  /** Follows the name directly, as in "Cleo +1" or "Eli?". */
  suffixOf?: (person: Shown) => string;
}

export function PeopleGrid<Shown extends Person>({
  label,
  people,
  suffixOf,
}: PeopleGridProps<Shown>): ReactNode {
  const { personId } = useSession();
  const go = useGo();
  return (
    <View role="list" aria-label={label} style={styles.grid}>
      {people.map((person) => {
        const name = (person.id === personId ? 'You' : person.name) + (suffixOf?.(person) ?? '');
        return (
          <View key={person.id} role="listitem" aria-label={name}>
            <Touchable onPress={() => go.to('Person', { personId: person.id })} style={styles.person}>
              <Avatar person={person} size={52} />
              <Text variant="detail" centered numberOfLines={2} style={styles.name}>
                {name}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    columnGap: 2,
    marginHorizontal: -space.sm,
  },
  person: { width: 68, alignItems: 'center', gap: space.xs, borderRadius: radius.tile },
  name: { alignSelf: 'stretch' },
});
