import { geoPath } from 'd3-geo';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, Platform, View } from 'react-native';
import { Path, Polyline, Svg } from 'react-native-svg';
import { themedStyles, useTheme } from '../../ui/theme';
import { type Pixel, pixelOf, pointAt, projectionOf, type Size } from './camera';
import type { Drawing } from './Drawing';
import { Land } from './Land';
import { MarkerTarget } from './MarkerTarget';
import { CIRCLE, circlesShape, LINE_WIDTH } from './shapes';

/** A finger that moves less than this has pressed. */
const SLOP = 6;
/** A box around a marker's point, in which it is centred whatever its size. */
const BERTH = 160;

interface OutlineMapProps extends Drawing {
  size: Size;
  /** Without it, this only holds the markers in place while streets load. */
  hasLand: boolean;
}

const fingerOf = ({ nativeEvent }: GestureResponderEvent): Pixel => [nativeEvent.pageX, nativeEvent.pageY];

/** Needs neither a network nor WebGL. A drag slides the picture, which is drawn anew on letting go. */
export function OutlineMap({
  camera,
  size,
  hasLand,
  markers,
  line,
  circles,
  onMove,
  onPress,
}: OutlineMapProps): ReactNode {
  const styles = useStyles();
  const { accent } = useTheme().colors;
  const { width, height } = size;
  const projection = projectionOf(camera, size);
  const placed = markers.flatMap((marker) => {
    const [x, y] = pixelOf(projection, marker.point);
    const at: Pixel = [x + marker.offset[0], y + marker.offset[1]];
    return x < 0 || y < 0 || x > width || y > height ? [] : { marker, at };
  });
  const [drag, setDrag] = useState<{ from: Pixel; to: Pixel }>();
  const [right, down] = drag ? [drag.to[0] - drag.from[0], drag.to[1] - drag.from[1]] : [0, 0];
  const slid = { transform: [{ translateX: right }, { translateY: down }] };

  function letGo({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    setDrag(undefined);
    if (Math.hypot(right, down) < SLOP) onPress?.(pointAt(projection, [locationX, locationY]));
    else onMove({ ...camera, ...pointAt(projection, [width / 2 - right, height / 2 - down]) });
  }

  return (
    <>
      <View
        style={[styles.ground, OWN_GESTURES]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => setDrag({ from: fingerOf(event), to: fingerOf(event) })}
        onResponderMove={(event) => drag && setDrag({ ...drag, to: fingerOf(event) })}
        onResponderRelease={letGo}
        onResponderTerminate={() => setDrag(undefined)}
      />
      <View aria-hidden style={[styles.picture, slid]}>
        <Svg width={width} height={height}>
          {hasLand && <Land camera={camera} size={size} markers={placed.map(({ at }) => at)} />}
          <Path
            d={geoPath(projection)(circlesShape(circles)) ?? ''}
            fill={accent}
            fillOpacity={CIRCLE.opacity}
            stroke={accent}
            strokeWidth={CIRCLE.edgeWidth}
          />
          {line.length > 1 && (
            <Polyline
              points={line.flatMap((point) => pixelOf(projection, point)).join(' ')}
              fill="none"
              stroke={accent}
              strokeWidth={LINE_WIDTH}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
      <View style={[styles.markers, slid]}>
        {placed.map(({ marker, at: [left, top] }) => (
          <View key={marker.id} style={[styles.berth, { left, top }, !marker.onPress && styles.untouchable]}>
            <MarkerTarget marker={marker} />
          </View>
        ))}
      </View>
    </>
  );
}

const OWN_GESTURES = Platform.select<object>({
  web: { touchAction: 'none', userSelect: 'none', cursor: 'grab' },
});

const useStyles = themedStyles(({ colors }) => ({
  ground: { position: 'absolute', inset: 0, backgroundColor: colors.sunken },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  markers: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  berth: {
    position: 'absolute',
    width: BERTH,
    height: BERTH,
    margin: -BERTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
}));
