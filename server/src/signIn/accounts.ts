import { randomUUID } from 'node:crypto';
import { PersonId } from '@friends/core/ids';
import type { Kysely } from 'kysely';
import type { Tables } from '../database/tables';
import type { Recipient } from './recipient';

/** The person who signs in with this address. Call it only once a code has proved that it is theirs. */
export async function findOrCreateAccount(
  db: Kysely<Tables>,
  { channel, address }: Recipient,
  now: number,
): Promise<PersonId> {
  const { person } = await db
    .insertInto('accounts')
    .values({ person: PersonId.parse(randomUUID()), [channel]: address, created_at: new Date(now) })
    // The update changes nothing, but makes PostgreSQL return the row that is already there.
    .onConflict((conflict) => conflict.column(channel).doUpdateSet({ [channel]: address }))
    .returning('person')
    .executeTakeFirstOrThrow();
  return person;
}
