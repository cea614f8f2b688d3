/** On a phone, the open screen goes with the navigator. */
export function forgetPlace(): void {}
