import type { Place } from '@friends/core/places/place';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Chevron, Row } from '../../ui/Row';
import { radius } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { MapView } from '../map/MapView';
import { IconPin } from '../map/pins';
import { useMyPosition } from '../nearby/useMyPosition';
import { PLACE_EMBLEMS } from './emblems';
import { openInMaps } from './openInMaps';
import { useDistance } from './useDistance';

export function WayThere({ place }: { place: Place }): ReactNode {
  const { id, name, category, point } = place;
  const distance = useDistance(useMyPosition().point, point);
  return (
    <Card>
      {point && (
        <MapView
          isStill
          label={`Map around ${name}`}
          focus={[point]}
          markers={[{ id, point, label: name, children: <IconPin glyph={PLACE_EMBLEMS[category].icon} /> }]}
          style={styles.map}
        />
      )}
      <Row
        title={point ? 'Directions' : 'Search in maps'}
        detail={point ? distance && `${distance} away` : 'A typed name isn’t on the map'}
        leading={<Tile emblem={{ icon: Navigation, hue: 'blue' }} />}
        trailing={<Chevron />}
        onPress={() => openInMaps(place)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, borderTopLeftRadius: radius.card - 1, borderTopRightRadius: radius.card - 1 },
});
