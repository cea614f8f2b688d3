import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { makeZip } from 'client-zip';
import type { FastifyReply } from 'fastify';
import { INERT, savedAs } from './downloadHeaders';

export const ZIP_ROUTE = { compress: false, exposeHeadRoute: false } as const;

export interface ZipEntry {
  name: string;
  lastModified?: Date;
  input: Readable | string;
}

/** Streams a zip with one entry open at a time, which is closed if the reader goes away. */
export function sendZip(reply: FastifyReply, name: string, entries: AsyncIterable<ZipEntry>): FastifyReply {
  let open: Readable | undefined;
  async function* watched(): AsyncGenerator<ZipEntry> {
    for await (const entry of entries) {
      if (entry.input instanceof Readable) open = entry.input;
      if (zip.destroyed) return void open?.destroy();
      yield entry;
    }
  }
  const zip: Readable = Readable.fromWeb(makeZip(watched()) as ReadableStream).on('close', () =>
    open?.destroy(),
  );
  return reply
    .headers({ ...INERT, 'content-type': 'application/zip', 'content-disposition': savedAs(name) })
    .send(zip);
}
