import { isAdmin, mayInvite } from '@friends/core/groups/access';
import { activeMembers, everyoneIn, type GroupRow, type Role } from '@friends/core/groups/rows';
import type { Tool } from '@friends/core/groups/tools';
import { myGroups, myGroupsWith, personIn, shownTools } from '@friends/core/groups/views';
import type { Person } from '@friends/core/people/person';
import { useLive } from '../../session/useLive';

export interface OfGroup {
  group: GroupRow;
}

export interface GroupMember extends Person {
  role: Role;
}

export function useGroups(): GroupRow[] {
  return useLive(({ view, personId }) => myGroups(view, personId), []);
}

/** My groups that show this tool, narrowed to one if `groupId` is given. */
export function useGroupsWith(tool: Tool, groupId?: string): GroupRow[] {
  return useLive(
    ({ view, personId, toolsOff }) =>
      myGroupsWith(tool, view, personId, toolsOff.value).filter(({ id }) => !groupId || id === groupId),
    [groupId, tool],
  );
}

/** Undefined unless I am in it and it is not deleted. */
export function useGroup(groupId: string): GroupRow | undefined {
  return useLive(
    ({ view, personId }) => myGroups(view, personId).find(({ id }) => id === groupId),
    [groupId],
  );
}

export function useTools(group: GroupRow): Tool[] {
  return useLive(({ toolsOff }) => shownTools(group, toolsOff.value), [group]);
}

/** Those with an account. */
export function useMembers(groupId: string): GroupMember[] {
  return useLive(
    ({ view }) =>
      activeMembers(view, groupId).map(({ data }) => ({
        ...personIn(view, groupId, data.personId),
        role: data.role,
      })),
    [groupId],
  );
}

/** Children and placeholders too. */
export function usePeople(groupId: string): Person[] {
  return useLive(
    ({ view }) => everyoneIn(view, groupId).map(({ data }) => personIn(view, groupId, data.personId)),
    [groupId],
  );
}

/** Children and placeholders count too. */
export function usePeopleCount(groupId: string): number {
  return useLive(({ view }) => everyoneIn(view, groupId).length, [groupId]);
}

export function useIsAdmin(groupId: string): boolean {
  return useLive(({ view, personId }) => isAdmin(view, groupId, personId), [groupId]);
}

export function useMayInvite(groupId: string, withHistory = false): boolean {
  return useLive(
    ({ view, personId }) => mayInvite(view, groupId, personId, withHistory),
    [groupId, withHistory],
  );
}
