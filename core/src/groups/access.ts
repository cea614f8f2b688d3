import { z } from 'zod';
import { isPairHome } from '../homes';
import { type PersonId, Uuid } from '../ids';
import type { Refusal } from '../refusal';
import type { Grant } from '../sync/model';
import type { Row } from '../sync/row';
import type { Reader } from '../sync/source';
import { chatSpace, homeOf, mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { activeMembers, chatFloorOf, groupOf, type InviteRow, memberOf, type MemberRow } from './rows';

/** The start of every group command's input. */
export const InGroup = z.object({ groupId: Uuid });
export type InGroup = z.infer<typeof InGroup>;

export const groupHome = ({ groupId }: InGroup): string[] => [groupId];

/** Members, even while the group is deleted. */
export function membersOfAnyState({ groupId }: InGroup, tx: Transaction): Refusal | undefined {
  if (isPairHome(groupId)) return 'not_found';
  const status = memberOf(tx, groupId, tx.actor)?.data.status;
  if (status === 'active') return undefined;
  return status === 'left' || status === 'removed' ? 'no_longer_member' : 'not_found';
}

export function members(input: InGroup, tx: Transaction): Refusal | undefined {
  const isDeleted = groupOf(tx, input.groupId)?.data.deleted;
  return membersOfAnyState(input, tx) ?? (isDeleted ? 'group_deleted' : undefined);
}

/** For a tool that people also have for themselves, where `groupId` is their own id. */
export const membersOrSelf = (input: InGroup, tx: Transaction): Refusal | undefined =>
  input.groupId === tx.actor ? undefined : members(input, tx);

export function admins(input: InGroup, tx: Transaction): Refusal | undefined {
  return members(input, tx) ?? (isAdmin(tx, input.groupId, tx.actor) ? undefined : 'not_allowed');
}

export function isAdmin(reader: Reader, groupId: string, personId: string): boolean {
  const member = memberOf(reader, groupId, personId)?.data;
  return member?.status === 'active' && member.role === 'admin';
}

/** Who may change an event, a date poll or a trip: its organiser and the admins, and in a household all. */
export function mayChangePlan(
  reader: Reader,
  { space, data }: Row<{ organiserId: PersonId }>,
  memberId: PersonId,
): boolean {
  const groupId = homeOf(space);
  return (
    data.organiserId === memberId ||
    isAdmin(reader, groupId, memberId) ||
    groupOf(reader, groupId)?.data.purpose === 'household'
  );
}

/** A member acts for themselves, for their children in the group, and for any placeholder. */
export function mayActFor(reader: Reader, groupId: string, actor: PersonId, personId: PersonId): boolean {
  const { status, type, guardians = [] } = memberOf(reader, groupId, personId)?.data ?? {};
  return (
    personId === actor || (status === 'managed' && (type === 'placeholder' || guardians.includes(actor)))
  );
}

/** A child or placeholder is looked after by the admins, and by its guardians or whoever added it. */
export function mayManage(reader: Reader, groupId: string, actor: PersonId, personId: string): boolean {
  const { addedBy, guardians = [] } = memberOf(reader, groupId, personId)?.data ?? {};
  return isAdmin(reader, groupId, actor) || actor === addedBy || guardians.includes(actor);
}

/** A personal link gives a placeholder's history away, so being allowed to invite is not enough. */
export function mayGiveAway(reader: Reader, groupId: string, actor: PersonId, personId: string): boolean {
  const { type, status } = memberOf(reader, groupId, personId)?.data ?? {};
  const isUnclaimed = type === 'placeholder' && status === 'managed';
  return isUnclaimed && mayInvite(reader, groupId, actor) && mayManage(reader, groupId, actor, personId);
}

export function mayInvite(reader: Reader, groupId: string, personId: string, withHistory = false): boolean {
  const group = groupOf(reader, groupId)?.data;
  const member = memberOf(reader, groupId, personId)?.data;
  if (!group || group.deleted || member?.status !== 'active') return false;
  return member.role === 'admin' || (group.membersCanInvite && !withHistory);
}

/** A link works only while its maker could still make it. */
export function isInviteOpen(reader: Reader, groupId: string, { data }: InviteRow, now: number): boolean {
  if (data.claims && !mayGiveAway(reader, groupId, data.createdBy, data.claims)) return false;
  return now < data.expiresAt && mayInvite(reader, groupId, data.createdBy, data.withHistory);
}

/** Someone who was removed or declined needs a link that was made since. */
export function isBarredFrom(invite: InviteRow, { data, seq }: MemberRow): boolean {
  return !data.type && (data.status === 'removed' || data.status === 'declined') && invite.born < seq;
}

export function groupGrants(reader: Reader, groupId: string): Grant[] {
  return activeMembers(reader, groupId).flatMap((member) => [
    { space: mainSpace(groupId), person: member.id, floor: 0 },
    { space: chatSpace(groupId), person: member.id, floor: chatFloorOf(member) },
  ]);
}
