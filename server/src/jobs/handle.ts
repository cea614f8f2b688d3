import type { Job } from '@friends/core/sync/job';
import type { TaskList } from 'graphile-worker';

/** A job that throws is tried again later, so `run` must be safe to repeat. A later job has a higher number. */
export function handle<Payload>(
  job: Job<Payload>,
  run: (payload: Payload, number: number) => Promise<void>,
): TaskList {
  return { [job.name]: (payload, helpers) => run(job.payload.parse(payload), Number(helpers.job.id)) };
}
