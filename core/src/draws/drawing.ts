import { z } from 'zod';
import { recordActivity } from '../activity/rows';
import { speakersFor } from '../groups/rows';
import { defineCommand } from '../sync/command';
import { asOrganiser, inDraws, OfDraw, OfParticipant, onDraw } from './access';
import { hatOf } from './hat';
import { MIN_PARTICIPANTS } from './limits';
import { Luck, shaken } from './luck';
import { followMembers } from './mending';
import { pairUp } from './pairing';
import { participantsOf } from './participants';
import { intoOneRing } from './rings';
import { Draw, DrawEntry, idIn, Slip, slipOf } from './rows';
import { handSlip } from './slips';

/** Once: asking again changes nothing. */
export const drawNames = defineCommand({
  name: 'drawNames',
  input: OfDraw.extend({ luck: Luck }),
  serverOnly: true,
  ...inDraws,
  run: asOrganiser(({ groupId, luck }, tx, draw) => {
    if (draw.data.drawnAt) return;
    followMembers(tx, draw);
    const hat = hatOf(tx, draw);
    if (hat.givers.length < MIN_PARTICIPANTS) return 'too_few_to_draw';
    const mixed = shaken(hat, luck);
    const pairs = pairUp(mixed);
    if (!(pairs instanceof Map)) return 'draw_impossible';

    const ring = intoOneRing(mixed, pairs);
    // In the order of joining, since the order of the writes must not tell of the ring.
    for (const { id, entry } of participantsOf(tx, draw))
      handSlip(tx, draw, entry.data.personId, { recipientId: ring.get(id) ?? null, round: 1 });
    tx.update(Draw, draw, { drawnAt: tx.now });
    const to = speakersFor(tx, groupId, hat.givers);
    recordActivity(tx, groupId, { type: 'namesDrawn', subjectId: draw.id }, to);
  }),
});

/** `round` is that of the name that was seen, which may have been replaced since. */
export const unwrapName = defineCommand({
  name: 'unwrapName',
  input: OfParticipant.extend({ round: z.int() }),
  ...inDraws,
  mergeKey: ({ drawId, personId }) => `${drawId}/${personId}`,
  run: onDraw(({ groupId, personId, round }, tx, draw) => {
    if (!speakersFor(tx, groupId, [personId]).includes(tx.actor)) return 'not_allowed';
    const [slip, entry] = [slipOf(tx, draw, personId), tx.get(DrawEntry, draw.space, idIn(draw, personId))];
    if (!slip || !entry) return 'not_found';
    if (slip.data.round === round) tx.update(Slip, slip, { isUnwrapped: true });
    // Only the first time, or the group could tell who got a new name.
    if (!entry.data.hasUnwrapped) tx.update(DrawEntry, entry, { hasUnwrapped: true });
  }),
});
