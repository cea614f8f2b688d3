import { randomUUID } from 'node:crypto';
import type { OfDraw } from '@friends/core/draws/access';
import { createDraw, deleteDraw, editDraw } from '@friends/core/draws/commands';
import { unwrapName } from '@friends/core/draws/drawing';
import { drawNamesEndpoint } from '@friends/core/draws/endpoints';
import { addExclusion, removeExclusion } from '@friends/core/draws/exclusions';
import { joinDraw, leaveDraw } from '@friends/core/draws/joining';
import { MIN_PARTICIPANTS } from '@friends/core/draws/limits';
import { drawsIn } from '@friends/core/draws/views';
import { setWish } from '@friends/core/draws/wishes';
import { addPlaceholder } from '@friends/core/groups/placeholders';
import { everyoneIn } from '@friends/core/groups/rows';
import { MIDWINTER } from '../harness/draws';
import type { Move, Turn } from './Move';

const someDraw = ({ device, groupId, random }: Turn): OfDraw => ({
  groupId,
  drawId: random.pick(drawsIn(device.view, groupId))?.id ?? randomUUID(),
});

function startDraw({ device, groupId }: Turn): OfDraw {
  const draw = { groupId, drawId: randomUUID() };
  for (let count = everyoneIn(device.view, groupId).length; count <= MIN_PARTICIPANTS; count++)
    device.session.run(addPlaceholder, { groupId, personId: randomUUID(), name: 'Gran' });
  const people = everyoneIn(device.view, groupId).map(({ id }) => id);
  device.session.run(createDraw, { ...draw, details: MIDWINTER, people });
  return draw;
}

/** In one move, since by chance an organiser would seldom be online with a draw that can be drawn. */
async function startAndDraw(turn: Turn): Promise<void> {
  const { network, session, client } = turn.device;
  network.become('online');
  const draw = startDraw(turn);
  await session.refresh();
  await client.call(drawNamesEndpoint, draw);
}

function changeDraw(turn: Turn): void {
  const { device, other, random } = turn;
  const { run } = device.session;
  const { personId } = device;
  // One id each, so that a later move meets the same wish or exclusion.
  const mine = { ...someDraw(turn), personId, wishId: personId, exclusionId: personId };
  random.pick([
    () => run(joinDraw, { ...mine, people: [other.personId] }),
    () => run(leaveDraw, mine),
    () => run(setWish, { ...mine, text: random.pick(['Socks', 'Tea', null]) ?? null }),
    () => run(addExclusion, { ...mine, people: [personId, other.personId] }),
    () => run(removeExclusion, mine),
    () => run(unwrapName, { ...mine, round: 1 }),
    () =>
      random.chance(0.7) ? run(editDraw, { ...mine, changes: { title: 'Swap' } }) : run(deleteDraw, mine),
  ])?.();
}

export const drawMoves: Move[] = [
  [1, startDraw],
  [5, changeDraw],
  [3, startAndDraw],
];
