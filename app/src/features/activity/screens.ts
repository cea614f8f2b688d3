import type { Screens } from '../../navigation/routes';

export type ActivityRoutes = {};

export const activityScreens: Screens<keyof ActivityRoutes> = {};
