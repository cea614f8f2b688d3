import type { Duties, Services } from '../Services';

export const startDiscovery = (_services: Services): Duties => ({});
