import { groupHome, InGroup } from '../groups/access';
import { currentId } from '../groups/rows';
import { anyone, defineCommand } from '../sync/command';
import { homeOf, mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { hatOf } from './hat';
import { Luck, shaken } from './luck';
import { isDrawOver } from './occasion';
import { type Pairs, pairUp } from './pairing';
import { isAround, participantsOf } from './participants';
import { joinRings } from './rings';
import { Draw, DrawEntry, type DrawRow, idIn, secretSpace, Slip, slipOf, Wish } from './rows';
import { handSlip, removeEntry } from './slips';

/** Fits a group's draws to who is in them now. It changes nothing in one that fits, so it is safe to repeat. */
export const mendDraws = defineCommand({
  name: 'mendDraws',
  input: InGroup.extend({ luck: Luck }),
  serverOnly: true,
  homes: groupHome,
  allow: anyone,
  run({ groupId, luck }, tx) {
    for (const draw of tx.list(Draw, mainSpace(groupId))) {
      followMembers(tx, draw);
      if (draw.data.drawnAt && !isDrawOver(tx, draw, tx.now)) closeGaps(tx, draw, luck);
    }
  },
});

/**
 * Takes out those who have left the group, and moves a claimed child's or placeholder's place to its account.
 * A claim shows no name to someone who has one already, nor one whose link has been opened.
 */
export function followMembers(tx: Transaction, draw: DrawRow): void {
  const holders = new Map(participantsOf(tx, draw).map(({ id, entry }) => [entry.id, id]));
  for (const entry of tx.list(DrawEntry, draw.space, draw.id)) {
    const personId = holders.get(entry.id);
    if (personId && (personId === entry.data.personId || entry.data.link?.opened)) continue;
    const slip = slipOf(tx, draw, entry.data.personId);
    removeEntry(tx, draw, entry);
    if (!personId) continue;
    const data = { personId, openedBefore: entry.data.openedBefore };
    tx.put(DrawEntry, draw.space, { id: idIn(draw, personId), parent: draw.id, data });
    if (slip) handSlip(tx, draw, personId, slip.data);
  }
  for (const wish of tx.list(Wish, draw.space, draw.id))
    if (!isAround(tx, homeOf(draw.space), wish.data.personId)) tx.remove(Wish, wish);
}

/** Gives as few as can be a new name. If no draw is left, those who lost theirs wait without one. */
function closeGaps(tx: Transaction, draw: DrawRow, luck: readonly number[]): void {
  const groupId = homeOf(draw.space);
  const hat = shaken(hatOf(tx, draw), luck);
  const givers = participantsOf(tx, draw).map(({ id, entry }) => {
    const { recipientId = null, round = 0 } = slipOf(tx, draw, entry.data.personId)?.data ?? {};
    return { id, entry, round, name: recipientId && currentId(tx, groupId, recipientId) };
  });
  const kept: Pairs = new Map();
  for (const { id, name } of givers)
    if (name && hat.names.includes(name) && hat.mayDraw(id, name)) kept.set(id, name);

  const paired = pairUp(hat, kept);
  const pairs =
    paired instanceof Map
      ? joinRings({ ...hat, givers: hat.givers.filter((id) => paired.get(id) !== kept.get(id)) }, paired)
      : kept;
  const changed = givers.filter(({ id, name }) => (pairs.get(id) ?? null) !== name);
  if (changed.length === 0) return;

  for (const { id, entry, round } of changed) {
    const { personId } = entry.data;
    handSlip(tx, draw, personId, { recipientId: pairs.get(id) ?? null, round: round + 1 });
    tx.tell('newName', Slip, secretSpace(groupId, personId), draw.id, undefined, personId);
  }
  // No alert reaches a held seat. All of them are to look again, so that it doesn't show whose name changed.
  for (const { entry } of givers)
    if (entry.data.link && entry.data.hasUnwrapped) tx.update(DrawEntry, entry, { hasUnwrapped: false });
  tx.tell('drawMended', Draw, draw.space, draw.id);
}
