import type { Person } from '@friends/core/people/person';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Avatar } from '../../../ui/Avatar';
import { Text } from '../../../ui/Text';
import { radius, size, space, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

/** In one line, since little room is left above an open keyboard. */
export function MentionSuggestions({
  people,
  onPick,
}: {
  people: Person[];
  onPick: (person: Person) => void;
}): ReactNode {
  const styles = useStyles();
  if (people.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.people}>
      {people.map((person) => (
        <Touchable
          key={person.id}
          aria-label={`Mention ${person.name}`}
          onPress={() => onPick(person)}
          style={styles.person}
        >
          <Avatar person={person} size={32} />
          <Text weight="semibold">{person.name}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  people: { gap: space.sm, paddingHorizontal: space.sm },
  person: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: 5,
    paddingEnd: space.gutter,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
