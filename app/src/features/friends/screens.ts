import type { Screens } from '../../navigation/routes';

export type FriendRoutes = {};

export const friendScreens: Screens<keyof FriendRoutes> = {};
