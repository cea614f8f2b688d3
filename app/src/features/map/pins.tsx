import type { Person } from '@friends/core/people/person';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { type Glyph, Icon } from '../../ui/Icon';
import { radius, themedStyles } from '../../ui/theme';

/** Lifts anything round off the map. */
export function PinRing({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().ring}>{children}</View>;
}

export function AvatarPin({ person }: { person: Person }): ReactNode {
  return (
    <PinRing>
      <Avatar person={person} />
    </PinRing>
  );
}

export function IconPin({ glyph }: { glyph: Glyph }): ReactNode {
  return (
    <PinRing>
      <View style={useStyles().disc}>
        <Icon glyph={glyph} size={16} color="onAccent" />
      </View>
    </PinRing>
  );
}

export function DotPin(): ReactNode {
  return (
    <PinRing>
      <View style={useStyles().disc} />
    </PinRing>
  );
}

const useStyles = themedStyles(({ colors, scheme }) => ({
  ring: {
    padding: scheme === 'dark' ? 2 : 3,
    borderRadius: radius.pill,
    backgroundColor: scheme === 'dark' ? colors.text : colors.surface,
    boxShadow: `0 1px 5px ${colors.scrim}`,
  },
  disc: { padding: 7, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
