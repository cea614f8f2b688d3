import { z } from 'zod';
import { Uuid } from '../ids';
import { MAX_TIPS } from '../limits';
import { atHome } from '../people/commands';
import { defineCommand } from '../sync/command';
import { friendsSpace } from '../sync/space';
import { Place } from './place';
import { Tip, TipText } from './rows';

const OfTip = z.object({ tipId: Uuid });
const withOwnTips = { ...atHome, tool: 'nearby' };

/** `at` is for undoing a deletion. */
export const addTip = defineCommand({
  name: 'addTip',
  input: OfTip.extend({ place: Place, text: TipText, at: z.int().min(0).optional() }),
  ...withOwnTips,
  run({ tipId, place, text, at = Infinity }, tx) {
    const space = friendsSpace(tx.actor);
    if (tx.list(Tip, space).length >= MAX_TIPS) return 'too_many_tips';
    tx.create(Tip, space, { id: tipId, parent: place.id, data: { place, text, at: Math.min(at, tx.at) } });
  },
});

export const editTip = defineCommand({
  name: 'editTip',
  input: OfTip.extend({ text: TipText }),
  ...withOwnTips,
  run({ tipId, text }, tx) {
    const tip = tx.get(Tip, friendsSpace(tx.actor), tipId);
    if (!tip) return 'not_found';
    tx.update(Tip, tip, { text });
  },
});

export const deleteTip = defineCommand({
  name: 'deleteTip',
  input: OfTip,
  ...withOwnTips,
  run({ tipId }, tx) {
    const tip = tx.get(Tip, friendsSpace(tx.actor), tipId);
    if (tip) tx.remove(Tip, tip);
  },
});
