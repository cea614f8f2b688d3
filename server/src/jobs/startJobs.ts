import { Logger, run, type Runner } from 'graphile-worker';
import type { Duties } from '../Services';
import type { Engine } from '../sync/Engine';

export function startJobs({ pool, log }: Engine, duties: readonly Duties[]): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: 4,
    noHandleSignals: true,
    // Its own messages quote errors, which can quote people's data.
    logger: new Logger(({ taskIdentifier }) => (level, _message, meta) => {
      if (level === 'error') log.error({ job: taskIdentifier, err: meta?.error }, 'A job failed');
    }),
    crontab: '17 3 * * * prune',
    taskList: {
      ...Object.fromEntries(duties.flatMap(({ jobs = {} }) => Object.entries(jobs))),
      async prune() {
        for (const each of duties) await each.prune?.();
      },
    },
  });
}
