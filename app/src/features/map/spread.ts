import type { GeoProjection } from 'd3-geo';
import { size } from '../../ui/theme';
import { type Pixel, pixelOf } from './camera';
import type { MapMarker, PlacedMarker } from './Drawing';

export type Crowding = 'moveAside' | 'leaveOut';

const IN_PLACE: Pixel = [0, 0];
const STEPS = [0, 0.5, -0.5, 1, -1].map((step) => step * size.target);
const NEAREST_FIRST = STEPS.flatMap((y) => STEPS.map((x): Pixel => [x, y])).sort(
  (a, b) => Math.hypot(...a) - Math.hypot(...b),
);
const LEAST_APART = size.target * 0.8;

/** Keeps pressable markers off the others, so that two friends in one café can both be seen. */
export function spread(
  markers: readonly MapMarker[],
  projection: GeoProjection,
  crowding: Crowding,
): PlacedMarker[] {
  const taken = markers.filter(({ onPress }) => !onPress).map(({ point }) => pixelOf(projection, point));
  const choices = crowding === 'moveAside' ? NEAREST_FIRST : [IN_PLACE];
  return markers.flatMap((marker) => {
    if (!marker.onPress) return { ...marker, offset: IN_PLACE };
    const [x, y] = pixelOf(projection, marker.point);
    const offset = choices.find(([right, down]) =>
      taken.every((other) => Math.hypot(x + right - other[0], y + down - other[1]) > LEAST_APART),
    );
    if (!offset) return crowding === 'leaveOut' ? [] : { ...marker, offset: IN_PLACE };
    taken.push([x + offset[0], y + offset[1]]);
    return { ...marker, offset };
  });
}
