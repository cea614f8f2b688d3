import type { FilePort } from '@friends/client/ports';
import { sendByTus } from '@friends/client/uploads/sendByTus';
import { getOrCreate } from '@friends/core/collections';
import type { FileId } from '@friends/core/sync/files';
import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

interface Schema extends DBSchema {
  copies: { key: string; value: Blob };
}

/** Opened for each use, since a browser may drop a connection that lies idle. */
async function withCopies<Value>(work: (database: IDBPDatabase<Schema>) => Promise<Value>): Promise<Value> {
  const database = await openDB<Schema>('friends-uploads', 1, {
    upgrade: (created) => void created.createObjectStore('copies'),
  });
  return work(database).finally(() => database.close());
}

const copyOf = (id: FileId): Promise<Blob | undefined> =>
  withCopies((database) => database.get('copies', id));

export function createFilePort(serverUrl: string): FilePort {
  const uris = new Map<FileId, string>();
  return {
    serverUrl,
    async keep(id, uri, maxBytes) {
      const blob = await fetch(uri)
        .then((response) => response.blob())
        .catch(() => undefined);
      if (!blob) return { ok: false, error: 'file_unreadable' };
      if (blob.size > maxBytes) return { ok: false, error: 'too_large' };
      try {
        await withCopies((database) => database.put('copies', inert(blob), id));
        return { ok: true, value: blob.size };
      } catch {
        return { ok: false, error: 'device_full' };
      }
    },
    async uriOf(id) {
      const copy = await copyOf(id);
      return copy && getOrCreate(uris, id, () => URL.createObjectURL(copy));
    },
    async drop(id) {
      await withCopies((database) => database.delete('copies', id));
      URL.revokeObjectURL(uris.get(id) ?? '');
      uris.delete(id);
    },
    send: (transfer) => sendByTus(serverUrl, transfer, () => copyOf(transfer.id)),
    async unlessBusy(id, work) {
      // Plain HTTP has no locks. The server then turns away the tab that is behind.
      if (!isSecureContext) return work();
      await navigator.locks.request(`upload ${id}`, { ifAvailable: true }, (lock) => lock && work());
    },
  };
}

/** A blob's address is on our origin, where a page or an SVG would run if it were opened. */
function inert(blob: Blob): Blob {
  const isPlainMedia = /^(image|video|audio)\/[\w.-]+(;|$)/.test(blob.type);
  return isPlainMedia ? blob : blob.slice(0, blob.size, 'application/octet-stream');
}
