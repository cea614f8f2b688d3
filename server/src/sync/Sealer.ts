import { createCipheriv, createDecipheriv, createSecretKey, type KeyObject, randomBytes } from 'node:crypto';
import { rowKey, type RowRef, type StoredRow } from '@friends/core/sync/row';
import { LRUCache } from 'lru-cache';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** A row as `ROW_COLUMNS` selects it. */
export interface TableRow extends StoredRow {
  sealed: Buffer | null;
  wrapped: string | null;
}

/** For a query that calls the rows table `r`. */
export const ROW_COLUMNS = `r.space, r.kind, r.id, r.parent, r.sort, r.seq, r.born, r.data, r.sealed,
  case when r.sealed is not null then
    (select wrapped from thread_keys k where k.space = r.space and k.parent = r.parent)
  end as wrapped`;

/** Encryption at rest. Each thread has its own key, stored wrapped by one that is not in the database. */
export class Sealer {
  private readonly serverKey: KeyObject;
  // Cached by the wrapped key, not by thread, so a rollback or a restore can't leave a wrong one here.
  private readonly keys = new LRUCache<string, KeyObject>({
    max: 10_000,
    memoMethod: (wrapped) => createSecretKey(decrypt(this.serverKey, Buffer.from(wrapped, 'base64'), 'key')),
  });

  constructor(serverKey: Uint8Array) {
    this.serverKey = createSecretKey(serverKey);
  }

  /** For a worker thread to make its own sealer. */
  exportKey(): Uint8Array {
    return this.serverKey.export();
  }

  newWrappedKey(): string {
    return encrypt(this.serverKey, randomBytes(32), 'key').toString('base64');
  }

  seal(row: RowRef, data: object, wrapped: string): Buffer {
    return encrypt(this.keys.memo(wrapped), Buffer.from(JSON.stringify(data)), rowKey(row));
  }

  open({ sealed, wrapped, ...row }: TableRow): StoredRow {
    return sealed ? { ...row, data: this.unseal(row, sealed, wrapped) } : row;
  }

  unseal(row: RowRef, sealed: Buffer, wrapped: string | null | undefined): object {
    if (!wrapped) throw new Error('A sealed row has no key');
    return JSON.parse(decrypt(this.keys.memo(wrapped), sealed, rowKey(row)).toString());
  }
}

// Drawn in bulk: a call for one costs almost as much as encrypting a message.
const ivs = (function* (): Generator<Buffer, never> {
  for (;;) {
    const stock = randomBytes(256 * IV_BYTES);
    for (let at = 0; at < stock.length; at += IV_BYTES) yield stock.subarray(at, at + IV_BYTES);
  }
})();

/** `place` is authenticated, so that ciphertext copied to another row does not open there. */
function encrypt(key: KeyObject, plain: Buffer, place: string): Buffer {
  const iv = ivs.next().value;
  const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(Buffer.from(place));
  return Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

function decrypt(key: KeyObject, sealed: Buffer, place: string): Buffer {
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, IV_BYTES))
    .setAAD(Buffer.from(place))
    .setAuthTag(sealed.subarray(-TAG_BYTES));
  const plain = decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES));
  // In GCM this adds no bytes. It throws unless the tag is right.
  decipher.final();
  return plain;
}
