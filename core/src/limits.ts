// The limits that a refusal's words quote. Apart from the rules, so that wording one loads none of them.

export const MAX_MEMBERS = 250;
export const MAX_CHATS = 50;
export const MAX_PINS = 20;
export const MAX_TIPS = 500;
/** Friends and sent requests together. Received requests have the same limit, counted apart. */
export const MAX_FRIENDS = 500;
/** Under this age there are only child profiles. */
export const YOUNGEST_AGE = 13;
