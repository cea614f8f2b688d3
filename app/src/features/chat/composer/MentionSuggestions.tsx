import { EVERYONE } from '@friends/core/chat/mentions';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '../../../ui/Avatar';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { radius, size, space, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { Suggestion } from './useMentions';

/** In one line, since little room is left above an open keyboard. */
export function MentionSuggestions({
  people,
  onPick,
}: {
  people: Suggestion[];
  onPick: (suggestion: Suggestion) => void;
}): ReactNode {
  const styles = useStyles();
  if (people.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.people}>
      {people.map((person) => {
        const { id, name } = person === EVERYONE ? { id: EVERYONE, name: EVERYONE } : person;
        return (
          <Touchable
            key={id}
            aria-label={`Mention ${name}`}
            onPress={() => onPick(person)}
            style={styles.person}
          >
            {person === EVERYONE ? (
              <View style={styles.everyone}>
                <Icon glyph={Users} />
              </View>
            ) : (
              <Avatar person={person} size={32} />
            )}
            <Text weight="semibold">{name}</Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  people: { gap: space.sm, paddingHorizontal: space.sm },
  everyone: { paddingStart: space.sm },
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
