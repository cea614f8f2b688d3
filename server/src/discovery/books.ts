import { MAX_BOOK_NUMBERS } from '@friends/core/discovery/numbers';
import type { PersonId } from '@friends/core/ids';
import { type Kysely, sql } from 'kysely';
import type { Tables } from '../database/tables';
import { ApiFailure } from '../http/ApiFailure';

export async function bookSize(db: Kysely<Tables>, person: PersonId): Promise<number> {
  const { size } = await db
    .selectFrom('book_numbers')
    .select(db.fn.countAll<number>().as('size'))
    .where('person', '=', person)
    .executeTakeFirstOrThrow();
  return size;
}

export function saveBook(
  db: Kysely<Tables>,
  person: PersonId,
  { hashes, isWhole }: { hashes: Buffer[]; isWhole: boolean },
): Promise<void> {
  const given = sql`select unnest(${hashes}::bytea[])`;
  const kept = sql`select number_hash from book_numbers where person = ${person}`;
  return db.transaction().execute(async (transaction) => {
    await sql`select from accounts where person = ${person} for no key update`.execute(transaction);
    if (isWhole)
      await sql`
        delete from book_numbers where person = ${person} and number_hash = any(array(${kept} except ${given}))
      `.execute(transaction);
    await sql`
      insert into book_numbers (person, number_hash) select ${person}, * from (${given} except ${kept}) added
    `.execute(transaction);
    if ((await bookSize(transaction, person)) > MAX_BOOK_NUMBERS) throw new ApiFailure('too_large');
  });
}

/** With the record of what was looked up, which holds the same hashes. */
export function removeBook(db: Kysely<Tables>, person: PersonId): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('book_numbers').where('person', '=', person).execute();
    await transaction.deleteFrom('checked_numbers').where('person', '=', person).execute();
  });
}
