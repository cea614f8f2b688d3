import {
  eraseChild,
  forgetChildJob,
  refreshChildMembership,
  spreadChildJob,
} from '@friends/core/children/commands';
import { handOverChildJob, takeOverMembership } from '@friends/core/children/handOver';
import { childOf } from '@friends/core/children/rows';
import { forgetMember } from '@friends/core/groups/memberCommands';
import type { PersonId } from '@friends/core/ids';
import { uploaderOf } from '@friends/core/sync/files';
import type { TaskList } from 'graphile-worker';
import type { z } from 'zod';
import { handle } from '../jobs/handle';
import { homesNaming } from '../people/homesNaming';
import type { Services } from '../Services';
import type { Engine } from '../sync/Engine';
import { readRows } from '../sync/readRows';

async function inEachGroup(
  engine: Engine,
  childId: PersonId,
  run: (groupId: string) => Promise<unknown>,
): Promise<void> {
  await Promise.all((await homesNaming(engine, childId, 'member')).map(run));
}

/** Safe to run twice, at the same time too. */
export async function finishHandOver(
  { engine, committer }: Services,
  { childId, accountId, guardianId }: z.infer<typeof handOverChildJob.payload>,
): Promise<void> {
  await inEachGroup(engine, childId, async (groupId) => {
    const refusal = await committer.run(accountId, takeOverMembership, { groupId, childId, guardianId });
    // The account may have been deleted meanwhile. A place that it has taken already is left alone.
    if (refusal === 'not_found') await committer.run(childId, forgetMember, { groupId, personId: childId });
  });
  await committer.run(accountId, eraseChild, { childId });
}

export function childJobs(services: Services): TaskList {
  const { engine, committer } = services;
  return {
    ...handle(spreadChildJob, async ({ childId }) => {
      const avatar = await readRows(engine, (reader) => childOf(reader, childId)?.data.avatar);
      const actor = avatar ? uploaderOf(avatar.id) : childId;
      await inEachGroup(engine, childId, (groupId) =>
        committer.run(actor, refreshChildMembership, { groupId, childId }),
      );
    }),

    ...handle(forgetChildJob, async ({ childId, actor }) => {
      await inEachGroup(engine, childId, (groupId) =>
        committer.run(actor, forgetMember, { groupId, personId: childId }),
      );
      await committer.run(actor, eraseChild, { childId });
    }),

    ...handle(handOverChildJob, (handOver) => finishHandOver(services, handOver)),
  };
}
