import type { InGroup } from '@friends/core/groups/access';
import type { Screens } from '../../navigation/routes';
import { InviteScreen } from './InviteScreen';
import { JoinScreen } from './JoinScreen';

export type InviteRoutes = { Invite: InGroup; Join: { token: string } };

export const inviteScreens: Screens<keyof InviteRoutes> = {
  Invite: { path: 'groups/:groupId/invite', title: 'Invite people', Screen: InviteScreen },
  Join: { path: 'join/:token', title: 'Join a group', Screen: JoinScreen },
};
