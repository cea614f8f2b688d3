import type { Duties, Services } from '../Services';

export const startFiles = async (_services: Services): Promise<Duties> => ({});
