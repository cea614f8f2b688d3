import { stat } from 'node:fs/promises';
import type { Point } from '@friends/core/places/geo';
import type { Pool, PoolClient } from 'pg';
import { townAt } from '../cities/towns';
import { type Listing, LISTINGS_AT_ONCE, saveListings } from '../listings';
import { checkExtract, type Element, readExtract } from './readExtract';
import { describe, type Described } from './tags';

export interface Imported {
  /** By OpenStreetMap's own tags. The rest are hotels, sights, parks and stations. */
  amenitiesAndShops: number;
  /** Those of them that are drawn as a shape. */
  outlines: number;
  total: number;
  added: number;
  changed: number;
}

// What is found waits in the database, so memory holds one block however large the file is.
const SCRATCH_TABLES = `
  create temp table found (id text primary key, described jsonb, is_amenity_or_shop boolean);
  create temp table parts (type text, ref bigint, place text, primary key (type, ref, place));
  create temp table corners (place text, lat float8, lng float8)`;

// The mean of the angles, since a plain mean of 179° and -179° is on the other side of the world.
const LOCATED = `
  select id, described, is_amenity_or_shop, json_build_object(
    'lat', round(avg(lat)::numeric, 6), 'lng', round(atan2d(avg(sind(lng)), avg(cosd(lng)))::numeric, 6)
  ) as point
  from found join corners on place = id group by id`;

interface Located {
  id: string;
  described: Described;
  is_amenity_or_shop: boolean;
  point: Point;
}

async function insert(scratch: PoolClient, table: string, rows: object[]): Promise<void> {
  if (rows.length === 0) return;
  await scratch.query(
    `insert into ${table} select * from json_populate_recordset(null::${table}, $1) on conflict do nothing`,
    [JSON.stringify(rows)],
  );
}

interface Part {
  element: Element;
  place: string;
}

function partsOf({ element, place }: Part): object[] {
  if (element.type === 'relation') return element.members.map(({ type, ref }) => ({ type, ref, place }));
  return (element.type === 'way' ? element.refs : [element.id]).map((ref) => ({ type: 'node', ref, place }));
}

/** Those of a block's nodes or ways that a place is made of. */
async function wantedIn(scratch: PoolClient, block: Element[], type: Element['type']): Promise<Part[]> {
  const byId = new Map(block.flatMap((element) => (element.type === type ? [[element.id, element]] : [])));
  const ids = Float64Array.from(byId.keys()).sort();
  const { rows } = await scratch.query<{ ref: number; place: string }>(
    'select ref::float8, place from parts where type = $1 and ref between $2 and $3',
    [type, ids[0], ids.at(-1)],
  );
  return rows.flatMap(({ ref, place }) => {
    const element = byId.get(ref);
    return element ? { element, place } : [];
  });
}

async function findPlaces(scratch: PoolClient, block: Element[]): Promise<void> {
  const found = block.flatMap((element) => {
    const { type, id, tags } = element;
    const described = tags && describe(tags);
    if (!described) return [];
    const place = `osm-${type[0]}${id}`;
    return {
      element,
      place,
      row: { id: place, described, is_amenity_or_shop: Boolean(tags.amenity ?? tags.shop) },
    };
  });
  await insert(
    scratch,
    'found',
    found.map(({ row }) => row),
  );
  await insert(scratch, 'parts', found.flatMap(partsOf));
}

async function findWays(scratch: PoolClient, block: Element[]): Promise<void> {
  await insert(scratch, 'parts', (await wantedIn(scratch, block, 'way')).flatMap(partsOf));
}

async function findNodes(scratch: PoolClient, block: Element[]): Promise<void> {
  const corners = (await wantedIn(scratch, block, 'node')).flatMap(({ element, place }) =>
    element.type === 'node' ? { place, lat: element.lat, lng: element.lon } : [],
  );
  await insert(scratch, 'corners', corners);
}

/** A relation names ways and a way names nodes, which the file has in the opposite order. */
const PASSES = [findPlaces, findWays, findNodes];

function listingOf({ id, described, point }: Located): Listing {
  const town = townAt(point, described.country);
  return { ...described, id, point, city: town?.name, country: described.country ?? town?.country };
}

async function savePlaces(
  pool: Pool,
  scratch: PoolClient,
  onProgress: (share: number) => void,
): Promise<Imported> {
  const imported = { amenitiesAndShops: 0, outlines: 0, total: 0, added: 0, changed: 0 };
  const counted = await scratch.query<{ count: string }>('select count(*) from found');
  await scratch.query(`declare located cursor with hold for ${LOCATED}`);
  for (;;) {
    const { rows } = await scratch.query<Located>(`fetch ${LISTINGS_AT_ONCE} from located`);
    if (rows.length === 0) return imported;
    const { added, changed } = await saveListings(pool, rows.map(listingOf));
    const amenitiesAndShops = rows.filter((row) => row.is_amenity_or_shop);
    imported.amenitiesAndShops += amenitiesAndShops.length;
    imported.outlines += amenitiesAndShops.filter(({ id }) => !id.startsWith('osm-n')).length;
    imported.total += rows.length;
    imported.added += added;
    imported.changed += changed;
    onProgress(imported.total / Number(counted.rows[0]?.count));
  }
}

/** Saves nothing until all of the file has been read. The pool must have no time limits. */
export async function importExtract(
  pool: Pool,
  file: string,
  onProgress: (step: 'Reading' | 'Saving', share: number) => void,
): Promise<Imported> {
  await checkExtract(file);
  const { size } = await stat(file);
  const scratch = await pool.connect();
  try {
    await scratch.query(SCRATCH_TABLES);
    for (const [done, pass] of PASSES.entries()) {
      const onRead = (bytes: number): void => onProgress('Reading', (done + bytes / size) / PASSES.length);
      for await (const block of readExtract(file, onRead)) await pass(scratch, block);
    }
    const imported = await savePlaces(pool, scratch, (share) => onProgress('Saving', share));
    // Until then, a search would have to check each entry of an index against the table.
    await pool.query('vacuum analyze places, place_entries');
    return imported;
  } finally {
    // Closing it drops the scratch tables.
    scratch.release(true);
  }
}
