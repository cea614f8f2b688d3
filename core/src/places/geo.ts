import { z } from 'zod';

export const Point = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Point = z.infer<typeof Point>;

const EARTH_RADIUS_METRES = 6_371_008.8;
export const radians = (degrees: number): number => (degrees * Math.PI) / 180;
/** Of latitude. */
export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * radians(1);

/** As the crow flies. */
export function metresBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** What has no point comes last. Without `from`, the order stays. */
export function nearestFirst<Item extends { point?: Point }>(items: readonly Item[], from?: Point): Item[] {
  const metresTo = ({ point }: Item): number =>
    from && point ? metresBetween(from, point) : Number.MAX_VALUE;
  return [...items].sort((a, b) => metresTo(a) - metresTo(b));
}
