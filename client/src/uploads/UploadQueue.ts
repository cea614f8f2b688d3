import type { Result } from '@friends/core/api/endpoint';
import { getOrCreate } from '@friends/core/collections';
import { MAX_FILE_BYTES } from '@friends/core/files/limits';
import { MAX_FILES_REVIEWED } from '@friends/core/files/uploads';
import type { FileId } from '@friends/core/sync/files';
import { MINUTE } from '@friends/core/time/durations';
import { computed, type Signal, signal, untracked } from '@preact/signals-core';
import type { UnfinishedUpload, Uploads, UploadState } from '../types';
import type { UploadParts } from './parts';
import { namedIn, reviewUploads } from './reviewUploads';
import { Sender } from './Sender';
import type { UploadRecord } from './UploadRecords';

/** A copy stays this long after it has arrived, to be shown while the server prepares its own. */
const LINGER_MS = 5 * MINUTE;

/** Takes each file from its copy on the device, through sending, to dropping the copy. */
export class UploadQueue implements Uploads {
  readonly count = computed(() => this.parts.records.at('started').length);
  private readonly sender: Sender;
  private readonly uris = new Map<FileId, Signal<string | undefined>>();
  /** Kept by this tab and not started: they are still in its composer, however long ago that was. */
  private readonly picked = new Map<FileId, UploadRecord>();
  private readonly stopFollowing: (() => void)[];
  private cancelLinger: (() => void) | undefined;
  private reviewing = Promise.resolve();
  private lastStart = 0;
  private isReviewQueued = false;
  private isClosed = false;

  constructor(private readonly parts: UploadParts) {
    this.sender = new Sender(parts, {
      onArrived: (id) => this.move(id, 'arrived'),
      onRemoved: (id) => void this.drop(id),
    });
    const earliestArrived = computed(() => parts.records.at('arrived')[0]);
    this.stopFollowing = [
      parts.connection.subscribe((connection) => this.sender.turn(connection === 'online')),
      // A command may have deleted what a failed upload was for, or named one that is abandoned.
      parts.outbox.waiting.subscribe((waiting) => {
        if (waiting.length > 0) return;
        if (this.sender.failures.peek().size + parts.records.at('abandoned').length > 0) this.review();
      }),
      earliestArrived.subscribe((record) => {
        this.cancelLinger?.();
        if (!record) return;
        const left = Math.min(record.since - parts.clock.now(), 0) + LINGER_MS;
        this.cancelLinger = parts.clock.after(Math.max(left, 0), () => void this.drop(record.id));
      }),
    ];
  }

  async keep(uri: string): Promise<Result<{ id: FileId; bytes: number }>> {
    const { records, files, clock } = this.parts;
    const id = this.parts.newFileId();
    const record = { id, name: '', bytes: 0, stage: 'kept', since: clock.now() } as const;
    // The record comes first, so that no copy is ever left that nothing knows of.
    const kept: Result<number> = (await records.set(id, record))
      ? await files.keep(id, uri, MAX_FILE_BYTES)
      : { ok: false, error: 'device_full' };
    if (!kept.ok || this.isClosed) {
      await this.drop(id);
      return kept.ok ? { ok: false, error: 'signed_out' } : kept;
    }
    const sized = { ...record, bytes: kept.value };
    void records.set(id, sized);
    this.picked.set(id, sized);
    this.sender.untried.add(id);
    this.uris.set(id, signal(await this.findUri(id)));
    return { ok: true, value: { id, bytes: kept.value } };
  }

  start(id: FileId, name: string): void {
    // If another tab has dropped the copy meanwhile, the person sees the upload fail.
    const record = this.picked.get(id) ?? this.parts.records.get(id);
    if (record?.stage !== 'kept' && record?.stage !== 'started') return;
    this.picked.delete(id);
    const since = (this.lastStart = Math.max(this.parts.clock.now(), this.lastStart + 1));
    void this.parts.records.set(id, { ...record, name, stage: 'started', since });
    // Once for files that are started together, which then go in the order in which they were last asked for.
    void Promise.resolve().then(() => since === this.lastStart && this.sender.advance());
  }

