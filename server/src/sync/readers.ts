import { groupBy } from '@friends/core/collections';
import type { Grant } from '@friends/core/sync/model';
import { homeOf } from '@friends/core/sync/space';
import type { Cursor } from '@friends/core/sync/wire';
import { type Connection, prepared } from './sql';

const replace = prepared<{ person: string }>(
  'replaceReaders',
  `with wanted as (select * from json_populate_recordset(null::readers, $2)),
   dropped as (
     delete from readers
     where via = any($1) and (space, person, via) not in (select space, person, via from wanted)
     returning person
   ),
   granted as (
     insert into readers select * from wanted
     on conflict (space, person, via) do update set floor = excluded.floor where readers.floor <> excluded.floor
     returning person
   )
   select person from dropped union select person from granted`,
);

/** Stores these homes' grants, and returns the people whose access changed. */
export async function replaceReaders(
  connection: Connection,
  grants: Map<string, Grant[]>,
): Promise<string[]> {
  if (grants.size === 0) return [];
  const readers = [...grants].flatMap(([via, ofHome]) =>
    ofHome.map((grant) => ({ ...grant, via, home: homeOf(grant.space) })),
  );
  const changed = await replace(connection, [...grants.keys()], JSON.stringify(readers));
  return changed.map(({ person }) => person);
}

const selectReadable = prepared<Cursor & { person: string }>(
  'selectReadable',
  `select r.person, r.space, min(r.floor) as floor, coalesce(s.head, 0) as seq, s.commit
   from readers r left join spaces s on s.id = r.space
   where r.person = any($1) group by r.person, r.space, s.id`,
);

/** The spaces that each person may read, at their heads. Every read starts here. */
export async function readableSpaces(
  connection: Connection,
  people: string[],
): Promise<(person: string) => Cursor[]> {
  const byPerson = groupBy(await selectReadable(connection, people), (row) => row.person);
  return (person) =>
    (byPerson.get(person) ?? []).map(({ space, floor, seq, commit }) => ({ space, floor, seq, commit }));
}
