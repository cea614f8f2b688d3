import { sumOf } from '../collections';
import { currentId } from '../groups/rows';
import type { PersonId } from '../ids';
import type { Reader } from '../sync/source';
import { homeOf, mainSpace, type SpaceId } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { type Award, type CompletionRow, PointsTotal } from './rows';
import type { Todo } from './todo';

export const helperPoints = (points: number): number => Math.ceil(points / 2);

/** Each person once, the doer first. The assignees earn in full too, unless the task is for anyone. */
export function awardsFor(todo: Todo, doerId: PersonId, helperIds: readonly PersonId[]): Award[] {
  if (todo.points === 0) return [];
  const inFull = [doerId, ...(todo.isForAnyone ? [] : todo.doerIds)];
  return [...new Set([...inFull, ...helperIds])].map((personId) => ({
    personId,
    points: inFull.includes(personId) ? todo.points : helperPoints(todo.points),
  }));
}

export const awardTo = (reader: Reader, { space, data }: CompletionRow, personId: PersonId): number =>
  sumOf(data.awards, (award) =>
    currentId(reader, homeOf(space), award.personId) === personId ? award.points : 0,
  );

/** A `sign` of -1 takes them back. */
export function pay(tx: Transaction, space: SpaceId, awards: readonly Award[], sign: 1 | -1 = 1): void {
  for (const { personId, points } of awards) {
    const earned = (tx.get(PointsTotal, space, personId)?.data.earned ?? 0) + sign * points;
    tx.put(PointsTotal, space, { id: personId, data: { personId, earned } });
  }
}

/** All that a person has ever earned in a group, also as the child or placeholder that they were. */
export function lifetimePoints(reader: Reader, groupId: string, personId: PersonId): number {
  const person = currentId(reader, groupId, personId);
  return sumOf(reader.list(PointsTotal, mainSpace(groupId)), ({ data }) =>
    currentId(reader, groupId, data.personId) === person ? data.earned : 0,
  );
}
