import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table places (
      id text collate "C" primary key,
      listing jsonb not null
    );

    create table place_entries (
      spot point not null,
      place text collate "C" not null,
      phrase text collate "C" not null,
      words text collate "C" not null
    );
    -- A search passes over entries without leaving these two.
    create index on place_entries (phrase) include (spot, place, words);
    create index on place_entries using gist (spot) include (place, words);
    create index on place_entries (place);
  `.execute(db);
}
