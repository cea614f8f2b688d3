import { mayGiveAway, mayManage } from '@friends/core/groups/access';
import { everyoneIn } from '@friends/core/groups/rows';
import { personIn } from '@friends/core/groups/views';
import type { PersonId } from '@friends/core/ids';
import type { Person } from '@friends/core/people/person';
import { listed } from '@friends/core/words';
import { useLive } from '../../../session/useLive';

export interface Managed extends Person {
  /** Only those who are in this group. */
  guardians: { personId: PersonId; name: string }[];
  mayManage: boolean;
  mayGiveAway: boolean;
}

/** A group's children and placeholders. */
export function useManaged(groupId: string): Managed[] {
  return useLive(
    ({ view, personId: me }) => {
      const everyone = everyoneIn(view, groupId).map(({ data }) => data);
      return everyone
        .filter(({ status }) => status === 'managed')
        .map(({ personId, guardians = [] }) => ({
          ...personIn(view, groupId, personId),
          guardians: everyone.filter((each) => guardians.includes(each.personId)),
          mayManage: mayManage(view, groupId, me, personId),
          mayGiveAway: mayGiveAway(view, groupId, me, personId),
        }));
    },
    [groupId],
  );
}

export const guardianNames = ({ guardians }: Managed): string => listed(guardians.map(({ name }) => name));

/** A sentence to add to a warning, if this member is a child's only guardian in the group. */
export function whoLeavesWith(memberId: PersonId, managed: readonly Managed[]): string {
  const names = managed.flatMap(({ type, name, guardians }) =>
    type === 'child' && guardians.every(({ personId }) => personId === memberId) ? name : [],
  );
  return names.length > 0 ? ` ${listed(names)} will leave too.` : '';
}
