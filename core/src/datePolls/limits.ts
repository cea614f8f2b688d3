export const MAX_POLL_TIMES = 30;
