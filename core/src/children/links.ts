import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { type SignedLink, WithToken } from '../groups/inviteLinks';
import { PersonId } from '../ids';

/** A child's link has an invite's address, so that it is opened, pasted and led through sign-in like one. */
export const CHILD_TOKEN_START = 'child-';

export const isChildToken = (token: string): boolean => token.startsWith(CHILD_TOKEN_START);

/** All that someone who holds the link learns before using it: no picture, birthday or group. */
export interface ChildPreview {
  name: string;
  sentBy: string;
}

/** The caller's own link while it has a day left. Else a new one, which ends any other. */
export const childLinkEndpoint = defineEndpoint(
  '/api/children/link',
  z.object({ childId: PersonId }),
).answers<SignedLink>();

/** Open to anyone who holds the link. */
export const previewChildEndpoint = defineEndpoint(
  '/api/children/preview',
  WithToken,
).answers<ChildPreview>();

export const claimChildEndpoint = defineEndpoint('/api/children/claim', WithToken).answers<null>();
