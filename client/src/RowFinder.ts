import { type Position, rowKey, type StoredRow, type Thread } from '@friends/core/sync/row';
import { pageEndpoint } from '@friends/core/sync/wire';
import { batch } from '@preact/signals-core';
import type { HeldSpace } from './HeldSpace';
import type { PagerParts } from './Pager';
import type { Absence } from './types';

/** Fetches single rows of a numbered thread, such as a quoted or pinned message, and keeps them on disk. */
export class RowFinder {
  constructor(private readonly parts: PagerParts) {}

  /** For a row that is not in memory. The first call starts looking for it. */
  seek(place: Thread & Position): Absence {
    const held = this.parts.replica.spaces.get(place.space);
    if (!held) return 'hidden';
    const known = held.absences.get(rowKey(place));
    if (known) return known;
    held.absences.set(rowKey(place), 'loading');
    void this.load(held, place).then((absence) =>
      batch(() => {
        held.absences.set(rowKey(place), absence);
        this.parts.replica.changes.announce(place.kind, place.space);
        this.parts.onLoaded();
      }),
    );
    return 'loading';
  }

  /** Lets the next look try again for the rows that did not load. */
  retry(): void {
    const { replica } = this.parts;
    let hasFailed = false;
    for (const { absences } of replica.spaces.values())
      for (const [key, absence] of absences) if (absence === 'failed') hasFailed = absences.delete(key);
    if (hasFailed) batch(() => replica.changes.announceAll());
  }

  /** Returns what to say if the row is still not in memory afterwards. */
  private async load(held: HeldSpace, place: Thread & Position): Promise<Absence> {
    const { replica, stored, store, call } = this.parts;
    const { space, kind, parent, sort } = place;
    const asked = held.cursor;
    let row: StoredRow | undefined = await store
      .transact((tx) => stored.readRow(tx, place, asked))
      .catch(() => undefined);
    if (!row) {
      const request = { thread: { space, kind, parent }, before: { sort: sort + 1, id: '' } };
      const answer = await call(pageEndpoint, { ...request, size: 1, floor: asked.floor });
      if (!answer.ok) return 'failed';
      row = answer.value.rows.find(({ id }) => id === place.id);
    }
    if (row && replica.spaces.get(space) === held) {
      const [newest, { cursor }] = [held.keep(row), held];
      store.transact((tx) => stored.writeRow(tx, newest, cursor)).catch(() => {});
    }
    return 'hidden';
  }
}
