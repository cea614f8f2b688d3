export const MAX_REWARDS = 50;
/** Rewards that one person has bought and not been given. */
export const MAX_VOUCHERS = 20;
