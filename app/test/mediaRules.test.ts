import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { cutFor } from '../src/device/media/shape';
import { gridRows } from '../src/features/albums/gridRows';
import { loudnessOf, WAVEFORM_BARS, waveformOf } from '../src/features/media/loudness';
import { takenAtOf } from '../src/features/media/takenAt';
import { FITTED, keptOnStage, zoomed } from '../src/features/media/viewer/zoom';

fc.configureGlobal({ seed: 1, numRuns: 50 });

async function takenAt(type, bytes) {
  const read = async (start, length) => new Uint8Array(bytes.subarray(start, start + length));
  const at = await takenAtOf(type, read, 'Europe/Amsterdam');
  return at && new Date(at).toISOString();
}

test.each([
  [{ DateTimeOriginal: '2021:04:11 15:47:53', OffsetTimeOriginal: '-05:00' }, '2021-04-11T20:47:53.000Z'],
  [{ DateTimeOriginal: '2021:04:11 15:47:53' }, '2021-04-11T13:47:53.000Z'],
  [{ DateTimeOriginal: '2021:01:11 15:47:53', OffsetTimeOriginal: '   :  ' }, '2021-01-11T14:47:53.000Z'],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, undefined],
  [{}, undefined],
])('a photo with %j was taken at %s', async (IFD2, expected) => {
  const { drawScenery } = await host.import('@friends/dev/demo/scenery');
  expect(await takenAt('photo', await drawScenery(0, 8, 8).withExif({ IFD2 }).jpeg().toBuffer())).toBe(
    expected,
  );
});

test('a video was taken when Apple’s tag says, or else its header', async () => {
  const word = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const box = (type, ...parts) =>
    Buffer.concat([word(8 + Buffer.concat(parts).length), Buffer.from(type), ...parts]);
  const longData = Buffer.concat([word(1), Buffer.from('mdat'), word(0), word(116), Buffer.alloc(100)]);
  const movie = (...parts) =>
    Buffer.concat([box('ftyp', Buffer.from('qt  ')), longData, box('moov', ...parts)]);
  const header = (seconds) => box('mvhd', word(0), word(seconds), Buffer.alloc(92));
  const tag = box('meta', Buffer.from('\0\0\0\u00012019-02-12T15:27:12+0800'));
  const in2020 = (Date.UTC(2020, 0) - Date.UTC(1904, 0)) / 1000;

  expect(await takenAt('video', movie(header(in2020), tag))).toBe('2019-02-12T07:27:12.000Z');
  expect(await takenAt('video', movie(header(in2020)))).toBe('2020-01-01T00:00:00.000Z');
  expect(await takenAt('video', movie(header(0)))).toBeUndefined();
  expect(await takenAt('video', movie(header(in2020)).subarray(0, 130))).toBeUndefined();
});

test('a picture is never enlarged, and a square is cut from its middle', () => {
  expect(cutFor({ width: 3000, height: 4000 }, { maxSide: 2048 }).size).toEqual({
    width: 1536,
    height: 2048,
  });
  expect(cutFor({ width: 9000, height: 1 }, { maxSide: 100 }).size).toEqual({ width: 100, height: 1 });
  const strip = cutFor({ width: 200, height: 2000 }, { maxSide: 2000, maxPixels: 100_000 });
  expect(strip.size).toEqual({ width: 100, height: 1000 });
  expect(cutFor({ width: 300, height: 100 }, { maxSide: 640, isSquare: true })).toEqual({
    crop: { originX: 100, originY: 0, width: 100, height: 100 },
    size: { width: 100, height: 100 },
  });
});

test('the grid shows each photo once, in order, under the month it was taken in my zone', () => {
  const monthInTokyo = (at) => new Date(at + 9 * 3_600_000).toISOString().slice(0, 7);
  const nearNewMonth = fc.tuple(fc.nat(5), fc.nat(23)).map(([month, hour]) => Date.UTC(2027, month, 0, hour));
  fc.assert(
    fc.property(fc.array(nearNewMonth), (times) => {
      const items = times.sort((a, b) => b - a).map((sort, id) => ({ id: `photo ${id}`, sort }));
      const rows = gridRows(items, 3, 'month', 'Asia/Tokyo');
      let heading;
      const shown = rows.flatMap((row) => {
        if (row.type === 'heading') heading = monthInTokyo(row.at);
        return (row.items ?? []).slice(0, 3).map(({ id }) => [heading, id]);
      });
      expect(shown).toEqual(items.map(({ id, sort }) => [monthInTokyo(sort), id]));
      expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
    }),
  );
});

test('a waveform has the same number of bars for any recording, and keeps its loudest moment', () => {
  expect([-Infinity, -160, -27.5, 0, 3].map(loudnessOf)).toEqual([0, 0, 50, 99, 99]);
  fc.assert(
    fc.property(fc.array(fc.nat(99), { size: 'medium' }), (levels) => {
      expect(waveformOf(levels)).toHaveLength(WAVEFORM_BARS);
      expect(Math.max(...waveformOf(levels))).toBe(Math.max(0, ...levels));
    }),
  );
});

test('zooming holds the spot under the fingers, as far as the picture’s edges allow', () => {
  const zoom = zoomed(FITTED, 2, { x: 150, y: 100 });
  expect(zoom).toEqual({ scale: 2, x: -150, y: -100 });
  const onStage = keptOnStage(zoom, { width: 4000, height: 3000 }, { width: 400, height: 500 });
  expect(onStage).toEqual({ scale: 2, x: -150, y: -50 });
});
