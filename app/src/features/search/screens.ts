import type { Screens } from '../../navigation/routes';

export type SearchRoutes = {};

export const searchScreens: Screens<keyof SearchRoutes> = {};
