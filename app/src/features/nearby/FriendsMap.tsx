import { isLastSeen, isNear, type SeenFriend } from '@friends/core/nearby/views';
import type { Point } from '@friends/core/places/geo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDates } from '../../session/useDates';
import { size, space } from '../../ui/theme';
import type { MapMarker } from '../map/Drawing';
import { MapView } from '../map/MapView';
import { AvatarPin, DotPin } from '../map/pins';
import { PrivacyBar } from './PrivacyBar';
import type { FriendChoice } from './SeenList';
import { wordWhereabouts } from './wording';

/** The nearest. More would cover each other, and the list has them all. */
const MAX_PINS = 40;

interface FriendsMapProps extends FriendChoice {
  myPoint: Point | undefined;
  coveredBelow: number;
}

const pointsOf = (friends: readonly SeenFriend[]): Point[] => friends.flatMap(({ point }) => point ?? []);

export function FriendsMap({ friends, chosen, onChoose, myPoint, coveredBelow }: FriendsMapProps): ReactNode {
  const { now } = useDates();
  const top = useSafeAreaInsets().top + space.md;

  const markers = friends.flatMap((friend, index): MapMarker | [] => {
    const { person, point, at } = friend;
    if (!point || (index >= MAX_PINS && friend !== chosen)) return [];
    return {
      id: person.id,
      point,
      label: `${person.name} on the map, ${wordWhereabouts(friend, now)}`,
      children: <AvatarPin person={person} />,
      caption: isLastSeen(at, now) ? 'Last seen' : undefined,
      onPress: () => onChoose(person.id),
    };
  });
  if (myPoint) markers.unshift({ id: 'me', point: myPoint, label: 'You', children: <DotPin /> });

  // One friend abroad shouldn't shrink the town to a dot.
  const near = pointsOf(friends.filter(isNear));
  const everyone = [...(myPoint ? [myPoint] : []), ...(near.length > 0 ? near : pointsOf(friends))];

  return (
    <View style={styles.frame}>
      <View style={[styles.bar, { top }]}>
        <PrivacyBar />
      </View>
      <MapView
        label="Map of friends"
        focus={chosen?.point ? [chosen.point] : everyone}
        focusKey={chosen?.person.id}
        markers={markers}
        insets={{ top: top + size.target, bottom: coveredBelow }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  bar: { position: 'absolute', zIndex: 1, start: space.gutter, end: space.gutter, pointerEvents: 'box-none' },
});
