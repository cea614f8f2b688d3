import type { Phrase } from '@friends/core/receipts/Phrase';

interface Point {
  x: number;
  y: number;
}

/** The corners around a run of text, clockwise. It is read from the first towards the second. */
export type Quad = [Point, Point, Point, Point];

const distance = (from: Point, to: Point): number => Math.hypot(to.x - from.x, to.y - from.y);
const angleOf = ([from, to]: Quad): number => Math.atan2(to.y - from.y, to.x - from.x);
const fromNextCorner = ([first, ...others]: Quad): Quad => [...others, first];

export const lengthOf = ([first, second]: Quad): number => distance(first, second);
export const heightOf = ([, second, third]: Quad): number => distance(second, third);
export const upsideDown = (quad: Quad): Quad => fromNextCorner(fromNextCorner(quad));
export const lengthwise = (quad: Quad): Quad =>
  lengthOf(quad) < heightOf(quad) ? fromNextCorner(quad) : quad;

/** The angle along which the text runs, be it forwards or backwards. */
export function axisOf(quads: Quad[]): number {
  const sum = { x: 0, y: 0 };
  // Doubled, opposite angles add up instead of cancelling out.
  for (const quad of quads.map(lengthwise)) {
    const weight = lengthOf(quad) - heightOf(quad);
    sum.x += weight * Math.cos(2 * angleOf(quad));
    sum.y += weight * Math.sin(2 * angleOf(quad));
  }
  return Math.atan2(sum.y, sum.x) / 2;
}

/** The same corners, starting with the one from which it reads most nearly at that angle. */
export function facing(quad: Quad, angle: number): Quad {
  const agreement = (each: Quad): number => Math.cos(angleOf(each) - angle);
  const ways = [quad, fromNextCorner(quad)].flatMap((each) => [each, upsideDown(each)]);
  return ways.reduce((best, each) => (agreement(each) > agreement(best) ? each : best));
}

/** Where it lies once text at that angle is level. */
export function levelled(quad: Quad, angle: number): Omit<Phrase, 'text' | 'confidence'> {
  const x = (quad[0].x + quad[2].x) / 2;
  const y = (quad[0].y + quad[2].y) / 2;
  return {
    x: x * Math.cos(angle) + y * Math.sin(angle),
    y: y * Math.cos(angle) - x * Math.sin(angle),
    width: lengthOf(quad),
    height: heightOf(quad),
    slope: Math.tan(angleOf(quad) - angle),
  };
}
