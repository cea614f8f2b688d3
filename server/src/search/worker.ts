import type { Result } from '@friends/core/api/endpoint';
import type { Hits } from '@friends/core/search/messages';
import pg from 'pg';
import { workerData } from 'piscina';
import { Sealer } from '../sync/Sealer';
import { searchHistory, type SearchTask } from './searchHistory';

export interface WorkerSetup {
  database: pg.PoolConfig;
  defaultUser: string | undefined;
  serverKey: Uint8Array;
}

const { database, defaultUser, serverKey }: WorkerSetup = workerData;
pg.defaults.user = defaultUser;
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
const pool = new pg.Pool(database);
// A lost connection fails its search, and the next one opens another.
pool.on('connect', (client) => client.on('error', () => {})).on('error', () => {});
const sealer = new Sealer(serverKey);

export const search = (task: SearchTask): Promise<Result<Hits>> => searchHistory(pool, sealer, task);
