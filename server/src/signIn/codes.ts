import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@friends/core/signIn/endpoints';
import type { Clock } from '@friends/core/time/clock';
import { MINUTE } from '@friends/core/time/durations';
import type { Kysely } from 'kysely';
import type { Tables } from '../database/tables';
import { deriveKey, keyedHash } from '../keys';
import type { CodePurpose } from './codeMessage';
import type { Recipient } from './recipient';

export const CODE_LIFETIME = 10 * MINUTE;
const MAX_TRIES = 5;

/** Where a code goes and what it is for. Unless it is for signing in, only the device that asked can use it. */
export interface CodeUse extends Recipient {
  purpose: CodePurpose;
  deviceId?: string;
}

const nameOf = ({ address, purpose, deviceId }: CodeUse): string =>
  purpose === 'signIn' ? address : `${purpose} ${deviceId} ${address}`;

export interface Codes {
  /** Makes `code` the only one that works for this use. */
  save(use: CodeUse, code: string): Promise<void>;
  /** Uses up a try, and the code too if it is right. */
  redeem(use: CodeUse, code: string): Promise<boolean>;
}

export function randomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function createCodes({
  db,
  secret,
  clock,
}: {
  db: Kysely<Tables>;
  secret: string;
  clock: Clock;
}): Codes {
  const key = deriveKey(secret, 'sign-in codes');
  const hashCode = (use: CodeUse, code: string): Buffer => keyedHash(key, `${code} ${nameOf(use)}`);

  return {
    async save(use, code) {
      const fresh = {
        code_hash: hashCode(use, code),
        tries: 0,
        expires_at: new Date(clock.now() + CODE_LIFETIME),
      };
      await db
        .insertInto('sign_in_codes')
        .values({ address_hash: keyedHash(key, nameOf(use)), ...fresh })
        .onConflict((conflict) => conflict.column('address_hash').doUpdateSet(fresh))
        .execute();
    },

    async redeem(use, code) {
      const addressHash = keyedHash(key, nameOf(use));
      // The try is counted before the code is compared, so guesses sent at once can't share one.
      const { numUpdatedRows } = await db
        .updateTable('sign_in_codes')
        .set((column) => ({ tries: column('tries', '+', 1) }))
        .where('address_hash', '=', addressHash)
        .where('tries', '<', MAX_TRIES)
        .where('expires_at', '>', new Date(clock.now()))
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) return false;

      const { numDeletedRows } = await db
        .deleteFrom('sign_in_codes')
        .where('address_hash', '=', addressHash)
        .where('code_hash', '=', hashCode(use, code))
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0n;
    },
  };
}
