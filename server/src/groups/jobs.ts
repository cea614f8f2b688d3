import { purgeGroup, purgeGroupJob } from '@friends/core/groups/groupCommands';
import type { TaskList } from 'graphile-worker';
import { handle } from '../jobs/handle';
import type { Services } from '../Services';

export function groupJobs({ committer }: Services): TaskList {
  return handle(purgeGroupJob, async ({ groupId, actor, deletedAt }) => {
    await committer.run(actor, purgeGroup, { groupId, deletedAt });
  });
}
