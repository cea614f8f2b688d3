import type { Model } from '@friends/core/sync/model';
import type { Clock } from '@friends/core/time/clock';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { RowCache } from './RowCache';
import type { Sealer } from './Sealer';

/** What the parts of the sync engine share. */
export interface Engine {
  pool: Pool;
  model: Model;
  sealer: Sealer;
  cache: RowCache;
  clock: Clock;
  log: FastifyBaseLogger;
  /** Tells this process's notifications from those of others on the same database. */
  processId: string;
}
