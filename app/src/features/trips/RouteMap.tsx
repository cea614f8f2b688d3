import type { Point } from '@friends/core/places/geo';
import type { StopRow } from '@friends/core/trips/rows';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { space } from '../../ui/theme';
import { MapView } from '../map/MapView';
import { PinRing } from '../map/pins';
import { StopBadge } from './StopBadge';

const SHARE_OF_WINDOW = 0.34;
/** More than this, moved aside, would bury the route. */
const ALWAYS_ALL_SHOWN = 8;

interface RouteMapProps {
  stops: readonly StopRow[];
  route: readonly Point[];
  /** Without it, the whole route is in view. */
  closeUp: Point | undefined;
  onPressStop: (stop: StopRow) => void;
  onShowAll: () => void;
}

export function RouteMap({ stops, route, closeUp, onPressStop, onShowAll }: RouteMapProps): ReactNode {
  const height = Math.round(useWindowDimensions().height * SHARE_OF_WINDOW);
  const markers = stops.flatMap((stop, index) => {
    const { point, name } = stop.data.place;
    if (!point) return [];
    const children = (
      <PinRing>
        <StopBadge stop={stop} number={index + 1} />
      </PinRing>
    );
    return {
      id: stop.id,
      point,
      label: `Stop ${index + 1}: ${name}`,
      children,
      onPress: () => onPressStop(stop),
    };
  });
  // Where they crowd, the one asked for goes first, and then the latest.
  markers.reverse().sort((a, b) => Number(b.point === closeUp) - Number(a.point === closeUp));

  return (
    <View style={{ height }}>
      <MapView
        label="Route"
        focus={closeUp ? [closeUp] : route}
        focusKey={`${closeUp?.lat} ${closeUp?.lng}`}
        markers={markers}
        whenCrowded={markers.length > ALWAYS_ALL_SHOWN ? 'leaveOut' : 'moveAside'}
        line={route}
      />
      {closeUp && (
        <View style={styles.whole}>
          <Chip label="Whole route" icon={Route} onPress={onShowAll} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ whole: { position: 'absolute', top: space.xs, start: space.sm } });
