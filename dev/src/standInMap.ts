import type { FastifyInstance } from 'fastify';

// An invented town around the demo's neighbourhood, so that nothing asks a tile server.

const STYLE_PATH = '/dev/map-style.json';
const CENTRE = { lat: 52.37, lng: 4.89 };
const KM_PER_DEGREE = { lat: 111.2, lng: 67.9 };
const BLOCK_KM = 0.4;
/** From the centre to the edge of town. */
const BLOCKS = 24;

const STAND_IN = {
  MAP_STYLE_URL: STYLE_PATH,
  MAP_CREDIT: 'Invented streets',
  MAP_BOUNDS: '4.78,52.3,5,52.44',
};

/** Nothing if the settings name a style of their own. */
export const standInMapSettings = (env: Record<string, string | undefined> = {}): Record<string, string> =>
  env.MAP_STYLE_URL?.trim() ? {} : STAND_IN;

const range = (reach: number): number[] => Array.from({ length: 2 * reach + 1 }, (_, index) => index - reach);

/** From blocks east and north of the centre to degrees, bent so that it is no chessboard. */
function corner(east: number, north: number): number[] {
  const x = (east + 0.7 * Math.sin(north / 5 + east / 7)) * BLOCK_KM;
  const y = (north + 0.6 * Math.sin(east / 6 - north / 9)) * BLOCK_KM;
  return [CENTRE.lng + x / KM_PER_DEGREE.lng, CENTRE.lat + y / KM_PER_DEGREE.lat].map((degrees) =>
    Number(degrees.toFixed(5)),
  );
}

const streets = (lines: number[]): number[][][] =>
  lines.flatMap((line) => [
    range(BLOCKS).map((along) => corner(line, along)),
    range(BLOCKS).map((along) => corner(along, line)),
  ]);

const river = range(BLOCKS * 4).map((step) => corner(step / 4, -1.4 + 0.5 * Math.sin(step / 6 + 3.5)));

const parks = range(3).flatMap((column) =>
  range(2).map((row) => {
    const [east, north] = [column * 6 + row + 1, row * 7 + column + 1];
    const ring = [0, 2, 2, 0, 0].map((across, index) => corner(east + across, north + ((index >> 1) % 2)));
    return [ring];
  }),
);

const source = (type: string, coordinates: unknown): object => ({
  type: 'geojson',
  data: { type, coordinates },
});

const line = (id: string, color: string, width: number): object => ({
  id,
  source: id,
  type: 'line',
  layout: { 'line-join': 'round' },
  paint: {
    'line-color': color,
    'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 9, width / 8, 13, width, 18, width * 8],
  },
});

const STYLE = {
  version: 8,
  sources: {
    parks: source('MultiPolygon', parks),
    river: source('LineString', river),
    lanes: source('MultiLineString', streets(range(BLOCKS))),
    avenues: source('MultiLineString', streets(range(BLOCKS / 3 - 1).map((third) => third * 3 + 1))),
  },
  layers: [
    { id: 'ground', type: 'background', paint: { 'background-color': '#EFECE6' } },
    line('lanes', '#FFFFFF', 4),
    { id: 'parks', source: 'parks', type: 'fill', paint: { 'fill-color': '#D4F7E6' } },
    line('river', '#D4E8F7', 36),
    line('avenues', '#FFFFFF', 11),
  ],
};

export function serveStandInMap(http: FastifyInstance): void {
  http.get(STYLE_PATH, async () => STYLE);
}
