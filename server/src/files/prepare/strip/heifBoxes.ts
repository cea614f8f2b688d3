import { Unusable } from '../Prepared';

/** Far more than the tiles of the largest picture need. */
const MAX_PARTS = 20_000;

export interface Span {
  start: number;
  end: number;
}

export interface Box extends Span {
  type: string;
  /** Where its header ends. */
  body: number;
}

interface Item {
  type: string;
  spans: Span[];
}

/** Reads one big-endian number after another. */
function numbersFrom(file: Buffer, start: number): (bytes: number) => number {
  let at = start;
  return (bytes) => {
    let value = 0;
    for (let left = bytes; left > 0; left--) value = value * 256 + file.readUInt8(at++);
    return value;
  };
}

/** Stops at what is no box, such as a maker's trailer. */
export function boxesIn(file: Buffer, from: number, to: number): Box[] {
  const boxes: Box[] = [];
  for (let start = from; start + 8 <= to;) {
    const size = file.readUInt32BE(start);
    const body = start + (size === 1 ? 16 : 8);
    const end = size === 0 ? to : start + (size === 1 ? numbersFrom(file, start + 8)(8) : size);
    if (end < body || end > to) break;
    if (boxes.push({ type: file.toString('latin1', start + 4, start + 8), start, body, end }) > MAX_PARTS)
      throw new Unusable('too_large');
    start = end;
  }
  return boxes;
}

export function boxOf(boxes: Box[], wanted: string): Box {
  const box = boxes.find(({ type }) => type === wanted);
  if (!box) throw new Unusable('damaged');
  return box;
}

function itemTypes(file: Buffer, { body, end }: Box): Map<number, string> {
  return new Map(
    boxesIn(file, body + (file[body] === 0 ? 6 : 8), end).map((entry) => {
      const idBytes = file[entry.body] === 2 ? 2 : 4;
      const typeAt = entry.body + 6 + idBytes;
      return [numbersFrom(file, entry.body + 4)(idBytes), file.toString('latin1', typeAt, typeAt + 4)];
    }),
  );
}

/** What the `meta` box's children say that the file holds, and where (ISO 14496-12, 8.11.3 and 8.11.6). */
export function itemsOf(file: Buffer, meta: Box[]): Item[] {
  const types = itemTypes(file, boxOf(meta, 'iinf'));
  const read = numbersFrom(file, boxOf(meta, 'iloc').body);
  const version = read(4) >>> 24;
  const sizes = read(2);
  const idBytes = version < 2 ? 2 : 4;
  const items: Item[] = [];
  for (let left = read(idBytes), parts = 0; left > 0; left--) {
    const type = types.get(read(idBytes)) ?? '';
    const method = version > 0 ? read(2) & 15 : 0;
    const isElsewhere = read(2) !== 0;
    if (isElsewhere || method > 1) throw new Unusable('unsupported_format');
    const base = read((sizes >> 4) & 15) + (method === 1 ? boxOf(meta, 'idat').body : 0);
    const count = read(2);
    if ((parts += count + 1) > MAX_PARTS) throw new Unusable('too_large');
    const spans = Array.from({ length: count }, () => {
      if (version > 0) read(sizes & 15);
      const start = base + read(sizes >> 12);
      return { start, end: start + read((sizes >> 8) & 15) };
    });
    items.push({ type, spans });
  }
  return items;
}
