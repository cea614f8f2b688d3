import { Logger, run, type Runner } from 'graphile-worker';
import { groupJobs } from '../groups/jobs';
import { peopleJobs } from '../people/jobs';
import type { Services } from '../Services';
import { pruneSignIn } from '../signIn/prune';
import { pruneSync } from '../sync/prune';

export function startJobs(services: Services): Promise<Runner> {
  const { engine, db } = services;
  return run({
    pgPool: engine.pool,
    concurrency: 2,
    noHandleSignals: true,
    // Its own messages quote errors, which can quote people's data.
    logger: new Logger(({ taskIdentifier }) => (level, _message, meta) => {
      if (level === 'error') engine.log.error({ job: taskIdentifier, err: meta?.error }, 'A job failed');
    }),
    crontab: '17 3 * * * prune',
    taskList: {
      ...peopleJobs(services),
      ...groupJobs(services),
      async prune() {
        await pruneSignIn(db, engine.clock.now());
        await pruneSync(engine);
      },
    },
  });
}
