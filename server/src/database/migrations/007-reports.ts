import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table reports (
      number integer primary key generated always as identity,
      id uuid not null,
      reporter uuid not null,
      reported uuid not null,
      subject text not null,
      reason text not null,
      made_at timestamptz not null,
      sealed bytea not null,
      wrapped text not null,
      unique (reporter, id)
    );

    create table unfinished_deletions (person uuid primary key);
  `.execute(db);
}
