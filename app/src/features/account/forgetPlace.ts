import type { Ending } from '@friends/client/types';

/** On a phone, the open screen goes with the navigator. */
export function forgetPlace(_ending: Ending): void {}
