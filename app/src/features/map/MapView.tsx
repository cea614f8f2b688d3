import type { Point } from '@friends/core/places/geo';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { themedStyles } from '../../ui/theme';
import { useReducedMotion } from '../../ui/useReducedMotion';
import { type Camera, cameraFor, type Insets, projectionOf, type Size, zoomedBy } from './camera';
import type { Drawing, MapCircle, MapMarker } from './Drawing';
import { MapControls } from './MapControls';
import { OutlineMap } from './OutlineMap';
import { type Crowding, spread } from './spread';
import { StreetMap } from './StreetMap';
import { useStreets } from './useStreets';

/** Any closer, and outlines would show neither a coast nor the next city. */
const CLOSEST_FIT = { streets: 15, outlines: 8 };
const OUTLINES_CREDIT = 'Natural Earth, GeoNames';
const NONE = [] as const;

interface MapViewProps {
  /** What it is a map of. */
  label: string;
  /** Kept in view until the person moves the map. One point is centred, and none shows the world. */
  focus: readonly Point[];
  /** Change it to return to `focus` after that. */
  focusKey?: string | number;
  markers?: readonly MapMarker[];
  /** What becomes of a pressable marker that would cover one before it. */
  whenCrowded?: Crowding;
  line?: readonly Point[];
  circles?: readonly MapCircle[];
  insets?: Insets;
  onPress?: (point: Point) => void;
  /** A picture for a card: it takes no touches. */
  isStill?: boolean;
  /** Without it, the map fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/** A street map, or outlines of countries with the names of cities where that can't be had. */
export function MapView({ label, style, ...map }: MapViewProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size>();
  return (
    <View
      role={map.isStill ? 'img' : 'group'}
      aria-label={label}
      accessible={map.isStill}
      // A browser gives a covered screen no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width * layout.height > 0 && setSize(layout)}
      style={[styles.frame, style ?? styles.filling, map.isStill && styles.still]}
    >
      {size && <SizedMap {...map} size={size} />}
    </View>
  );
}

function SizedMap({
  focus,
  focusKey,
  markers = NONE,
  whenCrowded = 'moveAside',
  line = NONE,
  circles = NONE,
  insets = {},
  onPress,
  isStill = false,
  size,
}: Omit<MapViewProps, 'label'> & { size: Size }): ReactNode {
  const { state, mapStyle, credit, onDrawn, onFailed, retry } = useStreets(focus);
  const isAnimated = !useReducedMotion();
  const hasStreets = state === 'drawn';
  const ground = hasStreets || state === 'loading' ? 'streets' : 'outlines';

  const [moved, setMoved] = useState<{ from: string; camera: Camera }>();
  const from = `${ground} ${focusKey}`;
  if (moved && moved.from !== from) setMoved(undefined);
  const camera = moved?.camera ?? cameraFor(focus, size, insets, CLOSEST_FIT[ground]);
  const placed = spread(markers, projectionOf(camera, size), whenCrowded);

  const drawing: Drawing = {
    camera,
    markers: isStill ? placed.map((marker) => ({ ...marker, onPress: undefined })) : placed,
    line,
    circles,
    onMove: (to) => setMoved({ from, camera: to }),
    onPress,
  };
  return (
    <>
      {mapStyle && (
        <View style={StyleSheet.absoluteFill}>
          <StreetMap
            {...drawing}
            markers={hasStreets ? drawing.markers : NONE}
            mapStyle={mapStyle}
            isStill={isStill}
            isAnimated={isAnimated && hasStreets}
            onDrawn={onDrawn}
            onFailed={onFailed}
          />
        </View>
      )}
      {!hasStreets && <OutlineMap {...drawing} size={size} hasLand={ground === 'outlines'} />}
      <MapControls
        insets={insets}
        credit={ground === 'outlines' ? OUTLINES_CREDIT : credit}
        isStill={isStill}
        onZoom={(steps) => drawing.onMove(zoomedBy(camera, steps))}
        onReturn={moved && (() => setMoved(undefined))}
        onRetry={state === 'unavailable' ? retry : undefined}
      />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.sunken },
  filling: { flex: 1 },
  still: { pointerEvents: 'none' },
}));
