import { type Gathering, guestsOf, isGoing } from '../events/guests';
import { everyoneIn } from '../groups/rows';
import type { Reader } from '../sync/source';
import { oneEach, type Parts } from './rows';

/** Whom a new bill is split among: those going to its event with their plus-ones, or else all but the children. */
export function usualShares(reader: Reader, groupId: string, gathering?: Gathering): Parts {
  const going = gathering ? guestsOf(reader, gathering).filter(isGoing) : [];
  if (going.length > 0)
    return Object.fromEntries(going.map(({ person, plusOnes }) => [person.id, 1 + plusOnes]));
  return oneEach(
    everyoneIn(reader, groupId).flatMap(({ data }) => (data.type === 'child' ? [] : data.personId)),
  );
}
