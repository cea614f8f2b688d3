import { announce } from '../chat/notices';
import { markEverythingRead } from '../chat/readMarkers';
import { spreadProfileJob } from '../people/commands';
import type { Refusal } from '../refusal';
import type { DataOf } from '../sync/row';
import { chatSpace, mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { activeMembers, Application, applicationOf, Invite, Member, type MemberRow } from './rows';

export const MAX_MEMBERS = 250;

export function admit(tx: Transaction, groupId: string, applicant: DataOf<typeof Member>): Refusal | void {
  if (activeMembers(tx, groupId).length >= MAX_MEMBERS) return 'group_full';
  const space = mainSpace(groupId);
  tx.put(Member, space, {
    id: applicant.personId,
    data: {
      ...applicant,
      status: 'active',
      joinedSeq: tx.head(space),
      chatFloor: tx.head(chatSpace(groupId)),
    },
  });
  const application = applicationOf(tx, groupId, applicant.personId);
  if (application) tx.remove(Application, application);
  announce(tx, groupId, 'joined', applicant.personId);
  markEverythingRead(tx, groupId, applicant.personId);
  // For their picture, which only they can attach, and a name that changed while they waited.
  tx.enqueue(spreadProfileJob, { personId: applicant.personId });
}

export function endMembership(
  tx: Transaction,
  groupId: string,
  member: MemberRow,
  how: 'left' | 'removed',
): void {
  tx.update(Member, member, { status: how, role: 'member', avatar: null });
  const remaining = activeMembers(tx, groupId);
  const [longestStanding] = remaining;
  if (!longestStanding) return tx.eraseHome(groupId);

  for (const invite of tx.list(Invite, mainSpace(groupId)))
    if (invite.data.createdBy === member.id) tx.remove(Invite, invite);
  announce(tx, groupId, how, member.data.personId);
  if (!remaining.some((each) => each.data.role === 'admin'))
    tx.update(Member, longestStanding, { role: 'admin' });
}
