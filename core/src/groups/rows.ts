import { z } from 'zod';
import { PersonId } from '../ids';
import { PersonName } from '../people/rows';
import { Attachment } from '../sync/files';
import { defineKind, type RowOf } from '../sync/row';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { requiredText } from '../text';
import { Purpose, Tool } from './tools';

export const GroupName = requiredText(60, 'Give the group a name.');

export const Role = z.enum(['admin', 'member']);
export type Role = z.infer<typeof Role>;

export const GroupSettings = z.object({
  name: GroupName,
  purpose: Purpose,
  needsApproval: z.boolean(),
  membersCanInvite: z.boolean(),
});

/** Its id is its home's. */
export const Group = defineKind({
  name: 'group',
  schema: GroupSettings.extend({
    tools: z.array(Tool),
    createdBy: PersonId,
    createdAt: z.int(),
    deleted: z.object({ by: PersonId, at: z.int() }).nullable(),
    cover: Attachment.nullish(),
  }),
  files: ['cover'],
});
export type GroupRow = RowOf<typeof Group>;

/** Its id is the person's. It outlives the membership, so that what they wrote keeps its author. */
export const Member = defineKind({
  name: 'member',
  schema: z.object({
    personId: PersonId,
    name: PersonName,
    /** Only while they are a member: nothing would take it away later. */
    avatar: Attachment.nullish(),
    role: Role,
    status: z.enum(['requested', 'declined', 'active', 'left', 'removed']),
    /** The main space's counter on joining, which orders members by standing. */
    joinedSeq: z.int(),
    /** The chat space's counter on joining. */
    chatFloor: z.int(),
    withHistory: z.boolean(),
  }),
  grantsAccess: true,
  files: ['avatar'],
});
export type MemberRow = RowOf<typeof Member>;

/** A member sees the messages that were born above this. */
export const chatFloorOf = ({ data }: MemberRow): number => (data.withHistory ? 0 : data.chatFloor);

/** Holds no secret: the link is this row's address, signed by the server. */
export const Invite = defineKind({
  name: 'invite',
  schema: z.object({ createdBy: PersonId, expiresAt: z.int(), withHistory: z.boolean() }),
});
export type InviteRow = RowOf<typeof Invite>;

/** An applicant's own record of asking to join, in their home under the group's id. Gone once they are in. */
export const Application = defineKind({
  name: 'application',
  schema: z.object({ groupName: GroupName, declined: z.boolean() }),
});

export function applicationOf(
  reader: Reader,
  groupId: string,
  personId: string,
): RowOf<typeof Application> | undefined {
  return reader.get(Application, mainSpace(personId), groupId);
}

export function groupOf(reader: Reader, groupId: string): GroupRow | undefined {
  return reader.get(Group, mainSpace(groupId), groupId);
}

/** Whatever their status. */
export function memberOf(reader: Reader, groupId: string, personId: string): MemberRow | undefined {
  return reader.get(Member, mainSpace(groupId), personId);
}

/** Longest-standing first. */
export function activeMembers(reader: Reader, groupId: string): MemberRow[] {
  return reader
    .list(Member, mainSpace(groupId))
    .filter((member) => member.data.status === 'active')
    .sort((a, b) => a.data.joinedSeq - b.data.joinedSeq);
}
