import type { Duties, Services } from '../Services';

export const startSearch = async (_services: Services): Promise<Duties> => ({});
