import type { Screens } from '../../navigation/routes';
import { LocationRuleScreen } from './LocationRuleScreen';
import { LocationSettingsScreen } from './LocationSettingsScreen';

export type NearbyRoutes = { LocationSettings: undefined; LocationRule: { situation: string } };

export const nearbyScreens: Screens<keyof NearbyRoutes> = {
  LocationSettings: { path: 'settings/location', title: 'Location', Screen: LocationSettingsScreen },
  LocationRule: { path: 'settings/location/:situation', title: 'Location', Screen: LocationRuleScreen },
};
