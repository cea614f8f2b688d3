import type { z } from 'zod';
import { InGroup, mayInvite } from '../groups/access';
import { INVITE_LIFETIME_MS } from '../groups/inviteCommands';
import { apply, claim, NEWCOMER } from '../groups/membership';
import { groupOf, Member, memberOf } from '../groups/rows';
import { PersonId, Uuid } from '../ids';
import { isTooYoung } from '../people/birthday';
import { profileOf } from '../people/rows';
import { anyone, defineCommand } from '../sync/command';
import { defineJob } from '../sync/job';
import type { Reader } from '../sync/source';
import { DAY } from '../time/durations';
import { changeChild, forGuardians, OfChild } from './commands';
import { childOf, type ChildRow } from './rows';

// How a child who is old enough moves to an account, by a link from a guardian.

export const OfChildLink = OfChild.extend({ linkId: Uuid });
export type OfChildLink = z.infer<typeof OfChildLink>;

/** Runs `takeOverMembership` as the account in each of the child's groups, and then `eraseChild`. */
export const handOverChildJob = defineJob({
  name: 'handOverChild',
  payload: OfChild.extend({ accountId: PersonId, guardianId: PersonId }),
});

/** The child that a link is for, while it works. It works only while its maker is a guardian. */
export function childByLink(
  reader: Reader,
  { childId, linkId }: OfChildLink,
  now: number,
): ChildRow | undefined {
  const child = childOf(reader, childId);
  const link = child?.data.link;
  return link?.id === linkId && now < link.expiresAt && child?.data.guardians.includes(link.createdBy)
    ? child
    : undefined;
}

/** Replaces the child's link, unless it is the actor's own and leaves its receiver at least a day. */
export const openChildLink = defineCommand({
  name: 'openChildLink',
  input: OfChildLink,
  serverOnly: true,
  ...forGuardians,
  run({ childId, linkId }, tx) {
    const { birthday, link: before } = childOf(tx, childId)?.data ?? {};
    if (isTooYoung(birthday, tx.now)) return 'too_young';
    if (before?.createdBy === tx.actor && tx.now + DAY < before.expiresAt) return;
    const link = { id: linkId, createdBy: tx.actor, expiresAt: tx.now + INVITE_LIFETIME_MS };
    changeChild(tx, childId, { link });
  },
});

export const revokeChildLink = defineCommand({
  name: 'revokeChildLink',
  input: OfChild,
  ...forGuardians,
  run: ({ childId }, tx) => changeChild(tx, childId, { link: null }),
});

/** Server-only, because only the server can tell that the actor held the link. */
export const claimChild = defineCommand({
  name: 'claimChild',
  input: OfChildLink,
  serverOnly: true,
  homes: ({ childId }, actor) => [childId, actor],
  allow: (_, tx) => (profileOf(tx, tx.actor) ? undefined : 'name_needed'),
  run({ childId, linkId }, tx) {
    const child = childByLink(tx, { childId, linkId }, tx.now)?.data;
    if (!child?.link) return 'invite_ended';
    if (child.guardians.includes(tx.actor)) return 'own_link';
    if (isTooYoung(child.birthday, tx.now)) return 'too_young';
    changeChild(tx, childId, { guardians: [], link: null });
    tx.enqueue(handOverChildJob, { childId, accountId: tx.actor, guardianId: child.link.createdBy });
  },
});

/**
 * The child's history is the account's whether or not it is let in. An account reads what a child could not,
 * so it gets in only as far as the guardian could have invited it.
 */
export const takeOverMembership = defineCommand({
  name: 'takeOverMembership',
  input: InGroup.extend({ ...OfChild.shape, guardianId: PersonId }),
  serverOnly: true,
  homes: ({ groupId }, actor) => [groupId, actor],
  allow: anyone,
  run({ groupId, childId, guardianId }, tx) {
    const [child, own] = [memberOf(tx, groupId, childId), memberOf(tx, groupId, tx.actor)?.data];
    if (child?.data.type !== 'child' || child.data.sameAs) return 'not_found';
    if (child.data.status !== 'managed') {
      // A group that the child had left learns no new name. The row lets a deleted account be forgotten there.
      const data = { ...NEWCOMER, personId: tx.actor, name: child.data.name, status: 'left' } as const;
      if (!own) tx.put(Member, child.space, { id: tx.actor, data });
      return tx.update(Member, child, { sameAs: tx.actor, guardians: [] });
    }
    claim(tx, groupId, childId, tx.actor);
    if (own?.status === 'active' || own?.status === 'requested') return;
    const wasTurnedAway = own?.status === 'removed' || own?.status === 'declined';
    const isOpen = mayInvite(tx, groupId, guardianId) && !groupOf(tx, groupId)?.data.needsApproval;
    const needsApproval = wasTurnedAway || !isOpen;
    return apply(tx, groupId, { claims: childId, withHistory: false, needsApproval });
  },
});
