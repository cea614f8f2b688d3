import type { Screens } from '../../navigation/routes';

export type AgendaRoutes = {};

export const agendaScreens: Screens<keyof AgendaRoutes> = {};
