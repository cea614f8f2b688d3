import type { Person } from '@friends/core/people/person';
import Camera from 'lucide-react-native/icons/camera';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { hueOf, radius, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function AvatarButton({ person, onPress }: { person: Person; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const whose = person.type ? `${person.name}’s` : 'your';
  return (
    <Touchable
      aria-label={person.avatar ? `Change ${whose} photo` : `Add ${whose} photo`}
      onPress={onPress}
      style={styles.button}
    >
      <Avatar person={person} size={88} />
      {!person.name && !person.avatar && (
        <View style={styles.nobody}>
          <Icon glyph={User} size={40} hue={hueOf(person.id)} />
        </View>
      )}
      <View style={styles.badge}>
        <Icon glyph={Camera} size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: { borderRadius: radius.pill },
  nobody: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    end: -2,
    bottom: -2,
    padding: 7,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
