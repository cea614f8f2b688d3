import { eraseThreadJob } from '@friends/core/sync/erasedThreads';
import { handle } from '../jobs/handle';
import type { Duties } from '../Services';
import type { Engine } from './Engine';
import { eraseThread } from './eraseThread';
import { pruneSync } from './prune';

export function syncDuties(engine: Engine): Duties {
  return {
    jobs: handle(eraseThreadJob, (thread) => eraseThread(engine, thread)),
    prune: () => pruneSync(engine),
  };
}
