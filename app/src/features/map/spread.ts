import type { GeoProjection } from 'd3-geo';
import { size } from '../../ui/theme';
import { type Pixel, pixelOf } from './camera';
import type { MapMarker, PlacedMarker } from './Drawing';

const STEPS = [0, 0.5, -0.5, 1, -1].map((step) => step * size.target);
const NEAREST_FIRST = STEPS.flatMap((y) => STEPS.map((x): Pixel => [x, y])).sort(
  (a, b) => Math.hypot(...a) - Math.hypot(...b),
);

/** Moves a pressable marker off the others, so that two friends in one café can both be seen. */
export function spread(markers: readonly MapMarker[], projection: GeoProjection): PlacedMarker[] {
  const taken = markers.filter(({ onPress }) => !onPress).map(({ point }) => pixelOf(projection, point));
  return markers.map((marker) => {
    if (!marker.onPress) return { ...marker, offset: [0, 0] };
    const [x, y] = pixelOf(projection, marker.point);
    const offset = NEAREST_FIRST.find(([right, down]) =>
      taken.every((other) => Math.hypot(x + right - other[0], y + down - other[1]) > size.target * 0.8),
    );
    if (offset) taken.push([x + offset[0], y + offset[1]]);
    return { ...marker, offset: offset ?? [0, 0] };
  });
}
