import type { Kysely } from 'kysely';
import type { Tables } from '../database/tables';

/** Deletes the codes and counts that no longer have any effect. */
export async function pruneSignIn(db: Kysely<Tables>, now: number): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', new Date(now)).execute();
  await db.deleteFrom('rate_limits').where('resets_at', '<=', new Date(now)).execute();
}
