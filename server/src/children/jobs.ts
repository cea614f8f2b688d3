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
import { handle } from '../jobs/handle';
import { homesNaming } from '../people/homesNaming';
import type { Services } from '../Services';
import { readRows } from '../sync/readRows';

export function childJobs({ engine, committer }: Services): TaskList {
  async function inEachGroup(childId: PersonId, run: (groupId: string) => Promise<unknown>): Promise<void> {
    await Promise.all((await homesNaming(engine, childId, 'member')).map(run));
  }

  return {
    ...handle(spreadChildJob, async ({ childId }) => {
      const avatar = await readRows(engine, (reader) => childOf(reader, childId)?.data.avatar);
      const actor = avatar ? uploaderOf(avatar.id) : childId;
      await inEachGroup(childId, (groupId) =>
        committer.run(actor, refreshChildMembership, { groupId, childId }),
      );
    }),

    ...handle(forgetChildJob, async ({ childId, actor }) => {
      await inEachGroup(childId, (groupId) =>
        committer.run(actor, forgetMember, { groupId, personId: childId }),
      );
      await committer.run(actor, eraseChild, { childId });
    }),

    ...handle(handOverChildJob, async ({ childId, accountId, guardianId }) => {
      await inEachGroup(childId, (groupId) =>
        committer.run(accountId, takeOverMembership, { groupId, childId, guardianId }),
      );
      await committer.run(accountId, eraseChild, { childId });
    }),
  };
}
