import type { FilePort } from '@friends/client/ports';
import { type Pieces, sendByTus } from '@friends/client/uploads/sendByTus';
import type { FileId } from '@friends/core/sync/files';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

const BASE_64_URI = /^data:[^,]*;base64,/;

/** Among the documents, since the system empties the cache when it likes. */
const folderOf = (id: FileId): Directory => new Directory(Paths.document, 'uploads', id);

function copyOf(id: FileId): File | undefined {
  const folder = folderOf(id);
  return folder.exists ? folder.list().find((entry) => entry instanceof File) : undefined;
}

export function createFilePort(serverUrl: string): FilePort {
  return {
    serverUrl,
    async keep(id, uri, maxBytes) {
      const source = BASE_64_URI.test(uri) ? undefined : readable(uri);
      if (source === null) return { ok: false, error: 'file_unreadable' };
      if (source && source.size > maxBytes) return { ok: false, error: 'too_large' };
      try {
        folderOf(id).create({ intermediates: true });
        // Apple's players tell a file's format by its extension.
        const copy = new File(folderOf(id), `copy${/\.\w+$/.exec(source?.uri ?? '')?.[0] ?? ''}`);
        if (source) await source.copy(copy);
        else copy.write(uri.replace(BASE_64_URI, ''), { encoding: 'base64' });
        return { ok: true, value: copy.size };
      } catch {
        return { ok: false, error: 'device_full' };
      }
    },
    uriOf: async (id) => copyOf(id)?.uri,
    async drop(id) {
      if (folderOf(id).exists) folderOf(id).delete();
    },
    send: (transfer) =>
      sendByTus(serverUrl, transfer, async () => {
        const copy = copyOf(transfer.id);
        return copy && piecesOf(copy);
      }),
  };
}

function readable(uri: string): File | null {
  try {
    const file = new File(uri);
    return file.exists ? file : null;
  } catch {
    return null;
  }
}

/** `File.slice` would read the whole file for each piece. */
function piecesOf(file: File): Pieces {
  return {
    size: file.size,
    slice(start, end) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}
