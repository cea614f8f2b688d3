import { DrawEntry } from '../draws/rows';
import { type Gathering, guestsOf, isGoing } from '../events/guests';
import { everyoneIn } from '../groups/rows';
import type { PersonId } from '../ids';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { Expense, oneEach, type Parts } from './rows';
import { payersOf } from './shares';

/** Holding a seat for a grandmother adds her to the group, but not to its groceries. */
function isOnlyInDraws(reader: Reader, groupId: string, id: PersonId): boolean {
  const space = mainSpace(groupId);
  return (
    reader.list(DrawEntry, space).some(({ data }) => data.personId === id) &&
    !reader
      .list(Expense, space)
      .some(({ data }) => !data.isDeleted && (id in data.split.parts || payersOf(data).includes(id)))
  );
}

/** Whom a new bill is split among: those going to its event with their plus-ones, or else the grown-ups. */
export function usualShares(reader: Reader, groupId: string, gathering?: Gathering): Parts {
  const going = gathering ? guestsOf(reader, gathering).filter(isGoing) : [];
  if (going.length > 0)
    return Object.fromEntries(going.map(({ person, plusOnes }) => [person.id, 1 + plusOnes]));
  const sharing = everyoneIn(reader, groupId).filter(({ data: { type, personId } }) =>
    type === 'placeholder' ? !isOnlyInDraws(reader, groupId, personId) : type !== 'child',
  );
  return oneEach(sharing.map(({ data }) => data.personId));
}
