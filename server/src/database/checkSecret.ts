import type { Kysely } from 'kysely';
import { deriveKey } from '../keys';
import { StartupProblem } from '../StartupProblem';
import type { Tables } from './tables';

/** Ties a database to the secret that it is first used with, so that no data is written under a second. */
export async function checkSecret(db: Kysely<Tables>, secret: string): Promise<void> {
  const value = deriveKey(secret, 'secret check');
  await db
    .insertInto('secret_check')
    .values({ value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await db.selectFrom('secret_check').select('value').executeTakeFirstOrThrow();
  if (!stored.value.equals(value)) {
    throw new StartupProblem(
      'Set SERVER_SECRET to the one that this database was first used with, as its messages can’t be decrypted with another.',
    );
  }
}
