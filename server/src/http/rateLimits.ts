import type { Clock } from '@friends/core/time/clock';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { Tables } from '../database/tables';
import { deriveKey, keyedHash } from '../keys';
import { ApiFailure } from './ApiFailure';
import { mapInSlices } from './mapInSlices';

/** At most `max` uses of `key` in the `period` (milliseconds) that starts with the first. */
export interface Limit {
  key: string;
  max: number;
  period: number;
  /** How many this counts for. One unless given. */
  uses?: number;
}

export interface RateLimits {
  /** Counts the uses of every limit, or of none and throws `too_many_requests`. */
  spend(limits: Limit[]): Promise<void>;
  /** Those that `spend` would refuse just now. */
  exceeded(limits: Limit[]): Promise<Set<Limit>>;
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

  return {
    async spend(limits) {
      const wanted = asTable(limits, await mapInSlices(limits, hash));
      const now = sql`${new Date(clock.now())}::timestamptz`;
      await db.transaction().execute(async (transaction) => {
        // In one order, so that two callers can't each hold a row that the other waits for.
        const { rows } = await sql`
          with wanted as (select * from ${wanted}), counted as (
            insert into rate_limits as used (key_hash, uses, resets_at)
            select key_hash, uses, ${now} + period * interval '1 millisecond' from wanted order by key_hash
            on conflict (key_hash) do update set
              uses = excluded.uses + case when used.resets_at > ${now} then used.uses else 0 end,
              resets_at = case when used.resets_at > ${now} then used.resets_at else excluded.resets_at end
            returning key_hash, uses
          )
          select from counted join wanted using (key_hash) where counted.uses > wanted.max
        `.execute(transaction);
        if (rows.length > 0) throw new ApiFailure('too_many_requests');
      });
    },

    async exceeded(limits) {
      const { rows } = await sql<{ place: number }>`
        select place from ${asTable(limits, await mapInSlices(limits, hash))}
        where wanted.uses + coalesce((
          select uses from rate_limits where key_hash = wanted.key_hash and resets_at > ${new Date(clock.now())}
        ), 0) > wanted.max
      `.execute(db);
      return new Set(rows.flatMap(({ place }) => limits[place - 1] ?? []));
    },

    async refund(limits) {
      for (const limit of limits) {
        await db
          .updateTable('rate_limits')
          .set({ uses: sql`greatest(uses - ${limit.uses ?? 1}, 0)` })
          .where('key_hash', '=', hash(limit))
          .execute();
      }
    },
  };
}

const asTable = (limits: Limit[], hashes: Buffer[]): RawBuilder<unknown> => sql`
  unnest(
    ${hashes}::bytea[],
    ${limits.map(({ uses = 1 }) => uses)}::integer[],
    ${limits.map(({ max }) => max)}::bigint[],
    ${limits.map(({ period }) => period)}::bigint[]
  ) with ordinality as wanted (key_hash, uses, max, period, place)
`;
