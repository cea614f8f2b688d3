import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Each person's latest point. Unlogged, or the write-ahead log and its archives would hold a trail.
    create unlogged table locations (
      person uuid primary key,
      device uuid not null unique references devices on delete cascade,
      lat double precision not null,
      lng double precision not null,
      accuracy double precision not null,
      at bigint not null
    );

    -- A trigger, since a point also goes when its device is signed out or its account is deleted.
    create function announce_location() returns trigger language plpgsql as $$
    begin
      perform pg_notify('live', coalesce(new.person, old.person)::text);
      return null;
    end $$;
    create trigger announce after insert or update or delete on locations
      for each row execute function announce_location();
  `.execute(db);
}
