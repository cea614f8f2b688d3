import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table push_targets (
      device uuid primary key references devices on delete cascade,
      person uuid not null,
      address text collate "C" not null unique,
      target jsonb not null
    );
    create index on push_targets (person, device);
  `.execute(db);
}
