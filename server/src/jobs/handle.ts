import type { Job } from '@friends/core/sync/job';
import type { TaskList } from 'graphile-worker';

/** A job that throws is tried again later, so `run` must be safe to repeat. */
export function handle<Payload>(job: Job<Payload>, run: (payload: Payload) => Promise<void>): TaskList {
  return { [job.name]: (payload) => run(job.payload.parse(payload)) };
}
