/** A phone closes an app without asking it. */
export function useCloseGuard(_wouldLoseText: boolean | (() => boolean)): void {}
