import type { Model } from '@friends/core/sync/model';
import type { Clock } from '@friends/core/time/clock';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool, PoolClient } from 'pg';
import type { RowCache } from './RowCache';
import type { BatchResult } from './runBatch';
import type { Sealer } from './Sealer';
import type { Watchers } from './Watchers';

/**
 * Writes a feature's own tables in a batch's transaction. Readers are up to date by then; rows are being
 * written alongside. It runs for every batch, so with nothing to do it must send no statement.
 */
export type CommitHook = (connection: PoolClient, batch: BatchResult) => Promise<unknown>;

/** All that these viewers may see, and all that anyone who is watching may see of these subjects. */
export interface LiveScope {
  viewers: string[];
  subjects: string[];
  isWatching: (person: string) => boolean;
}

export interface Shown {
  viewer: string;
  subject: string;
  value: object;
  /** When it may change by time alone. */
  until: number;
}

/** What the parts of the sync engine share. */
export interface Engine {
  pool: Pool;
  model: Model;
  sealer: Sealer;
  cache: RowCache;
  watchers: Watchers;
  commitHooks: CommitHook[];
  /** Set by the feature that has live values. */
  liveSource?: (scope: LiveScope) => Promise<Shown[]>;
  clock: Clock;
  log: FastifyBaseLogger;
  /** Tells this process's notifications from those of others on the same database. */
  processId: string;
}
