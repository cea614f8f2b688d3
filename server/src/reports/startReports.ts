import type { Duties, Services } from '../Services';

export const startReports = (_services: Services): Duties => ({});
