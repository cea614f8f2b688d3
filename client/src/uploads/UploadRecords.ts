import { getOrCreate } from '@friends/core/collections';
import type { FileId } from '@friends/core/sync/files';
import { batch, type Signal, signal } from '@preact/signals-core';
import type { DeviceStore, StoreTransaction } from '../ports';
import { type StoreKeys, under } from '../storeKeys';

export interface UploadRecord {
  id: FileId;
  name: string;
  bytes: number;
  /** `abandoned`: the copy is gone, and the server has yet to hear of it. */
  stage: 'kept' | 'started' | 'arrived' | 'abandoned';
  /** When it reached this stage. */
  since: number;
}

export async function readUploads(tx: StoreTransaction, keys: StoreKeys): Promise<UploadRecord[]> {
  const records: UploadRecord[] = (await tx.values(under(keys.uploads))).map((text) => JSON.parse(text));
  return records.sort((a, b) => a.since - b.since);
}

/** What the device knows of each file that it has a copy of, in memory and on the disk that tabs share. */
export class UploadRecords {
  private readonly records = new Map<FileId, UploadRecord>();
  private readonly version = signal(0);
  private readonly followed = new Map<FileId, Signal<UploadRecord | undefined>>();
  /** The version at which each record last changed, until the disk has taken that change. */
  private readonly unsaved = new Map<FileId, number>();

  constructor(
    private readonly store: DeviceStore,
    private readonly keys: StoreKeys,
    stored: readonly UploadRecord[],
  ) {
    for (const record of stored) this.records.set(record.id, record);
  }

  /** Followed like the view, as is `get`. */
  all(): UploadRecord[] {
    this.follow();
    return [...this.records.values()];
  }

  /** The earliest first. */
  at(stage: UploadRecord['stage']): UploadRecord[] {
    return this.all()
      .filter((record) => record.stage === stage)
      .sort((a, b) => a.since - b.since);
  }

  get(id: FileId): UploadRecord | undefined {
    return getOrCreate(this.followed, id, () => signal(this.records.get(id))).value;
  }

  /** Takes effect at once. Resolves with whether the disk took it. */
  set(id: FileId, record: UploadRecord | undefined): Promise<boolean> {
    return batch(() => {
      this.remember(id, record);
      this.unsaved.set(id, this.version.peek());
      return this.save([id]);
    });
  }

  /** Takes in what other tabs have done, with one file or with all. */
  async reread(only?: FileId): Promise<void> {
    if (this.unsaved.size > 0) await this.save([...this.unsaved.keys()]);
    const stored = await this.store.transact(async (tx): Promise<UploadRecord[]> => {
      if (!only) return readUploads(tx, this.keys);
      const text = await tx.get(this.keys.upload(only));
      return text ? [JSON.parse(text)] : [];
    });
    const byId = new Map(stored.map((record) => [record.id, record]));
    batch(() => {
      for (const id of only ? [only] : new Set([...this.records.keys(), ...byId.keys()]))
        if (!this.unsaved.has(id) && JSON.stringify(byId.get(id)) !== JSON.stringify(this.records.get(id)))
          this.remember(id, byId.get(id));
    });
  }

  private follow(): number {
    return this.version.value;
  }

  private remember(id: FileId, record: UploadRecord | undefined): void {
    if (record) this.records.set(id, record);
    else this.records.delete(id);
    const followed = this.followed.get(id);
    if (followed) followed.value = record;
    this.version.value = this.version.peek() + 1;
  }

  private async save(ids: FileId[]): Promise<boolean> {
    const upTo = this.version.peek();
    try {
      await this.store.transact(async (tx) => {
        for (const id of ids) {
          const record = this.records.get(id);
          if (record) await tx.put([[this.keys.upload(id), JSON.stringify(record)]]);
          else await tx.delete(this.keys.upload(id));
        }
      });
    } catch {
      return false;
    }
    for (const id of ids) if ((this.unsaved.get(id) ?? 0) <= upTo) this.unsaved.delete(id);
    return true;
  }
}
