import { rowKey, type RowRef, type StoredRow, type Thread, threadKey } from '@friends/core/sync/row';
import type { ListRef, Source } from '@friends/core/sync/source';
import type { SpaceId } from '@friends/core/sync/space';
import type { Version } from '@friends/core/sync/wire';
import { ROW_COLUMNS, type Sealer, type TableRow } from './Sealer';
import { type Connection, prepared } from './sql';

interface Want extends ListRef {
  want: 'row' | 'kind' | 'thread' | 'last';
  id?: string;
}

// A thread's last row is wanted for its number alone, so its data is neither sent nor decrypted.
const selectWanted = prepared<TableRow & { n: number }>(
  'selectWanted',
  `select w.n, ${ROW_COLUMNS}
   from rows from (json_to_recordset($1) as (want text, space text, kind text, id text, parent text))
     with ordinality as w (want, space, kind, id, parent, n),
   lateral (
     select * from rows where w.want = 'row' and (space, kind, id) = (w.space, w.kind, w.id)
     union all
     select * from rows where w.want = 'kind' and (space, kind) = (w.space, w.kind)
     union all
     select * from rows where w.want = 'thread' and (space, kind, parent) = (w.space, w.kind, w.parent)
     union all
     (select home, sort, seq, born, space, kind, id, parent, null, null from rows
      where w.want = 'last' and (space, kind, parent) = (w.space, w.kind, w.parent)
      order by sort desc limit 1)
   ) r`,
);

/**
 * The rows that a batch has asked for. Commands are synchronous, so a read that is not loaded yet comes
 * back empty and is noted; the batch loads all such reads at once and runs again.
 */
export class LoadedRows implements Source {
  private readonly loaded = new Map<string, StoredRow[]>();
  private readonly missed: { want: Want; found: StoredRow[] }[] = [];

  constructor(private readonly versions: ReadonlyMap<SpaceId, Version>) {}

  /** Calls `run` until it has read nothing new, and returns its last result. */
  async settle<Value>(connection: Connection, sealer: Sealer, run: () => Value): Promise<Value> {
    for (;;) {
      const value = run();
      const missed = this.missed.splice(0);
      if (missed.length === 0) return value;
      const rows = await selectWanted(connection, JSON.stringify(missed.map(({ want }) => want)));
      for (const { n, ...row } of rows) missed[n - 1]?.found.push(sealer.open(row));
    }
  }

  row(ref: RowRef): StoredRow | undefined {
    const { space, kind, id } = ref;
    return this.read(rowKey(ref), { want: 'row', space, kind, id })[0];
  }

  rows({ space, kind, parent }: ListRef): StoredRow[] {
    const want = parent === undefined ? 'kind' : 'thread';
    return this.read(want + threadKey({ space, kind, parent: parent ?? '' }), { want, space, kind, parent });
  }

  lastSort(thread: Thread): number {
    const { space, kind, parent } = thread;
    return this.read(`last${threadKey(thread)}`, { want: 'last', space, kind, parent })[0]?.sort ?? 0;
  }

  head(space: SpaceId): number {
    return this.versions.get(space)?.seq ?? 0;
  }

  private read(key: string, want: Want): StoredRow[] {
    let found = this.loaded.get(key);
    if (!found) {
      this.loaded.set(key, (found = []));
      this.missed.push({ want, found });
    }
    return found;
  }
}
