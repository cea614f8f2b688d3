// Apart from the rules, so that wording a refusal loads none of them.

/** For one person, or one group. */
export const MAX_TRIPS = 200;
export const MAX_STOPS = 200;
export const MAX_STOP_PHOTOS = 12;
