import { z } from 'zod';
import { Attachment } from '../sync/files';
import { defineKind, type RowOf } from '../sync/row';
import type { Reader } from '../sync/source';
import { closeSpace, friendsSpace, mainSpace, type SpaceId } from '../sync/space';
import { optionalText, requiredText } from '../text';
import { Zone } from '../time/localTime';
import { Birthday } from './birthday';

export const PersonName = requiredText(60, 'Enter your name.');

export const Audience = z.enum(['friends', 'closeFriends', 'nobody']);
export type Audience = z.infer<typeof Audience>;

/** Who finds a person by their exact number. */
export const Discovery = z.enum(['everyone', 'contacts']);
export type Discovery = z.infer<typeof Discovery>;

/** In the person's own main space, under their id. Others see the copies in `About` and on memberships. */
export const Profile = defineKind({
  name: 'profile',
  schema: z.object({
    name: PersonName,
    avatar: Attachment.nullish(),
    /** Absent until they have chosen, which counts as `contacts`. */
    discoverableBy: Discovery.optional(),
    /** Where they were when they last edited their profile, for the morning of their birthday. */
    zone: Zone.optional(),
    /** Whom their last status was for. The next one starts from it. */
    statusAudience: Audience.optional(),
    /** How often they have replaced their personal link. */
    linkNumber: z.int().optional(),
  }),
  files: ['avatar'],
  grantsAccess: true,
});

/** Undefined until the person has given their name. */
export function profileOf(reader: Reader, personId: string): RowOf<typeof Profile> | undefined {
  return reader.get(Profile, mainSpace(personId), personId);
}

const MAX_INTERESTS = 20;
const Interest = requiredText(40, 'Name an interest.');

export const AboutDetails = z.object({
  bio: optionalText(500),
  interests: z.array(Interest).max(MAX_INTERESTS, `List at most ${MAX_INTERESTS} interests.`),
  birthday: Birthday.nullable(),
});
export type AboutDetails = z.infer<typeof AboutDetails>;

/** A person as their friends see them. In their friends space, under their id. */
export const About = defineKind({
  name: 'about',
  schema: AboutDetails.extend({
    name: PersonName,
    avatar: Attachment.nullable(),
    cover: Attachment.nullable(),
  }),
  files: ['avatar', 'cover'],
  grantsAccess: true,
});
export type AboutRow = RowOf<typeof About>;

/** Undefined for anyone but a friend, and for oneself until there is something to show or someone to see it. */
export function aboutOf(reader: Reader, personId: string): AboutRow | undefined {
  return reader.get(About, friendsSpace(personId), personId);
}

const SPACES = { friends: friendsSpace, closeFriends: closeSpace, nobody: mainSpace };

/** Where a person puts what is for this audience. */
export const spaceFor = (audience: Audience, personId: string): SpaceId => SPACES[audience](personId);

export const StatusText = optionalText(100);

/** What a person is playing now. Under their id, in the space of its audience. */
export const Status = defineKind({
  name: 'status',
  schema: z.object({ text: StatusText, at: z.int() }),
  grantsAccess: true,
});

export function statusOf(
  reader: Reader,
  personId: string,
): { text: string; at: number; audience: Audience } | undefined {
  return Audience.options.flatMap((audience) => {
    const status = reader.get(Status, spaceFor(audience, personId), personId);
    return status ? { ...status.data, audience } : [];
  })[0];
}
