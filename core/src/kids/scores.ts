import { sumOf } from '../collections';
import { currentId, everyoneIn } from '../groups/rows';
import { personIn } from '../groups/views';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { lifetimePoints } from '../tasks/points';
import { PointsTotal, Task } from '../tasks/rows';
import { SpentTotal } from './rows';

/** One person's points in a group, with those of the child or placeholder that they were. */
export interface Score {
  person: Person;
  earned: number;
  spent: number;
  /** Below zero if a task was undone after its points were spent. */
  left: number;
}

export function scoreOf(reader: Reader, groupId: string, personId: PersonId): Score {
  const person = personIn(reader, groupId, personId);
  const earned = lifetimePoints(reader, groupId, personId);
  const spent = sumOf(reader.list(SpentTotal, mainSpace(groupId)), ({ data }) =>
    currentId(reader, groupId, data.personId) === person.id ? data.spent : 0,
  );
  return { person, earned, spent, left: earned - spent };
}

/** Whoever has earned most first. */
export function scoresIn(reader: Reader, groupId: string): Score[] {
  return everyoneIn(reader, groupId)
    .map(({ data }) => scoreOf(reader, groupId, data.personId))
    .sort((a, b) => b.earned - a.earned);
}

export const usesPoints = (reader: Reader, groupId: string): boolean =>
  reader.list(PointsTotal, mainSpace(groupId)).some(({ data }) => data.earned > 0) ||
  reader.list(Task, mainSpace(groupId)).some(({ data }) => data.points > 0 && !data.isDeleted);
