import type { PushServices } from './services';

export const createPush = (): PushServices | undefined => undefined;
