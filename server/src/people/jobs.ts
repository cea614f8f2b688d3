import { refreshMembership } from '@friends/core/groups/memberCommands';
import { spreadProfileJob } from '@friends/core/people/commands';
import { homeOf } from '@friends/core/sync/space';
import type { TaskList } from 'graphile-worker';
import { handle } from '../jobs/handle';
import type { Services } from '../Services';
import { readableSpaces } from '../sync/readers';

export function peopleJobs({ engine, committer }: Services): TaskList {
  return handle(spreadProfileJob, async ({ personId }) => {
    const spaces = (await readableSpaces(engine.pool, [personId]))(personId);
    const homes = new Set(spaces.map(({ space }) => homeOf(space)).filter((home) => home !== personId));
    await Promise.all([...homes].map((groupId) => committer.run(personId, refreshMembership, { groupId })));
  });
}
