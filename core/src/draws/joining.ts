import { z } from 'zod';
import { recordActivity } from '../activity/rows';
import { currentId, speakersFor } from '../groups/rows';
import { PersonId } from '../ids';
import { MAX_MEMBERS } from '../limits';
import { defineCommand } from '../sync/command';
import { homeOf } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { inDraws, mayDecideFor, OfDraw, OfParticipant, onDraw } from './access';
import { mendDrawsLater } from './mendLater';
import { isAround, participantsOf } from './participants';
import { DrawEntry, type DrawRow, idIn } from './rows';
import { removeEntry } from './slips';

/** Returns those who were not in yet. Anyone who has left the group meanwhile is passed over. */
export function enter(tx: Transaction, draw: DrawRow, people: readonly PersonId[]): PersonId[] {
  const groupId = homeOf(draw.space);
  const alreadyIn = new Set(participantsOf(tx, draw).map(({ id }) => id));
  const newcomers = [...new Set(people.map((id) => currentId(tx, groupId, id)))].filter(
    (id) => !alreadyIn.has(id) && isAround(tx, groupId, id),
  );
  for (const personId of newcomers)
    tx.put(DrawEntry, draw.space, { id: idIn(draw, personId), parent: draw.id, data: { personId } });
  return newcomers;
}

export const joinDraw = defineCommand({
  name: 'joinDraw',
  input: OfDraw.extend({ people: z.array(PersonId).min(1).max(MAX_MEMBERS) }),
  ...inDraws,
  run: onDraw(({ groupId, people }, tx, draw) => {
    if (!people.every((personId) => mayDecideFor(tx, draw, tx.actor, personId))) return 'not_allowed';
    if (draw.data.drawnAt) return 'already_drawn';
    for (const id of enter(tx, draw, people))
      tx.tell('addedToDraw', DrawEntry, draw.space, idIn(draw, id), speakersFor(tx, groupId, [id]));
  }),
});

/** Once names are drawn there is no way back in. Wishes stay, so that leaving before that can be undone. */
export const leaveDraw = defineCommand({
  name: 'leaveDraw',
  input: OfParticipant,
  ...inDraws,
  run: onDraw(({ groupId, personId: given }, tx, draw) => {
    const personId = currentId(tx, groupId, given);
    if (!mayDecideFor(tx, draw, tx.actor, personId)) return 'not_allowed';
    const entries = tx
      .list(DrawEntry, draw.space, draw.id)
      .filter(({ data }) => currentId(tx, groupId, data.personId) === personId);
    for (const entry of entries) removeEntry(tx, draw, entry);
    if (!draw.data.drawnAt || entries.length === 0) return;
    const type = personId === tx.actor ? 'drawLeft' : 'takenOutOfDraw';
    const to = speakersFor(tx, groupId, [personId]);
    recordActivity(tx, groupId, { type, subjectId: draw.id, part: personId }, to);
    mendDrawsLater(tx, groupId);
  }),
});
