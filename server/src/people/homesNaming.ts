import type { PersonId } from '@friends/core/ids';
import type { Engine } from '../sync/Engine';
import { prepared } from '../sync/sql';

const selectHomes = prepared<{ home: string }>(
  'selectHomesNaming',
  `select distinct home from rows
   where kind in ('member', 'friend', 'block') and id = $1 and kind = any($2) and data is not null`,
);

/** The homes with a row of these kinds under a person's id: also groups they left, and people who block them. */
export async function homesNaming(
  { pool }: Engine,
  personId: PersonId,
  ...kinds: ('member' | 'friend' | 'block')[]
): Promise<string[]> {
  return (await selectHomes(pool, personId, kinds)).map(({ home }) => home);
}
