import { readFile } from 'node:fs/promises';
import type { FilePort } from '@friends/client/ports';
import { sendByTus } from '@friends/client/uploads/sendByTus';
import type { FileId } from '@friends/core/sync/files';
import { DefaultHttpStack, type HttpStack } from 'tus-js-client';
import type { FaultyNetwork } from './FaultyNetwork';

/** Stands in for the files on a device's disk. Clients that share them are tabs of one browser. */
export type FileCopies = Map<FileId, { bytes: Buffer; isBusy?: boolean }>;

async function read(uri: string): Promise<Buffer> {
  return uri.startsWith('file:')
    ? readFile(new URL(uri))
    : Buffer.from(await (await fetch(uri)).arrayBuffer());
}

function throughFaults(network: FaultyNetwork, id: FileId): HttpStack {
  return {
    getName: () => 'FaultyNetwork',
    createRequest(method, url) {
      const request = new DefaultHttpStack({}).createRequest(method, url);
      const send = request.send.bind(request);
      request.send = (body: Buffer | null) =>
        network.upload({ id, method, bytes: body?.length ?? 0 }, () => send(body));
      return request;
    },
  };
}

export function createNodeFilePort(origin: string, network: FaultyNetwork, copies: FileCopies): FilePort {
  return {
    serverUrl: origin,
    async keep(id, uri, maxBytes) {
      const bytes = await read(uri).catch(() => undefined);
      if (!bytes) return { ok: false, error: 'file_unreadable' };
      if (bytes.length > maxBytes) return { ok: false, error: 'too_large' };
      copies.set(id, { bytes });
      return { ok: true, value: bytes.length };
    },
    uriOf: async (id) => (copies.has(id) ? `copy:${id}` : undefined),
    drop: async (id) => void copies.delete(id),
    send(transfer) {
      const bytes = copies.get(transfer.id)?.bytes;
      const pieces = bytes && { size: bytes.length, slice: bytes.subarray.bind(bytes) };
      return sendByTus(origin, transfer, async () => pieces, throughFaults(network, transfer.id));
    },
    async unlessBusy(id, work) {
      const copy = copies.get(id) ?? { isBusy: false };
      if (copy.isBusy) return;
      copy.isBusy = true;
      await work().finally(() => (copy.isBusy = false));
    },
  };
}
