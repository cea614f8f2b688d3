import { everyoneIn } from '../groups/rows';
import { myGroups } from '../groups/views';
import { type PersonId, Uuid } from '../ids';
import { defineCommand } from '../sync/command';
import type { View } from '../sync/source';
import { homeOf } from '../sync/space';
import { asOrganiser, inDraws, OfDraw } from './access';
import { hatOf, obstacleIn } from './hat';
import { MAX_EXCLUDED } from './limits';
import { mendDrawsLater } from './mendLater';
import { type DrawRow, Exclusion, ExclusionRule, idIn } from './rows';

const OfExclusion = OfDraw.extend({ exclusionId: Uuid });

export const addExclusion = defineCommand({
  name: 'addExclusion',
  input: OfExclusion.extend(ExclusionRule.shape),
  ...inDraws,
  run: asOrganiser(({ exclusionId, giverId, people }, tx, draw) => {
    if (draw.data.drawnAt) return 'already_drawn';
    const data = { exclusionId, giverId, people, addedBy: tx.actor };
    tx.put(Exclusion, draw.space, { id: idIn(draw, exclusionId), parent: draw.id, data });
    const named = tx.list(Exclusion, draw.space, draw.id).flatMap((each) => each.data.people);
    if (named.length > MAX_EXCLUDED) return 'too_many_exclusions';
  }),
});

/** After the draw only when a drop-out has left it impossible, or one that was steered could be hushed up. */
export const removeExclusion = defineCommand({
  name: 'removeExclusion',
  input: OfExclusion,
  ...inDraws,
  run: asOrganiser(({ groupId, exclusionId }, tx, draw) => {
    const exclusion = tx.get(Exclusion, draw.space, idIn(draw, exclusionId));
    if (!exclusion) return;
    if (draw.data.drawnAt && !obstacleIn(hatOf(tx, draw))) return 'already_drawn';
    tx.remove(Exclusion, exclusion);
    if (draw.data.drawnAt) mendDrawsLater(tx, groupId);
  }),
});

/**
 * Participants who seem to live together and may still draw each other: a child's family, and the people of
 * each household that I am in. One of more than half the draw is left out, since it could not work.
 */
export function likelyHouseholds(view: View, draw: DrawRow, me: PersonId): PersonId[][] {
  const { givers, mayDraw } = hatOf(view, draw);
  const children = everyoneIn(view, homeOf(draw.space)).flatMap(({ data: { personId, guardians } }) =>
    guardians ? { personId, guardians } : [],
  );
  const families = children.map(({ guardians }) =>
    children
      .filter((child) => child.guardians.some((id) => guardians.includes(id)))
      .flatMap((child) => [child.personId, ...child.guardians]),
  );
  const homes = myGroups(view, me)
    .filter(({ data }) => data.purpose === 'household')
    .map(({ id }) => everyoneIn(view, id).map(({ data }) => data.personId));
  const likely = [...families, ...homes]
    .map((household) => givers.filter((id) => household.includes(id)))
    .filter((ids) => ids.length * 2 <= givers.length && ids.some((a) => ids.some((b) => mayDraw(a, b))));
  return [...new Map(likely.map((ids) => [ids.join(), ids])).values()];
}
