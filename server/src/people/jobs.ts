import { refreshMembership } from '@friends/core/groups/memberCommands';
import { spreadProfileJob } from '@friends/core/people/commands';
import type { TaskList } from 'graphile-worker';
import { handle } from '../jobs/handle';
import type { Services } from '../Services';
import { homesNaming } from './homesNaming';

export function peopleJobs({ engine, committer }: Services): TaskList {
  return handle(spreadProfileJob, async ({ personId }) => {
    const homes = await homesNaming(engine, personId, 'member');
    await Promise.all(homes.map((groupId) => committer.run(personId, refreshMembership, { groupId })));
  });
}
