import { z } from 'zod';
import { groupHome, InGroup, isAdmin, mayActFor, membersOrSelf } from '../groups/access';
import { activeMembers, currentId, memberOf, presentAmong } from '../groups/rows';
import { type PersonId, Uuid } from '../ids';
import type { Row } from '../sync/row';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import { Zone } from '../time/localTime';
import { type HandInRow, Task } from './rows';
import type { Todo } from './todo';

/** For a personal task, `groupId` is the person's own id. `zone` is the device's, which says what day it is. */
export const OfTask = InGroup.extend({ taskId: Uuid, zone: Zone.optional() });
export type OfTask = z.infer<typeof OfTask>;
export const OfRound = OfTask.extend({ round: z.int() });
export type OfRound = z.infer<typeof OfRound>;

export const inAnyTasks = { tool: 'tasks', homes: groupHome, allow: membersOrSelf };

const guardiansAmong = (reader: Reader, groupId: string, people: readonly PersonId[]): PersonId[] =>
  presentAmong(
    reader,
    groupId,
    people.flatMap((id) => memberOf(reader, groupId, id)?.data.guardians ?? []),
  );

/** Who judges these people's work: the guardians of the children among them, or else its maker and the admins. */
export function approversOf(
  reader: Reader,
  task: Pick<Row<{ createdBy: PersonId }>, 'space' | 'data'>,
  people: readonly PersonId[],
): PersonId[] {
  const groupId = homeOf(task.space);
  const guardians = guardiansAmong(reader, groupId, people);
  if (guardians.length > 0) return guardians;
  const admins = activeMembers(reader, groupId).filter(({ data }) => data.role === 'admin');
  return [task.data.createdBy, ...admins.map(({ data }) => data.personId)];
}

export function mayApprove(reader: Reader, { space, data }: HandInRow, personId: PersonId): boolean {
  const task = reader.get(Task, space, data.taskId);
  return (
    task !== undefined && approversOf(reader, task, [data.doerId, ...data.assigneeIds]).includes(personId)
  );
}

/** Whoever a task's checks are meant for can't lift them, or raise its points. */
export function maySetTerms(reader: Reader, { task, groupId, series }: Todo, personId: PersonId): boolean {
  if (!series.needsProof && !series.needsApproval) return true;
  return [...approversOf(reader, task, []), ...guardiansAmong(reader, groupId, series.assigneeIds)].includes(
    personId,
  );
}

export const mayUndo = (reader: Reader, groupId: string, actor: PersonId, doerId: PersonId): boolean =>
  mayActFor(reader, groupId, actor, currentId(reader, groupId, doerId)) || isAdmin(reader, groupId, actor);
