import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // The kinds that go by a person's id in a home that is not theirs.
  await sql`create index rows_by_person on rows (id) where kind in ('member', 'friend', 'block')`.execute(db);
}
