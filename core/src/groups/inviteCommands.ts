import { z } from 'zod';
import { Uuid } from '../ids';
import { profileOf } from '../people/rows';
import { anyone, defineCommand } from '../sync/command';
import type { DataOf } from '../sync/row';
import { mainSpace } from '../sync/space';
import { DAY } from '../time/durations';
import { groupHome, InGroup, isAdmin, isBarredFrom, isInviteOpen, mayInvite, members } from './access';
import { admit } from './membership';
import { activeMembers, Application, applicationOf, groupOf, Invite, Member, memberOf } from './rows';

export const INVITE_LIFETIME_MS = 7 * DAY;

export const OfInvite = InGroup.extend({ inviteId: Uuid });
export type OfInvite = z.infer<typeof OfInvite>;

/** Makes the invite if it is new. Unless this is refused, the server hands the actor its link. */
export const openInvite = defineCommand({
  name: 'openInvite',
  input: OfInvite.extend({ withHistory: z.boolean() }),
  serverOnly: true,
  homes: groupHome,
  allow: members,
  run({ groupId, inviteId, withHistory }, tx) {
    if (!mayInvite(tx, groupId, tx.actor, withHistory)) return 'not_allowed';
    const invite = tx.get(Invite, mainSpace(groupId), inviteId);
    if (!invite) {
      const data = { createdBy: tx.actor, expiresAt: tx.now + INVITE_LIFETIME_MS, withHistory };
      return tx.create(Invite, mainSpace(groupId), { id: inviteId, data });
    }
    if (invite.data.createdBy !== tx.actor || invite.data.withHistory !== withHistory) return 'not_allowed';
    if (!isInviteOpen(tx, groupId, invite, tx.now)) return 'invite_ended';
  },
});

export const revokeInvite = defineCommand({
  name: 'revokeInvite',
  input: OfInvite,
  homes: groupHome,
  allow: members,
  run({ groupId, inviteId }, tx) {
    const invite = tx.get(Invite, mainSpace(groupId), inviteId);
    if (!invite) return 'not_found';
    if (invite.data.createdBy !== tx.actor && !isAdmin(tx, groupId, tx.actor)) return 'not_allowed';
    tx.remove(Invite, invite);
  },
});

/** Server-only, because only the server can tell that the actor held the link. */
export const joinGroup = defineCommand({
  name: 'joinGroup',
  input: OfInvite,
  serverOnly: true,
  homes: ({ groupId }, actor) => [groupId, actor],
  allow: anyone,
  run({ groupId, inviteId }, tx) {
    const before = memberOf(tx, groupId, tx.actor);
    const invite = tx.get(Invite, mainSpace(groupId), inviteId);
    const profile = profileOf(tx, tx.actor);
    if (before?.data.status === 'active') return;
    if (!invite || !isInviteOpen(tx, groupId, invite, tx.now)) return 'invite_ended';
    if (before && isBarredFrom(invite, before)) return 'invite_ended';
    if (!profile) return 'name_needed';

    const applicant: DataOf<typeof Member> = {
      personId: tx.actor,
      name: profile.data.name,
      role: 'member',
      status: 'requested',
      joinedSeq: 0,
      chatFloor: 0,
      withHistory: invite.data.withHistory,
    };
    const group = groupOf(tx, groupId)?.data;
    if (!group?.needsApproval) return admit(tx, groupId, applicant);
    tx.put(Member, mainSpace(groupId), { id: tx.actor, data: applicant });
    const admins = activeMembers(tx, groupId).flatMap(({ data }) =>
      data.role === 'admin' ? data.personId : [],
    );
    tx.tell('joinRequest', Member, mainSpace(groupId), tx.actor, admins);
    tx.put(Application, mainSpace(tx.actor), {
      id: groupId,
      data: { groupName: group.name, declined: false },
    });
  },
});

/** Hides it from the applicant. A request that is still open stays open. */
export const dismissApplication = defineCommand({
  name: 'dismissApplication',
  input: InGroup,
  homes: (_, actor) => [actor],
  allow: anyone,
  run({ groupId }, tx) {
    const application = applicationOf(tx, groupId, tx.actor);
    if (application) tx.remove(Application, application);
  },
});
