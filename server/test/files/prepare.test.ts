import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { prepareFile } from '@friends/server/files/prepare/prepareFile';
import exifr from 'exifr';
import fc from 'fast-check';
import decodeHeic from 'heic-decode';
import * as media from 'mediabunny';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { animatedGif, cornersOf, HEIC, photo, PLACE, recording, TAKEN_AT, UPRIGHT } from './samples';

async function prepare(bytes) {
  const folder = await mkdtemp(join(tmpdir(), 'friends-prepare-'));
  try {
    await writeFile(join(folder, 'source'), bytes);
    const outcome = await prepareFile({ source: join(folder, 'source'), folder });
    const files = {};
    for (const version of Object.keys(outcome.versions ?? {}))
      files[version] = await readFile(join(folder, version));
    const leaks = Object.keys(files).filter((version) => files[version].includes(PLACE));
    return { ...outcome, ...files, leaks };
  } finally {
    await rm(folder, { recursive: true });
  }
}

const pixelsOf = (picture) => sharp(picture, { animated: true }).raw().toBuffer();

async function exifOf(picture) {
  const { exif } = await sharp(picture).metadata();
  return exifr.parse(exif.subarray(exif.includes('Exif\0\0') ? 6 : 0), { reviveValues: false });
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a JPEG with orientation %i is upright in every version',
  async (orientation) => {
    const { facts, thumb, view, original } = await prepare(await photo('jpeg', orientation));
    expect(facts).toMatchObject({ type: 'photo', width: 60, height: 90, bytes: original.length });
    for (const picture of [thumb, view, await sharp(original).autoOrient().toBuffer()])
      expect(await cornersOf(picture)).toEqual(UPRIGHT);
  },
);

test('a portrait HEIC is upright, and keeps its pixels and time but not its location', async () => {
  const { facts, thumb, view, original, takenAt, leaks } = await prepare(HEIC);
  expect([facts.width, facts.height, takenAt, leaks]).toEqual([64, 96, TAKEN_AT, []]);
  for (const picture of [thumb, view]) expect(await cornersOf(picture)).toEqual(UPRIGHT);
  expect(await exifOf(HEIC)).toHaveProperty('latitude');
  expect(await exifOf(original)).not.toHaveProperty('latitude');
  expect(await decodeHeic({ buffer: original })).toEqual(await decodeHeic({ buffer: HEIC }));
});

test.each(['jpeg', 'png', 'webp', 'avif', 'tiff'])(
  '%s loses its location and a video behind it, and keeps its pixels and colours',
  async (format) => {
    const given = await photo(format);
    expect(given.includes(PLACE)).toBe(true);
    const { original, takenAt, leaks } = await prepare(
      Buffer.concat([given, Buffer.from('\0\0\0\0mpvd'), await recording(new media.Mp4OutputFormat(), 0)]),
    );
    expect(leaks).toEqual([]);
    expect((await pixelsOf(original)).equals(await pixelsOf(given))).toBe(true);
    expect((await sharp(original).metadata()).icc).toEqual((await sharp(given).metadata()).icc);
    if (format === 'tiff') return;
    expect(await exifOf(given)).toHaveProperty('latitude');
    expect(await exifOf(original)).not.toHaveProperty('latitude');
    expect([takenAt, (await prepare(original)).takenAt]).toEqual([TAKEN_AT, TAKEN_AT]);
  },
);

test('a large photo gets a small thumbnail and view', async () => {
  const { thumb, view } = await prepare(await photo('jpeg', 6, 25));
  expect(await sharp(thumb).metadata()).toMatchObject({ width: 400, height: 600 });
  expect(await sharp(view).metadata()).toMatchObject({ width: 1365, height: 2048 });
});

test('a GIF moves in its view, stands still in its thumbnail, and loses its comment', async () => {
  const { thumb, view, original, leaks } = await prepare(await animatedGif());
  const frames = await Promise.all(
    [thumb, view, original].map(async (each) => (await sharp(each).metadata()).pages ?? 1),
  );
  expect([frames, leaks]).toEqual([[1, 3, 3], []]);
});

