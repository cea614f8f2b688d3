import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import type { Result } from '@friends/core/api/endpoint';
import { type Hits, searchMessagesEndpoint } from '@friends/core/search/messages';
import { MINUTE } from '@friends/core/time/durations';
import pg from 'pg';
import { Piscina } from 'piscina';
import { ApiFailure } from '../http/ApiFailure';
import { serve } from '../http/serve';
import type { Duties, Services } from '../Services';
import type { SearchTask } from './searchHistory';
import { Turns } from './Turns';
import type { WorkerSetup } from './worker';

/** Half of the cores at most, since the rest serve chat. Each worker has a database connection of its own. */
const WORKERS = Math.min(4, Math.ceil(availableParallelism() / 2));
const MAX_WAITING = 25 * WORKERS;

// Given with each task: a pool whose own file fails to load leaves its tasks waiting for ever.
const HANDLER = { filename: new URL('worker.ts', import.meta.url).href, name: 'search' };

export async function startSearch({ http, devices, engine }: Services): Promise<Duties> {
  const turns = new Turns();
  const workerData: WorkerSetup = {
    database: { ...engine.pool.options, types: undefined },
    defaultUser: pg.defaults.user,
    serverKey: engine.sealer.exportKey(),
  };
  const workers = new Piscina<SearchTask, Result<Hits>>({
    execArgv: ['--require', createRequire(import.meta.url).resolve('tsx/cjs')],
    workerData,
    minThreads: 0,
    maxThreads: WORKERS,
    stricterFIFO: true,
    idleTimeout: 30 * MINUTE,
    // Otherwise an idle worker sleeps through what happens to its connection.
    atomics: 'disabled',
  });
  workers.on('error', (err) => http.log.error({ err }, 'A search worker failed'));

  serve(http, searchMessagesEndpoint, async (input, request) => {
    const { personId } = await devices.authenticate(request);
    if (workers.queueSize >= MAX_WAITING) throw new ApiFailure('unavailable');
    const result = await turns.take(personId, () => workers.run({ ...input, personId }, HANDLER));
    if (!result.ok) throw new ApiFailure(result.error);
    return result.value;
  });

  return { close: () => workers.destroy() };
}
