import type { Screens } from '../../navigation/routes';

export type ChildRoutes = {};

export const childScreens: Screens<keyof ChildRoutes> = {};
