import { METRES_PER_DEGREE, type Point } from '@friends/core/places/geo';
import { geoCircle } from 'd3-geo';
import type { FeatureCollection, Geometry, MultiPolygon } from 'geojson';
import { type LngLat, toLngLat } from './camera';
import type { MapCircle } from './Drawing';

export const LINE_WIDTH = 3;
export const CIRCLE = { edgeWidth: 1.5, opacity: 0.15 };

export const circlesShape = (circles: readonly MapCircle[]): MultiPolygon => ({
  type: 'MultiPolygon',
  coordinates: circles.map(
    ({ centre, metres }) =>
      geoCircle()
        .center(toLngLat(centre))
        .radius(metres / METRES_PER_DEGREE)().coordinates,
  ),
});

/** Counts on past 180°, so that Tokyo to Honolulu crosses the Pacific. */
function shortWayRound(points: readonly Point[]): LngLat[] {
  let last = points[0]?.lng ?? 0;
  return points.map(({ lng, lat }) => {
    last = lng + 360 * Math.round((last - lng) / 360);
    return [last, lat];
  });
}

const collectionOf = (geometry: Geometry | false): FeatureCollection => ({
  type: 'FeatureCollection',
  features: geometry ? [{ type: 'Feature', properties: {}, geometry }] : [],
});

/** What MapLibre's two sources hold. */
export const shapeSources = (
  line: readonly Point[],
  circles: readonly MapCircle[],
): Record<string, FeatureCollection> => ({
  ourCircles: collectionOf(circles.length > 0 && circlesShape(circles)),
  ourLine: collectionOf(line.length > 1 && { type: 'LineString', coordinates: shortWayRound(line) }),
});

type ShapeLayer = { id: string; source: string } & (
  | { type: 'fill'; paint: { 'fill-color': string; 'fill-opacity': number } }
  | { type: 'line'; paint: { 'line-color': string; 'line-width': number } }
);

export function shapeLayers(color: string): ShapeLayer[] {
  const stroke = (source: string, width: number): ShapeLayer => ({
    id: `${source}Stroke`,
    source,
    type: 'line',
    paint: { 'line-color': color, 'line-width': width },
  });
  const paint = { 'fill-color': color, 'fill-opacity': CIRCLE.opacity };
  return [
    { id: 'ourCirclesFill', source: 'ourCircles', type: 'fill', paint },
    stroke('ourCircles', CIRCLE.edgeWidth),
    stroke('ourLine', LINE_WIDTH),
  ];
}
