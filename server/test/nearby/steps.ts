/** For a device that keeps its socket while hours pass in an instant. */
export const withoutTimers = (clock) => ({ now: clock.now, after: () => () => {} });
