// Apart from the rest of the feature, which sign-in would otherwise load.

export const seatLink = (origin: string, token: string): string => `${origin}/gift/${token}`;

export const seatTokenIn = (link: string): string | undefined => /\/gift\/([\w-]+)/.exec(link)?.[1];
