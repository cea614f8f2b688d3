import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table homes (
      id uuid primary key,
      erased boolean not null default false
    );

    -- Half-empty pages let a head advance without touching an index.
    create table spaces (
      id text collate "C" primary key,
      home uuid not null,
      head bigint not null,
      commit uuid not null
    ) with (fillfactor = 50);
    create index on spaces (home);

    create table readers (
      home uuid not null,
      space text collate "C" not null,
      person uuid not null,
      via uuid not null,
      floor bigint not null,
      primary key (space, person, via)
    );
    create index on readers (person);
    create index on readers (via);

    create table rows (
      home uuid not null,
      sort bigint not null,
      seq bigint not null,
      born bigint not null,
      space text collate "C" not null,
      kind text collate "C" not null,
      id text collate "C" not null,
      parent text collate "C" not null,
      data jsonb,
      sealed bytea
    );

    -- No two of these indexes share a column, so a query can use only the one it names. Otherwise a plan
    -- prepared while the table is small picks among them by chance, and later reads a whole chat for one row.
    create function row_key(space text, kind text, id text) returns text language sql immutable
      as $$ select space || '|' || kind || '|' || id $$;
    create function kind_key(space text, kind text) returns text language sql immutable
      as $$ select space || '|' || kind $$;
    create unique index rows_by_id on rows (row_key(space, kind, id));
    create index rows_by_thread on rows (kind_key(space, kind), parent, sort, id);
    create index rows_by_change on rows (space, seq);

    create table thread_keys (
      home uuid not null,
      space text collate "C" not null,
      parent text collate "C" not null,
      wrapped text not null,
      primary key (space, parent)
    );

    create table outcomes (
      person uuid not null,
      command uuid not null,
      at timestamptz not null,
      refusal text,
      primary key (person, command)
    );

    create index on outcomes using brin (at);

    create table commits (
      id uuid primary key,
      at timestamptz not null
    );

    create table config (
      only_row boolean primary key default true check (only_row),
      tools_off text[] not null default '{}'
    );
    insert into config default values;
  `.execute(db);
}
