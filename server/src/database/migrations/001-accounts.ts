import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- How a person signs in. Children and placeholders are people without a row here.
    create table accounts (
      person uuid primary key,
      email text unique,
      phone text unique,
      created_at timestamptz not null,
      check (email is not null or phone is not null)
    );

    create table devices (
      id uuid primary key,
      person uuid not null references accounts on delete cascade,
      name text not null,
      created_at timestamptz not null,
      last_seen_at timestamptz not null
    );
    create index on devices (person);

    create table sign_in_codes (
      address_hash bytea primary key,
      code_hash bytea not null,
      tries integer not null,
      expires_at timestamptz not null
    );

    create table rate_limits (
      key_hash bytea primary key,
      uses integer not null,
      resets_at timestamptz not null
    );

    create table secret_check (
      is_only_row boolean primary key default true check (is_only_row),
      value bytea not null
    );
  `.execute(db);
}
