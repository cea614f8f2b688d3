import type { Duties, Services } from '../Services';

export const startAccount = (_services: Services): Duties => ({});
