import type { Person } from '@friends/core/people/person';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { radius, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function AvatarButton({ person, onPress }: { person: Person; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={person.avatar ? 'Change your photo' : 'Add your photo'}
      onPress={onPress}
      style={styles.button}
    >
      <Avatar person={person} size={88} />
      <View style={styles.badge}>
        <Icon glyph={Camera} size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: { borderRadius: radius.pill },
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
