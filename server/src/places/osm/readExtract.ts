import { createReadStream } from 'node:fs';
import { pipeline, type TransformCallback } from 'node:stream';
import { text } from 'node:stream/consumers';
import { OSMTransform } from 'osm-pbf-parser-node';
import { StartupProblem } from '../../StartupProblem';

export type Tags = Partial<Record<string, string>>;

export type Element = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: Element['type']; ref: number }[] }
);

/** The library throws at a damaged block, from where nobody could catch it. */
class Parser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    try {
      super._transform(chunk, encoding, next);
    } catch (cause) {
      next(new Error('Unreadable block', { cause }));
    }
  }
}

/** The library would take another format's first bytes for a length, and gather the whole file in memory. */
export async function checkExtract(file: string): Promise<void> {
  const start = await text(createReadStream(file, { end: 31 })).catch(() => {
    throw new StartupProblem(`There is no file to read at ${file}.`);
  });
  if (!start.includes('OSMHeader'))
    throw new StartupProblem(
      `${file} is not an OpenStreetMap extract in PBF format. Download the .osm.pbf, or convert this one with \`osmium cat\`.`,
    );
}

/** A few thousand elements at a time, in the file's order. */
export async function* readExtract(file: string, onRead: (bytes: number) => void): AsyncGenerator<Element[]> {
  const source = createReadStream(file);
  // The loop hears of any error.
  const blocks: AsyncIterable<Element[]> = pipeline(source, new Parser({}, { highWaterMark: 1 }), () => {});
  try {
    for await (const block of blocks) {
      // The first block holds only the file's header.
      yield block.filter(({ type }) => type);
      onRead(source.bytesRead);
    }
  } catch (cause) {
    throw new StartupProblem(`${file} is cut off, damaged or not packed with zlib. Download it again.`, {
      cause,
    });
  }
}
