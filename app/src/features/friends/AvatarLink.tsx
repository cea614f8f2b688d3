import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { radius, size as sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { OfPerson } from './PersonLink';
import { useOpenPerson } from './useOpenPerson';

/** An avatar of any size in a full target, which opens its person's page. */
export function AvatarLink({
  person,
  size,
  style,
}: OfPerson & { size: number; style?: ViewStyle }): ReactNode {
  const open = useOpenPerson();
  return (
    <Touchable
      aria-label={`${person.name}’s profile`}
      onPress={() => open(person.id)}
      style={[styles.target, style]}
    >
      <Avatar person={person} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
