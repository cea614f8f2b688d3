import type { MediaServices } from './services';

export const createMedia = (): MediaServices => ({});
