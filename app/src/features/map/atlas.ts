import { geoPath, type GeoProjection } from 'd3-geo';
import type { Feature, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { type LngLat, pixelOf, pointAt, type Size } from './camera';

type City = [name: string, lng: number, lat: number];

interface Atlas {
  /** Each island apart, so that the Netherlands doesn't reach to the Caribbean. */
  lands: { shape: Polygon; bounds: [LngLat, LngLat] }[];
  /** Largest first. */
  cities: City[];
}

const MOST_NAMES = 24;
const ROOM_FOR_A_NAME = { x: 100, y: 44 };
const EDGE = 32;

/** The countries in one of world-atlas's files. */
export function countriesIn(file: unknown): Feature[] {
  const world = file as Topology<{ countries: GeometryCollection }>;
  return feature(world, world.objects.countries).features;
}

function polygonsOf({ geometry }: Feature): Polygon[] {
  if (geometry.type === 'Polygon') return [geometry];
  return geometry.type === 'MultiPolygon'
    ? geometry.coordinates.map((coordinates) => ({ type: 'Polygon', coordinates }))
    : [];
}

let atlas: Atlas | undefined;

export async function readAtlas(): Promise<Atlas> {
  const [world, cities] = await Promise.all([
    import('world-atlas/countries-50m.json'),
    import('../../../assets/atlas/cities.json'),
  ]);
  atlas ??= {
    lands: countriesIn(world.default)
      .flatMap(polygonsOf)
      .map((shape) => ({ shape, bounds: geoPath().bounds(shape) })),
    cities: cities.default as City[],
  };
  return atlas;
}

/** Spares projecting the whole world for every view. */
export function landsInView({ lands }: Atlas, projection: GeoProjection, size: Size): Polygon[] {
  const top = pointAt(projection, [size.width / 2, 0]);
  const bottom = pointAt(projection, [size.width / 2, size.height]);
  const degreesSeen = (size.width / projection.scale()) * (180 / Math.PI);
  return lands.flatMap(({ shape, bounds: [[west, south], [east, north]] }) => {
    const degreesWide = east - west;
    const apart = Math.abs(((west + degreesWide / 2 - top.lng + 540) % 360) - 180);
    return south <= top.lat && north >= bottom.lat && apart <= (degreesWide + degreesSeen) / 2 ? shape : [];
  });
}

interface CityName {
  name: string;
  x: number;
  y: number;
}

/** The largest cities in view whose names don't run into each other. */
export function citiesInView({ cities }: Atlas, projection: GeoProjection, size: Size): CityName[] {
  const named: CityName[] = [];
  for (const [name, lng, lat] of cities) {
    const [x, y] = pixelOf(projection, { lng, lat });
    if (x < EDGE || y < 0 || x > size.width - EDGE || y > size.height - EDGE) continue;
    const isCrowded = named.some(
      (other) => Math.abs(other.x - x) < ROOM_FOR_A_NAME.x && Math.abs(other.y - y) < ROOM_FOR_A_NAME.y,
    );
    if (!isCrowded && named.push({ name, x, y }) === MOST_NAMES) break;
  }
  return named;
}
