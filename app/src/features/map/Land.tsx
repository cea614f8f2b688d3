import { geoPath } from 'd3-geo';
import { Fragment, type ReactNode, useMemo } from 'react';
import { Circle, Path, Rect, Text } from 'react-native-svg';
import { loading, useAnswer } from '../../session/useAnswer';
import { typography, useTheme } from '../../ui/theme';
import { citiesInView, landsInView, readAtlas } from './atlas';
import { type Camera, type Pixel, projectionOf, type Size } from './camera';

const loadAtlas = loading(readAtlas);
/** Keeps the edges that clipping adds out of sight. */
const BLEED = 4;
const { fontFamily, fontSize, lineHeight } = typography.tab;
const MARKER_REACH = { x: 44, y: 28 };

/** Under the city's dot, or as near as the markers leave room. */
function baselineOf([x, y]: Pixel, markers: readonly Pixel[]): number {
  const above = markers.filter((marker) => Math.abs(marker[0] - x) < MARKER_REACH.x);
  const lines = [1, 2, 2.5, -1, -2, 3, -3, 4, -4, 5, -5, 6].map((line) => y + line * lineHeight);
  return (
    lines.find((line) =>
      above.every((marker) => Math.abs(marker[1] - line + fontSize / 2) > MARKER_REACH.y),
    ) ?? y
  );
}

interface LandProps {
  camera: Camera;
  size: Size;
  markers: readonly Pixel[];
}

/** Sea, countries and the names of cities, within an `Svg`. */
export function Land({ camera: { lat, lng, zoom }, size, markers }: LandProps): ReactNode {
  const { colors, tint } = useTheme();
  const { result } = useAnswer(loadAtlas);
  const inView = useMemo(() => {
    if (!result?.ok) return undefined;
    const projection = projectionOf({ lat, lng, zoom }, size)
      .precision(0)
      .clipExtent([
        [-BLEED, -BLEED],
        [size.width + BLEED, size.height + BLEED],
      ]);
    const geometries = landsInView(result.value, projection, size);
    return {
      outlines: geoPath(projection).digits(1)({ type: 'GeometryCollection', geometries }) ?? '',
      cities: citiesInView(result.value, projection, size),
    };
  }, [result, lat, lng, zoom, size]);
  if (!inView) return null;

  return (
    <>
      <Rect width={size.width} height={size.height} fill={tint('blue').fill} />
      <Path
        d={inView.outlines}
        fill={colors.sunken}
        stroke={colors.muted}
        strokeOpacity={0.35}
        strokeLinejoin="round"
      />
      {inView.cities.map(({ name, x, y }) => (
        <Fragment key={`${x} ${y}`}>
          <Circle cx={x} cy={y} r={2.5} fill={colors.muted} />
          <Text
            x={x}
            y={baselineOf([x, y], markers)}
            textAnchor="middle"
            fontFamily={fontFamily}
            fontSize={fontSize}
            fill={colors.muted}
          >
            {name}
          </Text>
        </Fragment>
      ))}
    </>
  );
}
