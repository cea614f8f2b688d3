import { groupBy } from '../collections';
import { mayActFor } from '../groups/access';
import { currentId } from '../groups/rows';
import { type PersonId, Uuid } from '../ids';
import { defineCommand } from '../sync/command';
import type { DataOf } from '../sync/row';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import { inDraws, OfParticipant, onDraw } from './access';
import { MAX_WISHES } from './limits';
import { type DrawRow, idIn, Wish, WishText } from './rows';

export type ListedWish = DataOf<typeof Wish>;

/** A null text removes the wish. */
export const WishChange = { wishId: Uuid, text: WishText.nullable() };

/** Each person's, oldest first. */
export function wishesIn(reader: Reader, draw: DrawRow): Map<PersonId, ListedWish[]> {
  const wishes = reader.list(Wish, draw.space, draw.id).map(({ data }) => data);
  return groupBy(wishes, ({ personId }) => currentId(reader, homeOf(draw.space), personId));
}

export const setWish = defineCommand({
  name: 'setWish',
  input: OfParticipant.extend(WishChange),
  ...inDraws,
  run: onDraw(({ groupId, wishId, text, personId: given }, tx, draw) => {
    const id = idIn(draw, wishId);
    const before = tx.get(Wish, draw.space, id);
    const personId = currentId(tx, groupId, before?.data.personId ?? given);
    if (!mayActFor(tx, groupId, tx.actor, personId)) return 'not_allowed';
    if (text === null) return before && tx.remove(Wish, before);
    if (!before && (wishesIn(tx, draw).get(personId)?.length ?? 0) >= MAX_WISHES) return 'too_many_wishes';
    tx.put(Wish, draw.space, { id, parent: draw.id, data: { wishId, personId, text } });
  }),
});
