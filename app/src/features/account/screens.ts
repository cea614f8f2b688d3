import type { Screens } from '../../navigation/routes';

export type AccountRoutes = {};

export const accountScreens: Screens<keyof AccountRoutes> = {};
