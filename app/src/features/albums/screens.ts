import type { Screens } from '../../navigation/routes';

export type AlbumRoutes = {};

export const albumScreens: Screens<keyof AlbumRoutes> = {};