  /** Before the command is stored, so that the disk never holds it without its files being started. */
  startNamedIn(input: unknown): void {
    const kept = new Set([...untracked(() => this.parts.records.at('kept')), ...this.picked.values()]);
    for (const { id, name } of namedIn(input, [...kept])) this.start(id, name);
  }

  /** Their command was discarded. They go, unless the review finds that something else names them. */
  releaseNamedIn(input: unknown): void {
    for (const { id } of namedIn(input, this.parts.records.at('started'))) {
      this.move(id, 'kept', { since: 0 });
      this.sender.reset(id);
    }
    for (const { id } of namedIn(input, this.parts.records.at('arrived'))) this.cancel(id);
    this.review();
  }

  cancel(id: FileId): void {
    this.picked.delete(id);
    if (this.parts.records.get(id)?.stage === 'kept') void this.drop(id);
    else this.abandon(id);
  }

  retry(id: FileId): void {
    this.sender.reset(id);
    this.sender.advance();
  }

  stateOf(id: FileId): UploadState | undefined {
    const record = this.parts.records.get(id);
    return record?.stage === 'started' ? this.sender.stateOf(record) : undefined;
  }

  list(): UnfinishedUpload[] {
    return this.parts.records
      .at('started')
      .map((record) => ({ id: record.id, name: record.name, ...this.sender.stateOf(record) }));
  }

  localUri(id: FileId): string | undefined {
    const record = this.parts.records.get(id);
    if (!record || record.stage === 'abandoned') return undefined;
    return getOrCreate(this.uris, id, () => {
      const uri = signal<string>();
      void this.findUri(id).then((found) => (uri.value = found));
      return uri;
    }).value;
  }

  /** Catches up with other tabs and with the server on the files that are not being sent. */
  review(): void {
    if (this.isReviewQueued) return;
    this.isReviewQueued = true;
    this.reviewing = this.reviewing.then(async () => {
      this.isReviewQueued = false;
      if (this.isClosed) return;
      // After a fault, the next pull brings another review.
      const verdicts = await reviewUploads(this.parts).catch(() => []);
      for (const [record, verdict] of verdicts) {
        if (this.isClosed || this.parts.records.get(record.id) !== record) continue;
        if (verdict === 'start') this.start(record.id, record.name);
        else if (verdict === 'drop') await this.drop(record.id);
        else if (!this.picked.has(record.id)) this.abandon(record.id);
      }
      this.sender.advance();
    });
  }

  /** The files that others may be waiting for. */
  unfinished(): FileId[] {
    const { records } = this.parts;
    return [...records.at('started'), ...records.at('abandoned')]
      .slice(0, MAX_FILES_REVIEWED)
      .map(({ id }) => id);
  }

  async wipe(): Promise<void> {
    await this.parts.records.reread();
    for (const { id } of this.parts.records.all()) await this.drop(id);
  }

  close(): void {
    this.isClosed = true;
    for (const stop of this.stopFollowing) stop();
    this.cancelLinger?.();
    this.sender.turn(false);
  }

  private move(id: FileId, stage: UploadRecord['stage'], changes?: Partial<UploadRecord>): void {
    const { records, clock } = this.parts;
    const record = records.get(id);
    if (record) void records.set(id, { ...record, stage, since: clock.now(), ...changes });
  }

  private abandon(id: FileId): void {
    this.move(id, 'abandoned');
    this.sender.reset(id);
    // It is dropped again once the server has heard.
    this.parts.files.drop(id).catch(() => {});
    this.review();
  }

  /** If the copy won't go, its record stays, for another try at the next start. */
  private async drop(id: FileId): Promise<void> {
    try {
      await this.parts.files.drop(id);
    } catch {
      return;
    }
    await this.parts.records.set(id, undefined);
    this.sender.reset(id);
    this.uris.delete(id);
  }

  private findUri(id: FileId): Promise<string | undefined> {
    return this.parts.files.uriOf(id).catch(() => undefined);
  }
}
