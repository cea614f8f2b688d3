import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table files (
      id text collate "C" primary key,
      uploader text collate "C" not null generated always as (left(id, 36)) stored,
      state text not null default 'expected'
        check (state in ('expected', 'uploading', 'arrived', 'ready', 'failed', 'removed')),
      bytes bigint not null default 0,
      facts jsonb,
      versions jsonb,
      touched_at timestamptz not null,
      due_at timestamptz,
      tries integer not null default 0,
      crashes integer not null default 0
    );
    create index files_by_uploader on files (uploader) where state in ('uploading', 'arrived', 'ready');
    create index files_by_due on files (due_at) where due_at is not null;

    create table file_refs (
      home uuid not null,
      born bigint not null,
      file text collate "C" not null,
      space text collate "C" not null,
      kind text collate "C" not null,
      id text collate "C" not null,
      parent text collate "C" not null,
      is_settled boolean not null default false,
      primary key (file, space, kind, id)
    );
    create index file_refs_by_parent on file_refs (home, parent);
  `.execute(db);
}
