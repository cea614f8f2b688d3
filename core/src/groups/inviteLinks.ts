import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { openInvite } from './inviteCommands';
import type { Purpose } from './tools';

const WithToken = z.object({ token: z.string().max(200) });

export interface InvitePreview {
  groupId: string;
  groupName: string;
  purpose: Purpose;
  invitedBy: string;
  memberCount: number;
  needsApproval: boolean;
}

/** Pass a new id to make an invite, or the id of one's own open invite to get its link again. */
export const inviteLinkEndpoint = defineEndpoint('/api/invites/link', openInvite.input).answers<{
  token: string;
}>();

/** Open to anyone who holds the link. */
export const previewInviteEndpoint = defineEndpoint(
  '/api/invites/preview',
  WithToken,
).answers<InvitePreview>();

export const joinEndpoint = defineEndpoint('/api/invites/join', WithToken).answers<{
  groupId: string;
  awaitsApproval: boolean;
}>();

export const inviteLink = (origin: string, token: string): string => `${origin}/join/${token}`;

/** Finds the token in a pasted link, a whole message around one, or by itself. */
export function tokenInText(text: string): string | undefined {
  return /(?:^|\/join\/)([\w-]{64})(?![\w-])/.exec(text.trim())?.[1];
}