test.each([
  ['video/mp4', new media.Mp4OutputFormat(), 90, { type: 'video', width: 60, height: 90 }],
  ['video/quicktime', new media.MovOutputFormat(), 270, { type: 'video', width: 60, height: 90 }],
  ['video/webm', new media.WebMOutputFormat(), 0, { type: 'video', width: 90, height: 60 }],
  ['audio/mp4', new media.Mp4OutputFormat({ fastStart: 'fragmented' }), undefined, { type: 'audio' }],
  ['audio/ogg', new media.OggOutputFormat(), undefined, { type: 'audio' }],
  ['audio/wav', new media.WavOutputFormat(), undefined, { type: 'audio' }],
])('%s loses its location, and has its true size and length', async (mime, format, rotation, facts) => {
  const given = await recording(format, rotation);
  expect(given.includes(PLACE)).toBe(true);
  const prepared = await prepare(given);
  expect([prepared.leaks, prepared.versions.original.mime]).toEqual([[], mime]);
  for (const each of [prepared, await prepare(prepared.original)])
    expect(each.facts).toMatchObject({ ...facts, durationMs: 2000 });
});

test('a track of timed metadata, in which cameras log their route, is left behind', async () => {
  const given = await recording(new media.Mp4OutputFormat({ fastStart: false }), 0);
  given.write('meta', given.indexOf('soun'));
  given.write(PLACE, given.readUInt32BE(given.lastIndexOf('stco') + 12));
  expect(await prepare(given)).toMatchObject({ facts: { type: 'video' }, leaks: [] });
});

test('a voice note as a browser records it comes out with a duration and an index', async () => {
  const given = await recording(new media.WebMOutputFormat({ appendOnly: true }));
  const { original } = await prepare(given);
  const statedLength = (bytes) =>
    new media.Input({
      source: new media.BufferSource(bytes),
      formats: [media.WEBM],
    }).getDurationFromMetadata();
  expect([await statedLength(given), await statedLength(original)]).toEqual([null, 2]);
  expect(original.includes('1c53bb6b', 'hex')).toBe(true);
});

test.each([
  ['nothing', ''],
  ['a page', '<script>alert(1)</script>'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
  ['a text that starts like a GIF', 'GIFTS FOR BO\nsocks\n'],
  ['a text in UTF-16', Buffer.from('\ufeffname;amount\r\nBo;12\r\n', 'utf16le')],
  ['data that starts like an MP3', Buffer.concat([Buffer.of(0xff, 0xfb, 0x90), Buffer.alloc(5000)])],
  ['a playlist', '#EXTM3U\n#EXTINF:1,\nother.mp4\n'],
])('%s stays as it is', async (_what, content) => {
  const { original, facts, versions } = await prepare(content);
  expect([original, facts.type, versions.original.mime]).toEqual([
    Buffer.from(content),
    'file',
    'application/octet-stream',
  ]);
});

test('media that can’t be made safe is refused, with the reason', async () => {
  const huge = await photo('png');
  for (const at of [16, 20]) huge.writeUInt32BE(20_000, at);
  huge.writeUInt32BE(crc32(huge.subarray(12, 29)), 29);
  const starting = (text) => Buffer.concat([Buffer.from(text, 'latin1'), Buffer.alloc(200)]);
  const files = [
    huge,
    starting('FUJIFILMCCD-RAW'),
    starting('II*\0\x10\0\0\0CR\x02'),
    starting('RIFF\0\0\0\0AVI '),
    starting('\xff\xd8\xff\xe0'),
  ];
  expect((await Promise.all(files.map(prepare))).map(({ refusal }) => refusal)).toEqual([
    'too_many_pixels',
    'unsupported_format',
    'unsupported_format',
    'unsupported_format',
    'damaged',
  ]);
});

test('media that is cut short anywhere is refused or loses its location', async () => {
  const samples = await Promise.all([
    ...['jpeg', 'png', 'webp', 'avif', 'tiff'].map((format) => photo(format)),
    animatedGif(),
    recording(new media.MovOutputFormat(), 0),
    recording(new media.WebMOutputFormat(), 0),
  ]);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(HEIC, ...samples),
      fc.integer({ min: 1, max: 999 }),
      async (sample, share) => {
        expect((await prepare(sample.subarray(0, (sample.length * share) / 1000))).leaks).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
