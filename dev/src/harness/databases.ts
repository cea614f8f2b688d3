import { randomUUID } from 'node:crypto';
import { errorCode } from '@friends/server/errorCode';
import pg from 'pg';

const MISSING_DATABASE = '3D000';

export const localDatabaseUrl = process.env.DATABASE_URL || 'postgres://localhost/friend_group_social';

export const databaseName = (url: string): string => new pg.Client({ connectionString: url }).database ?? '';
const withName = (url: string, name: string): string => url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

export async function runAt(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const administer = (url: string, statement: string): Promise<void> =>
  runAt(withName(url, 'postgres'), statement);
const identifierOf = (url: string): string => pg.escapeIdentifier(databaseName(url));

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runAt(url, 'select');
  } catch (error) {
    if (errorCode(error) !== MISSING_DATABASE) throw error;
    await administer(url, `create database ${identifierOf(url)} template template0 encoding 'UTF8'`);
  }
}

/** An empty database beside the local one. Returns its address. */
export async function createScratchDatabase(): Promise<string> {
  const url = withName(localDatabaseUrl, `friends_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfMissing(url);
  return url;
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, `drop database if exists ${identifierOf(url)} with (force)`);
}

/** Replaces one database with a copy of another, as a backup or a restore does. Neither may be in use. */
export async function copyDatabase(from: string, to: string): Promise<void> {
  await dropDatabase(to);
  await administer(to, `create database ${identifierOf(to)} template ${identifierOf(from)}`);
}
