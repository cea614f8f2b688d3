import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { blockPerson, unblockPerson, unfriend } from '@friends/core/friends/commands';
import { deleteGroup, restoreGroup } from '@friends/core/groups/groupCommands';
import { removeMember } from '@friends/core/groups/memberCommands';
import { PLACES_AT_ONCE, searchCitiesEndpoint, searchPlacesEndpoint } from '@friends/core/places/endpoints';
import { nearestFirst } from '@friends/core/places/geo';
import { MAX_PLACE_NAME, Place } from '@friends/core/places/place';
import { addTip } from '@friends/core/places/tips';
import { shareTypedPlace, typedPlace } from '@friends/core/places/typed';
import { tipsAt } from '@friends/core/places/views';
import { startAll, wordsFinding, wordsIn } from '@friends/core/places/words';
import { SAMPLE_PLACES } from '@friends/dev/demo/places';
import { makeGroup } from '@friends/dev/harness/circle';
import { Device, valueOf } from '@friends/dev/harness/Device';
import { befriend } from '@friends/dev/harness/friends';
import { Random } from '@friends/dev/harness/Random';
import { startTestServer } from '@friends/dev/harness/testServer';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { saveListings } from '../../src/places/listings';
import { importExtract } from '../../src/places/osm/importExtract';
import { writeFiles } from '../http/writeFiles';
import { diskOf } from '../sync/world';
import { extractOf, node, relation, way } from './extract';

const AMSTERDAM = { lat: 52.37, lng: 4.89 };
let server;
let ana;

beforeAll(async () => {
  server = await startTestServer();
  ana = await server.signIn('Ana');
  return () => server.dispose();
});
beforeEach(() => server.pool.query('truncate places, place_entries'));

const search = async (text, near = AMSTERDAM, device = ana) =>
  valueOf(await device.client.call(searchPlacesEndpoint, { text, near: near ?? undefined }));
const names = async (text, near) => (await search(text, near)).places.map(({ name }) => name);
const listing = (name, point = AMSTERDAM, category = 'other') => ({
  id: randomUUID(),
  name,
  category,
  point,
});
const importBytes = (bytes, onProgress = () => {}) =>
  importExtract(server.pool, join(writeFiles({ 'region.osm.pbf': bytes }), 'region.osm.pbf'), onProgress);

test('a place is found however its name or its kind is typed', async () => {
  const odd = ['L’Osteria', 'H&M', 'BP', 'Große Straße 100%', '東京タワー', 'Кофейня Ёж'];
  const far = { lat: -33.87, lng: 151.21 };
  await saveListings(server.pool, [
    ...Object.values(SAMPLE_PLACES),
    ...odd.map((name) => listing(name, far)),
  ]);
  const spellings = {
    'Corner Café': ['corner cafe', ' CAFÉ,  Corner ', 'cor caf', 'Corner Cafe\u0301', 'corner amsterdam'],
    'Willow Pharmacy': ['pharmacy', 'Chemist', 'drugst'],
    'Canal Market': ['supermarket', 'grocery store', 'Food shop'],
    'L’Osteria': ["l'osteria", 'osteria', 'losteria'],
    'H&M': ['h&m', 'H & M', 'hm'],
    BP: ['bp'],
    'Große Straße 100%': ['grosse strasse', '100%'],
    東京タワー: ['東京', 'タワー'],
    'Кофейня Ёж': ['кофейня еж'],
  };
  for (const [name, texts] of Object.entries(spellings))
    for (const text of texts) expect([text, (await names(text, far))[0]]).toEqual([text, name]);
  expect((await search('corner', null)).places).toEqual([SAMPLE_PLACES.cornerCafe]);
  for (const text of ['orner', 'corner berlin', 'amsterdam', '%', '_', '\\', '\0', "'; --"])
    expect([text, await names(text)]).toEqual([text, []]);
});

