import { groupBy } from '@friends/core/collections';
import type { Unchecked } from '@friends/core/discovery/numbers';
import { sql } from 'kysely';
import { ApiFailure } from '../http/ApiFailure';
import { mapInSlices } from '../http/mapInSlices';
import { limitsOn, MONTH, rangeOf } from './limits';
import type { Parts, Searcher, Sought } from './Parts';

/** Spends the searcher's budget on the numbers that are new to them. Returns those it doesn't cover. */
export async function spendBudget(
  parts: Parts,
  searcher: Searcher,
  sought: Sought[],
): Promise<Map<string, Unchecked>> {
  const byRange = groupBy(await newTo(parts, searcher, sought), ({ number }) => rangeOf(number));
  const ranges = await mapInSlices([...byRange], ([range, numbers]) => ({
    numbers,
    limits: limitsOn('newInRange', searcher, { range, uses: numbers.length }),
  }));
  const exceeded = await parts.rateLimits.exceeded(ranges.flatMap(({ limits }) => limits));
  const sparse = ranges.filter(({ limits }) => !limits.some((limit) => exceeded.has(limit)));
  const wanted = sparse.flatMap(({ numbers }) => numbers);

  const unchecked = new Map<string, Unchecked>();
  for (const { numbers } of ranges) for (const { number } of numbers) unchecked.set(number, 'crowded');
  if (wanted.length === 0) return unchecked;
  try {
    await parts.rateLimits.spend([
      ...limitsOn('newNumbers', searcher, { uses: wanted.length }),
      ...sparse.flatMap(({ limits }) => limits),
    ]);
    await noteChecked(parts, searcher, wanted);
    for (const { number } of wanted) unchecked.delete(number);
  } catch (error) {
    if (!(error instanceof ApiFailure)) throw error;
    for (const { number } of wanted) unchecked.set(number, 'overBudget');
  }
  return unchecked;
}

async function newTo({ db }: Parts, { personId }: Searcher, sought: Sought[]): Promise<Sought[]> {
  const { rows } = await sql<{ place: number }>`
    select place from unnest(${sought.map(({ hash }) => hash)}::bytea[]) with ordinality as sought (hash, place)
    where (select true from checked_numbers where person = ${personId} and number_hash = hash) is null
  `.execute(db);
  return rows.flatMap(({ place }) => sought[place - 1] ?? []);
}

async function noteChecked({ db, clock }: Parts, { personId }: Searcher, sought: Sought[]): Promise<void> {
  await sql`
    insert into checked_numbers (person, number_hash, checked_at)
    select ${personId}, unnest(${sought.map(({ hash }) => hash)}::bytea[]), ${new Date(clock.now())}
    on conflict do nothing
  `.execute(db);
}

/** Forgets old look-ups, except of the numbers that are still in the person's book. */
export async function pruneChecked({ db, clock }: Parts): Promise<void> {
  await sql`
    delete from checked_numbers checked
    where checked_at <= ${new Date(clock.now() - MONTH)} and not exists (
      select from book_numbers where (person, number_hash) = (checked.person, checked.number_hash)
    )
  `.execute(db);
}
