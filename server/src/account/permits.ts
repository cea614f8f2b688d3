import type { Clock } from '@friends/core/time/clock';
import { jwtVerify, SignJWT } from 'jose';
import { deriveKey, keyedHash } from '../keys';

interface Permits {
  issue(terms: readonly unknown[], lifetime: number): Promise<string>;
  /** False once it has expired, or if any of the terms differs. */
  holds(permit: string, terms: readonly unknown[]): Promise<boolean>;
}

/** The terms go into the signing key, so a permit reveals none of them and nothing has to be stored. */
export function createPermits(secret: string, clock: Clock): Permits {
  const rootKey = deriveKey(secret, 'account permits');
  const keyFor = (terms: readonly unknown[]): Buffer => keyedHash(rootKey, JSON.stringify(terms));
  return {
    issue: (terms, lifetime) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(new Date(clock.now() + lifetime))
        .sign(keyFor(terms)),
    holds: (permit, terms) =>
      jwtVerify(permit, keyFor(terms), { algorithms: ['HS256'], currentDate: new Date(clock.now()) }).then(
        Boolean,
        () => false,
      ),
  };
}