test('among crowds, at the poles and across the date line, it finds what comparing every place would', async () => {
  const random = new Random(9);
  const around = ({ lat, lng, spread }) => ({
    lat: lat + (random.fraction() - 0.5) / 10,
    lng: ((lng + (random.fraction() - 0.5) * spread + 540) % 360) - 180,
  });
  const areas = [
    { ...AMSTERDAM, spread: 0.2 },
    { lat: -16.8, lng: 180, spread: 0.2 },
    { lat: 89.95, lng: 0, spread: 360 },
    { lat: -89.95, lng: 0, spread: 360 },
  ];
  const words = ['Golden', 'Golden', 'Golf', 'Dragon', 'Dragon', 'Drake', 'Star', 'Old'];
  const listings = Array.from({ length: 1200 }, (_, number) =>
    listing(
      `${random.pick(words)} ${random.pick(words)} ${number}`,
      around(random.pick(areas)),
      random.pick(['cafe', 'bakery', 'other']),
    ),
  );
  await saveListings(server.pool, listings);

  for (const area of areas)
    for (const text of [
      '',
      'g',
      'dr',
      'gol',
      'golden',
      'golden dra',
      'star coffee',
      'old b',
      '117',
      'dragon 1170',
    ]) {
      const near = around(area);
      const matching = listings.filter((each) => startAll(wordsIn(text), wordsFinding(each)));
      expect([text, (await search(text, near)).places]).toEqual([
        text,
        nearestFirst(matching, near).slice(0, PLACES_AT_ONCE),
      ]);
    }
});

test('the world’s cities are there without an import, the likeliest first', async () => {
  const first = async (text, near) => valueOf(await ana.client.call(searchCitiesEndpoint, { text, near }))[0];
  expect(Place.parse(await first('lisb'))).toMatchObject({
    name: 'Lisbon',
    category: 'city',
    address: 'Portugal',
    city: 'Lisbon',
    country: 'PT',
    point: { lat: expect.closeTo(38.7, 1), lng: expect.closeTo(-9.1, 1) },
  });
  expect(await first('Roma')).toMatchObject({ name: 'Rome', country: 'IT' });
  expect(await first('cologne')).toMatchObject({ name: 'Köln' });
  expect(await first('paris')).toMatchObject({ country: 'FR' });
  expect(await first('Paris, TX', AMSTERDAM)).toMatchObject({ address: 'TX, United States' });
  expect(await first('sao paulo brazil')).toMatchObject({ name: 'São Paulo' });
  expect(await first('', { lat: 52.34, lng: 4.87 })).toMatchObject({ name: 'Amsterdam' });
  expect(await first('', { lat: 90, lng: 180 })).toBeUndefined();
});

test.each([searchPlacesEndpoint, searchCitiesEndpoint])(
  '$path needs an account, a point on Earth and a short text',
  async (endpoint) => {
    const visitor = await Device.open(server.origin);
    const errorOf = async (device, input) => (await device.client.call(endpoint, input)).error;
    expect(await errorOf(visitor, { text: 'cafe' })).toBe('signed_out');
    expect(await errorOf(ana, { text: '', near: { lat: 91, lng: 0 } })).toBe('invalid');
    expect(await errorOf(ana, { text: 'x'.repeat(MAX_PLACE_NAME + 1) })).toBe('invalid');
  },
);

test('a typed place is found only by its author’s friends and groups, and a tip only by friends', async () => {
  const [friend, member, stranger] = await Promise.all(
    ['Bo', 'Cleo', 'Dev'].map((name) => server.signIn(name)),
  );
  const everyone = [friend, member, stranger];
  const groupId = await makeGroup(ana, [friend, member]);
  await makeGroup(member, [stranger]);
  await befriend(ana, friend, groupId);
  await ana.act(removeMember, { groupId, personId: friend.personId });
  const place = typedPlace(ana.personId, 'Mum’s allotment');
  const whoFinds = () =>
    Promise.all(everyone.map(async (each) => (await search('allot', null, each)).typed.length));

  await ana.act(shareTypedPlace, { name: place.name, isShared: true });
  expect((await search("MUM'S", AMSTERDAM, friend)).typed).toEqual([{ place, authorId: ana.personId }]);
  expect(await whoFinds()).toEqual([1, 1, 0]);
  await friend.session.refresh();
  expect(await diskOf(friend)).not.toContain('allotment');

  await ana.act(addTip, { tipId: randomUUID(), place, text: 'Bring gloves' });
  const whoReads = () =>
    Promise.all(
      everyone.map((each) =>
        each.session.refresh().then(async () => (await diskOf(each)).includes('gloves')),
      ),
    );
  expect(await whoReads()).toEqual([true, false, false]);
  expect(tipsAt(friend.view, friend.personId, place.id)).toMatchObject([{ author: { name: 'Ana' } }]);

  for (const [blocker, { personId }] of [
    [ana, member],
    [member, ana],
  ]) {
    await blocker.act(blockPerson, { personId, name: 'Them' });
    expect(await whoFinds()).toEqual([1, 0, 0]);
    await blocker.act(unblockPerson, { personId });
  }
  await ana.act(deleteGroup, { groupId });
  expect(await whoFinds()).toEqual([1, 0, 0]);
  await ana.act(restoreGroup, { groupId });
  await ana.act(unfriend, { personId: friend.personId });
  expect(await whoFinds()).toEqual([0, 1, 0]);
  expect(await whoReads()).toEqual([false, false, false]);
  await ana.act(shareTypedPlace, { name: 'mum’s  Allotment', isShared: false });
  expect(await whoFinds()).toEqual([0, 0, 0]);
});

