import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { PersonId } from '../ids';

/** A child's link has an invite's address, so that it is opened, pasted and led through sign-in like one. */
export const CHILD_TOKEN_START = 'child-';

export const isChildToken = (token: string): boolean => token.startsWith(CHILD_TOKEN_START);

const WithToken = z.object({ token: z.string().max(200) });

/** All that someone who holds the link learns before using it: no picture, birthday or group. */
export interface ChildPreview {
  childId: PersonId;
  name: string;
  sentBy: string;
}

/** The caller's own link while it has a day left. Else a new one, which ends any other. */
export const childLinkEndpoint = defineEndpoint('/api/children/link', z.object({ childId: PersonId })).answers<{
  token: string;
  expiresAt: number;
}>();

/** Open to anyone who holds the link. */
export const previewChildEndpoint = defineEndpoint('/api/children/preview', WithToken).answers<ChildPreview>();

export const claimChildEndpoint = defineEndpoint('/api/children/claim', WithToken).answers<null>();
