import type { Duties, Services } from '../Services';

export const startNotifications = async (_services: Services): Promise<Duties> => ({});
