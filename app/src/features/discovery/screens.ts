import type { Screens } from '../../navigation/routes';

export type DiscoveryRoutes = {};

export const discoveryScreens: Screens<keyof DiscoveryRoutes> = {};
