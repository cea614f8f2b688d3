import { randomUUID } from 'node:crypto';
import { addChild, addChildToGroup } from '@friends/core/children/commands';
import { childLinkEndpoint } from '@friends/core/children/links';
import { inviteLinkEndpoint } from '@friends/core/groups/inviteLinks';
import { addPlaceholder } from '@friends/core/groups/placeholders';
import { PersonId } from '@friends/core/ids';
import type { Birthday } from '@friends/core/people/birthday';
import { type Device, valueOf } from './Device';

export async function makeChild(
  guardian: Device,
  name: string,
  groupIds: string[] = [],
  birthday: Birthday | null = null,
): Promise<PersonId> {
  const childId = PersonId.parse(randomUUID());
  await guardian.act(addChild, { childId, name, birthday });
  for (const groupId of groupIds) await guardian.act(addChildToGroup, { groupId, childId });
  return childId;
}

export async function makePlaceholder(member: Device, groupId: string, name: string): Promise<PersonId> {
  const personId = PersonId.parse(randomUUID());
  await member.act(addPlaceholder, { groupId, personId, name });
  return personId;
}

/** Returns the link's token. */
export async function handOver(guardian: Device, childId: PersonId): Promise<string> {
  return valueOf(await guardian.client.call(childLinkEndpoint, { childId })).token;
}

/** Returns the token of a placeholder's personal link. */
export async function inviteAs(admin: Device, groupId: string, claims: PersonId): Promise<string> {
  const invite = { groupId, inviteId: randomUUID(), withHistory: false, claims };
  return valueOf(await admin.client.call(inviteLinkEndpoint, invite)).token;
}
