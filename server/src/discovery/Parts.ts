import type { PersonId } from '@friends/core/ids';
import type { RateLimits } from '../http/rateLimits';
import type { Services } from '../Services';

export interface Parts extends Services {
  rateLimits: RateLimits;
  /** Differs for each owner, so that a dump doesn't show who has contacts in common. */
  hashNumber(owner: PersonId, number: string): Buffer;
}

export interface Searcher {
  personId: PersonId;
  network: string;
  /** Confirmed by a code. */
  ownNumber: string | null;
}

/** A number in E.164 form, with the searcher's hash of it. */
export interface Sought {
  number: string;
  hash: Buffer;
}
