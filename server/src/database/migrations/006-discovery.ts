import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table book_numbers (
      person uuid not null references accounts on delete cascade,
      number_hash bytea not null,
      primary key (person, number_hash)
    );

    -- What a person has spent budget on, and may look up again for free.
    create table checked_numbers (
      person uuid not null references accounts on delete cascade,
      number_hash bytea not null,
      checked_at timestamptz not null,
      primary key (person, number_hash)
    );
  `.execute(db);
}
