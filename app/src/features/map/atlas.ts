import { geoBounds, type GeoProjection } from 'd3-geo';
import type { Feature } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { type LngLat, pixelOf, pointAt, type Size } from './camera';

type City = [name: string, lng: number, lat: number];

export interface Atlas {
  countries: { shape: Feature; bounds: [LngLat, LngLat] }[];
  /** Largest first. */
  cities: City[];
}

const MOST_NAMES = 24;
const ROOM_FOR_A_NAME = { x: 100, y: 44 };

/** The countries in one of world-atlas's files. */
export function countriesIn(file: unknown): Feature[] {
  const world = file as Topology<{ countries: GeometryCollection }>;
  return feature(world, world.objects.countries).features;
}

let atlas: Atlas | undefined;

export async function readAtlas(): Promise<Atlas> {
  const [world, cities] = await Promise.all([
    import('world-atlas/countries-50m.json'),
    import('../../../assets/atlas/cities.json'),
  ]);
  atlas ??= {
    countries: countriesIn(world.default).map((shape) => ({ shape, bounds: geoBounds(shape) })),
    cities: cities.default as City[],
  };
  return atlas;
}

/** Projecting the whole world would take a tenth of a second, so this leaves out what is clearly not seen. */
export function countriesInView({ countries }: Atlas, projection: GeoProjection, size: Size): Feature[] {
  const top = pointAt(projection, [size.width / 2, 0]);
  const bottom = pointAt(projection, [size.width / 2, size.height]);
  const degreesSeen = (size.width / projection.scale()) * (180 / Math.PI);
  return countries.flatMap(({ shape, bounds: [[west, south], [east, north]] }) => {
    const degreesWide = east - west + (east < west ? 360 : 0);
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
    if (x < 0 || y < 0 || x > size.width || y > size.height) continue;
    const isCrowded = named.some(
      (other) => Math.abs(other.x - x) < ROOM_FOR_A_NAME.x && Math.abs(other.y - y) < ROOM_FOR_A_NAME.y,
    );
    if (!isCrowded && named.push({ name, x, y }) === MOST_NAMES) break;
  }
  return named;
}
