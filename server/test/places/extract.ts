import { deflateSync } from 'node:zlib';

// Just enough of protocol buffers and of https://wiki.openstreetmap.org/wiki/PBF_Format to write a file.

const varint = (number) =>
  number < 128 ? [number] : [(number % 128) + 128, ...varint(Math.floor(number / 128))];
const signed = (number) => (number < 0 ? -2 * number - 1 : 2 * number);
const packed = (numbers) => numbers.flatMap(varint);
const deltas = (numbers) => packed(numbers.map((number, at) => signed(number - (numbers[at - 1] ?? 0))));

const message = (...fields) =>
  Buffer.from(
    fields.flatMap(([field, value]) => {
      if (typeof value === 'number') return [field * 8, ...varint(value)];
      const bytes = Buffer.from(value);
      return [field * 8 + 2, ...varint(bytes.length), ...bytes];
    }),
  );

function block(type, content) {
  const blob = message([2, content.length], [3, deflateSync(content)]);
  const header = message([1, type], [3, blob.length]);
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/** A block with one element. */
function element(groupField, tags, ...fields) {
  const strings = ['', ...Object.entries(tags).flat()];
  const indexes = (first) => packed(Object.keys(tags).map((_, at) => first + 2 * at));
  const group = message([groupField, message(...fields, [2, indexes(1)], [3, indexes(2)])]);
  return block('OSMData', message([1, message(...strings.map((text) => [1, text]))], [2, group]));
}

const angle = (degrees) => signed(Math.round(degrees * 1e7));

export const node = (id, lat, lng, tags = {}) =>
  element(1, tags, [1, signed(id)], [8, angle(lat)], [9, angle(lng)]);
export const way = (id, nodes, tags = {}) => element(3, tags, [1, id], [8, deltas(nodes)]);
export const relation = (id, ways, tags) =>
  element(4, tags, [1, id], [8, ways.map(() => 0)], [9, deltas(ways)], [10, ways.map(() => 1)]);

export const extractOf = (...elements) =>
  Buffer.concat([block('OSMHeader', message([4, 'OsmSchema-V0.6'])), ...elements]);
