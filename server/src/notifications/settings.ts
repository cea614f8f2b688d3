import type { Environment } from '../settingTypes';

export type PushSettings = object;

export const readPushSettings = (_environment: Environment): PushSettings => ({});
