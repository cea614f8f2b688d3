import type { Screens } from '../../navigation/routes';
import { AddFriendScreen } from './AddFriendScreen';

export type DiscoveryRoutes = { AddFriend: undefined };

export const discoveryScreens: Screens<keyof DiscoveryRoutes> = {
  AddFriend: { path: 'friends/add', title: 'Add a friend', Screen: AddFriendScreen },
};
