import { z } from 'zod';
import { recordActivity } from '../activity/rows';
import { speakersFor } from '../groups/rows';
import { PersonId } from '../ids';
import { MAX_MEMBERS } from '../limits';
import { defineCommand } from '../sync/command';
import { mainSpace } from '../sync/space';
import { asOrganiser, inDraws, OfDraw } from './access';
import { enter } from './joining';
import { MAX_DRAWS } from './limits';
import { mendDrawsLater } from './mendLater';
import { isDrawOver } from './occasion';
import { participantsOf } from './participants';
import { Draw, DrawDetails, DrawEntry, drawOf } from './rows';
import { removeEntry } from './slips';

/** The organiser takes part only if they are among `people`. */
export const createDraw = defineCommand({
  name: 'createDraw',
  input: OfDraw.extend({ details: DrawDetails, people: z.array(PersonId).max(MAX_MEMBERS) }),
  ...inDraws,
  run({ groupId, drawId, details, people }, tx) {
    if (tx.list(Draw, mainSpace(groupId)).length >= MAX_DRAWS) return 'too_many_draws';
    const data = { ...details, organiserId: tx.actor, drawnAt: null };
    tx.create(Draw, mainSpace(groupId), { id: drawId, data });
    recordActivity(tx, groupId, { type: 'drawCreated', subjectId: drawId });
    const draw = drawOf(tx, groupId, drawId);
    if (draw) enter(tx, draw, people);
  },
});

export const editDraw = defineCommand({
  name: 'editDraw',
  input: OfDraw.extend({ changes: DrawDetails.partial() }),
  ...inDraws,
  run: asOrganiser(({ groupId, changes }, tx, draw) => {
    tx.update(Draw, draw, changes);
    // A later day can bring back a draw that was over.
    if (draw.data.drawnAt && changes.occasion !== undefined) mendDrawsLater(tx, groupId);
  }),
});

export const deleteDraw = defineCommand({
  name: 'deleteDraw',
  input: OfDraw,
  ...inDraws,
  run: asOrganiser(({ groupId }, tx, draw) => {
    if (draw.data.drawnAt && !isDrawOver(tx, draw, tx.now)) {
      const givers = participantsOf(tx, draw).map(({ id }) => id);
      recordActivity(tx, groupId, { type: 'drawCalledOff' }, speakersFor(tx, groupId, givers));
    }
    for (const entry of tx.list(DrawEntry, draw.space, draw.id)) removeEntry(tx, draw, entry);
    tx.remove(Draw, draw);
  }),
});
