import type { Screens } from '../../navigation/routes';
import { AccountScreen } from './AccountScreen';

export type AccountRoutes = { Account: undefined };

export const accountScreens: Screens<keyof AccountRoutes> = {
  Account: { path: 'account', title: 'Account', Screen: AccountScreen },
};
