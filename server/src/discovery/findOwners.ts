import type { Found } from '@friends/core/discovery/personalLinks';
import { Block } from '@friends/core/friends/rows';
import type { PersonId } from '@friends/core/ids';
import { Profile } from '@friends/core/people/rows';
import { mainSpace } from '@friends/core/sync/space';
import { sql } from 'kysely';
import { mapInSlices } from '../http/mapInSlices';
import type { Parts, Searcher } from './Parts';

/**
 * The people whom the searcher may find, by number. So that timing tells nothing, an unused number gets a
 * made-up owner, every owner gets every check, and only those who pass leave the database.
 */
export async function findOwners(
  { db, hashNumber }: Parts,
  { personId: me, ownNumber }: Searcher,
  numbers: string[],
): Promise<Map<string, Found>> {
  const { rows: owners } = await sql<{ id: PersonId }>`
    with sought as materialized (
      select *, gen_random_uuid() as nobody from unnest(${numbers}::text[]) with ordinality as given (number, place)
    )
    select coalesce((select person from accounts where phone = number), nobody) as id from sought order by place
  `.execute(db);
  const ids = owners.map(({ id }) => id);
  const myHashes = await mapInSlices(ids, (id) => hashNumber(id, ownNumber ?? 'no number'));

  const { rows } = await sql<Found & { number: string }>`
    with checked as materialized (
      select number, owner,
        (select data from rows where row_key(space, kind, id) = row_key(main, ${Profile.name}, owner::text)) as profile,
        (select data from rows where row_key(space, kind, id) = row_key(main, ${Block.name}, ${me})) as their_block,
        (select data from rows
         where row_key(space, kind, id) = row_key(${mainSpace(me)}, ${Block.name}, owner::text)) as my_block,
        (select true from book_numbers where person = owner and number_hash = my_hash) as has_me
      from unnest(${numbers}::text[], ${ids}::uuid[], ${ids.map(mainSpace)}::text[], ${myHashes}::bytea[])
        as sought (number, owner, main, my_hash)
    )
    select number, owner as id, profile ->> 'name' as name from checked
    where profile is not null and their_block is null and my_block is null
      and (profile ->> 'discoverableBy' = 'everyone' or has_me or owner = ${me})
  `.execute(db);
  return new Map(rows.map(({ number, ...found }) => [number, found]));
}
