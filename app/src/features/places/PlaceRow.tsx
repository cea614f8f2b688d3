import { metresBetween, type Point } from '@friends/core/places/geo';
import type { Place } from '@friends/core/places/place';
import { memo, type ReactNode } from 'react';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Tile } from '../../ui/Tile';
import { PLACE_EMBLEMS } from './emblems';
import { useDistance } from './useDistance';
import { describePlace } from './wording';

/** Nearer than this, the city goes without saying. */
const IN_TOWN_METRES = 5000;

interface PlaceRowProps {
  place: Place;
  /** Where its distance is counted from. */
  from?: Point;
  detail?: string;
  onPress: (place: Place) => void;
}

export const PlaceRow = memo(function PlaceRow({ place, from, detail, onPress }: PlaceRowProps): ReactNode {
  const distance = useDistance(from, place.point);
  const isInTown = from && place.point && metresBetween(from, place.point) < IN_TOWN_METRES;
  return (
    <Row
      title={place.name}
      detail={detail ?? describePlace(isInTown ? { ...place, city: undefined } : place)}
      maxLines={2}
      leading={<Tile emblem={PLACE_EMBLEMS[place.category]} />}
      trailing={
        distance && (
          <Text variant="detail" color="muted">
            {distance}
          </Text>
        )
      }
      onPress={() => onPress(place)}
    />
  );
});
