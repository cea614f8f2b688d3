import type { Screens } from '../../navigation/routes';

export type DatePollRoutes = {};

export const datePollScreens: Screens<keyof DatePollRoutes> = {};
