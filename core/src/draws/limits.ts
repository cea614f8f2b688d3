export const MIN_PARTICIPANTS = 3;
export const MAX_DRAWS = 50;
/** For each person in a draw. */
export const MAX_WISHES = 20;
/** How many names all of a draw's exclusions hold together. */
export const MAX_EXCLUDED = 1000;