const regionWith = (cafeName) =>
  extractOf(
    node(1, 60.17, 24.94, {
      amenity: 'cafe',
      name: cafeName,
      'addr:street': 'Mikonkatu',
      'addr:housenumber': '4',
    }),
    node(2, 60.17, 24.94, { amenity: 'bench' }),
    node(3, 60.17, 24.94, { highway: 'bus_stop', name: 'A stop' }),
    node(4, 60.17, 24.94, { shop: 'kiosk', name: '\0' }),
    node(10, 60.18, 24.94),
    node(11, 60.18, 24.96),
    node(12, 60.2, 24.96),
    node(2 ** 33, 60.2, 24.94),
    way(1, [10, 11, 12, 2 ** 33, 10], { shop: 'supermarket', name: 'K-Market' }),
    way(2, [12, 2 ** 33, 99]),
    way(3, [98, 99], { amenity: 'pub', name: 'Outside the extract' }),
    relation(1, [2], { leisure: 'sports_centre', sport: 'climbing;tennis', name: 'ﷺ'.repeat(255) }),
  );

test('an import takes named points and outlines, and a second one only what has changed', async () => {
  const progress = [];
  const counts = { amenitiesAndShops: 2, outlines: 1, total: 3 };
  expect(await importBytes(regionWith('Kahvila Sävy'), (...step) => progress.push(step))).toEqual({
    ...counts,
    added: 3,
    changed: 0,
  });
  expect(progress).toContainEqual(['Reading', 1]);
  const [near, inHelsinki] = [
    { lat: 60.17, lng: 24.94 },
    { city: 'Helsinki', country: 'FI' },
  ];
  expect((await search('', near)).places).toEqual([
    {
      id: 'osm-n1',
      name: 'Kahvila Sävy',
      category: 'cafe',
      point: near,
      address: 'Mikonkatu 4',
      ...inHelsinki,
    },
    {
      id: 'osm-w1',
      name: 'K-Market',
      category: 'supermarket',
      point: { lat: 60.19, lng: 24.95 },
      ...inHelsinki,
    },
    {
      id: 'osm-r1',
      name: 'ﷺ'.repeat(MAX_PLACE_NAME),
      category: 'sport',
      point: { lat: 60.2, lng: 24.95 },
      ...inHelsinki,
    },
  ]);
  expect(await names('tennis')).toHaveLength(1);

  expect(await importBytes(regionWith('Kahvila Sävy'))).toEqual({ ...counts, added: 0, changed: 0 });
  expect(await importBytes(regionWith('Regatta'))).toEqual({ ...counts, added: 0, changed: 1 });
  expect([await names('savy'), await names('regatta')]).toEqual([[], ['Regatta']]);
});

test('a missing, wrong, cut-off or damaged file is named as that, and nothing is saved', async () => {
  const whole = regionWith('Regatta');
  await expect(importExtract(server.pool, 'nowhere.pbf', () => {})).rejects.toThrow(
    'no file to read at nowhere.pbf',
  );
  for (const wrong of ['', '<?xml version="1.0"?><osm/>'])
    await expect(importBytes(wrong)).rejects.toThrow('not an OpenStreetMap extract');
  for (const broken of [whole.subarray(0, -5), Buffer.from(whole).fill(7, whole.length - 20)])
    await expect(importBytes(broken)).rejects.toThrow('cut off, damaged');
  expect(await names('')).toEqual([]);
});
