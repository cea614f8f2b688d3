import type { Screens } from '../../navigation/routes';

export type NotificationRoutes = {};

export const notificationScreens: Screens<keyof NotificationRoutes> = {};
