import { groupBy } from '@friends/core/collections';
import { type StoredRow, threadKey } from '@friends/core/sync/row';
import { type Cursor, type Edge, type Page, PAGE_SIZE, type PageRequest } from '@friends/core/sync/wire';
import { ApiFailure } from '../http/ApiFailure';
import type { Engine } from './Engine';
import { readableSpaces } from './readers';
import { ROW_COLUMNS, type TableRow } from './Sealer';
import { type Connection, inTransaction, prepared } from './sql';

/** Of a space's threads, this many start with a full page; the others with their newest row. */
const RECENT_THREADS = 5;

const selectPage = prepared<TableRow>(
  'selectPage',
  `select ${ROW_COLUMNS} from (
     select * from rows where kind_key(space, kind) = kind_key($1, $2) and parent = $3 and (sort, id) < ($4, $5)
     order by sort desc, id desc limit $7
   ) r
   where born > $6 order by sort desc, id desc`,
);

export function readPage(
  { pool, sealer }: Engine,
  person: string,
  { thread, before, size, floor }: PageRequest,
): Promise<Page> {
  return inTransaction(pool, 'repeatable read, read only', async (connection) => {
    const readable = (await readableSpaces(connection, [person]))(person);
    if (!readable.some((head) => head.space === thread.space && head.floor === floor))
      throw new ApiFailure('not_found');
    const rows = await selectPage(
      connection,
      thread.space,
      thread.kind,
      thread.parent,
      before.sort,
      before.id,
      floor,
      size + 1,
    );
    return {
      rows: rows.slice(0, size).map((row) => sealer.open(row)),
      hasOlder: rows.length > size,
    };
  });
}

// Hops backwards from one thread's newest row to the next thread's, so a long history is never read.
const selectNewest = prepared<TableRow & { size: number }>(
  'selectNewest',
  `with recursive newest as (
     select c.space, c.floor, k.kind, n.parent, n.born
     from json_to_recordset($1) as c (space text, floor bigint), unnest($2::text[]) as k (kind),
     lateral (
       select parent, born from rows where kind_key(space, kind) = kind_key(c.space, k.kind) order by parent desc, sort desc limit 1
     ) n
     union all
     select t.space, t.floor, t.kind, n.parent, n.born from newest t,
     lateral (
       select parent, born from rows where kind_key(space, kind) = kind_key(t.space, t.kind) and parent < t.parent
       order by parent desc, sort desc limit 1
     ) n
   ),
   threads as (
     select *, case when rank() over (partition by space order by born desc) <= ${RECENT_THREADS}
       then ${PAGE_SIZE} else 1 end as size
     from newest
   )
   select t.size, ${ROW_COLUMNS} from threads t,
   lateral (
     select * from rows where kind_key(space, kind) = kind_key(t.space, t.kind) and parent = t.parent
     order by sort desc, id desc limit t.size + 1
   ) r
   where r.born > t.floor order by r.sort desc, r.id desc`,
);

/** The newest rows of every paged thread in these spaces, and the edge of each that goes back further. */
export async function readNewestPages(
  { sealer }: Engine,
  connection: Connection,
  spaces: readonly Cursor[],
  kinds: readonly string[],
): Promise<{ rows: StoredRow[]; edges: Edge[] }> {
  const rows: StoredRow[] = [];
  const edges: Edge[] = [];
  for (const thread of groupBy(
    await selectNewest(connection, JSON.stringify(spaces), kinds),
    threadKey,
  ).values()) {
    for (const [index, { size, ...row }] of thread.entries()) {
      const { space, kind, parent, sort, id } = row;
      if (index < size) rows.push(sealer.open(row));
      if (index === size - 1 && thread.length > size) edges.push({ space, kind, parent, sort, id });
    }
  }
  return { rows, edges };
}
