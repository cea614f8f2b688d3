import { crc32 } from 'node:zlib';
import { type Point, radians } from '@friends/core/places/geo';
import { IDEOGRAPH } from '@friends/core/places/words';

// Plain PostgreSQL can list the points of a plane nearest first, but can't combine that with a word. So the
// plane holds many maps of the world side by side, a sheet for each stem, and an entry lies on its stem's.
// Stored entries depend on all of this file.

export const STEM_LENGTH = 3;

/** The start by which a phrase is filed. Empty for one that is too short, and that sheet has every place. */
export function stemOf(phrase: string): string {
  if (IDEOGRAPH.test(phrase.charAt(0))) return phrase.charAt(0);
  return phrase.length < STEM_LENGTH ? '' : phrase.slice(0, STEM_LENGTH);
}

// A stereographic map keeps shapes, at the poles and the date line too. It fails only opposite its centre,
// which for this one is the middle of the South Pacific, 2,700 km from land.
const CENTRE = { lat: radians(48.9), lng: radians(56.6) };
/** Reaches all land. */
const MAP_RADIUS = 5;
/** Wide enough that a whole map is nearer than any of the next. */
const SHEET_WIDTH = 4 * MAP_RADIUS;

/** Where a point lies within any sheet, as PostgreSQL writes it. */
export function spotOf(point: Point): string {
  const { sin, cos } = Math;
  const [lat, lng] = [radians(point.lat), radians(point.lng) - CENTRE.lng];
  const closeness = 1 + sin(CENTRE.lat) * sin(lat) + cos(CENTRE.lat) * cos(lat) * cos(lng);
  const scale = Math.min(1 / Math.abs(closeness), (1 + MAP_RADIUS ** 2) / 2);
  const x = cos(lat) * sin(lng);
  const y = cos(CENTRE.lat) * sin(lat) - sin(CENTRE.lat) * cos(lat) * cos(lng);
  return `(${scale * x},${scale * y})`;
}

/** The middle of a phrase's sheet. */
export function sheetOf(phrase: string): string {
  const hash = crc32(stemOf(phrase));
  // Signed bytes put the fullest sheet, whose hash is 0, where floating point is finest.
  const [column, row] = [(hash << 24) >> 24, hash >> 24];
  return `(${column * SHEET_WIDTH},${row * SHEET_WIDTH})`;
}
