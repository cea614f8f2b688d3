/** One audience within a home (a group, a person or a friendship): `<home id>/<purpose>`. */
export type SpaceId = `${string}/${string}`;

/** A group's tools, or a person's private things. */
export const mainSpace = (home: string): SpaceId => `${home}/main`;

/** All of a home's messages. Apart from the rest, since a newcomer reads it only from joining on. */
export const chatSpace = (home: string): SpaceId => `${home}/chat`;

/** What a person shows their friends, and their close friends. */
export const friendsSpace = (personId: string): SpaceId => `${personId}/friends`;
export const closeSpace = (personId: string): SpaceId => `${personId}/close`;

/** For rows that only commands on the server use. Nobody is granted it. */
export const serverSpace = (home: string): SpaceId => `${home}/server`;

export const homeOf = (space: SpaceId): string => space.slice(0, space.indexOf('/'));
