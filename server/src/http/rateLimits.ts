import type { Clock } from '@friends/core/time/clock';
import { sql, type Kysely } from 'kysely';
import type { Tables } from '../database/tables';
import { deriveKey, keyedHash } from '../keys';
import { ApiFailure } from './ApiFailure';

/** At most `max` uses of `key` in the `period` (milliseconds) that starts with the first. */
export interface Limit {
  key: string;
  max: number;
  period: number;
}

export interface RateLimits {
  /** Counts a use of every limit, or of none and throws `too_many_requests`. Keep their order the same. */
  spend(limits: Limit[]): Promise<void>;
  refund(limits: Limit[]): Promise<void>;
}

/** Counts in PostgreSQL, so that all processes agree and a restart forgets nothing. */
export function createRateLimits({
  db,
  secret,
  clock,
}: {
  db: Kysely<Tables>;
  secret: string;
  clock: Clock;
}): RateLimits {
  const hashKey = deriveKey(secret, 'rate limits');
  const hash = ({ key, period }: Limit): Buffer => keyedHash(hashKey, `${period} ${key}`);

  async function spendOne(transaction: Kysely<Tables>, limit: Limit): Promise<void> {
    const isOver = sql`used.resets_at <= ${new Date(clock.now())}`;
    const { numAffectedRows } = await sql`
      insert into rate_limits as used (key_hash, uses, resets_at)
      values (${hash(limit)}, 1, ${new Date(clock.now() + limit.period)})
      on conflict (key_hash) do update set
        uses = case when ${isOver} then 1 else used.uses + 1 end,
        resets_at = case when ${isOver} then excluded.resets_at else used.resets_at end
      where ${isOver} or used.uses < ${limit.max}::bigint
    `.execute(transaction);
    if (!numAffectedRows) throw new ApiFailure('too_many_requests');
  }

  return {
    spend: (limits) =>
      db.transaction().execute(async (transaction) => {
        for (const limit of limits) await spendOne(transaction, limit);
      }),

    async refund(limits) {
      for (const limit of limits) {
        await db
          .updateTable('rate_limits')
          .set((column) => ({ uses: column('uses', '-', 1) }))
          .where('key_hash', '=', hash(limit))
          .where('uses', '>', 0)
          .execute();
      }
    },
  };
}
