import type { Feature } from '../sync/model';
import { groupGrants } from './access';
import { createGroup, deleteGroup, editGroup, purgeGroup, restoreGroup, switchTool } from './groupCommands';
import { joinGroup, openInvite, revokeInvite } from './inviteCommands';
import { answerJoinRequest, leaveGroup, refreshMembership, removeMember, setRole } from './memberCommands';
import { Group, Invite, Member } from './rows';

export const groups: Feature = {
  kinds: [Group, Member, Invite],
  commands: [
    createGroup,
    editGroup,
    switchTool,
    deleteGroup,
    restoreGroup,
    purgeGroup,
    setRole,
    removeMember,
    leaveGroup,
    answerJoinRequest,
    refreshMembership,
    openInvite,
    revokeInvite,
    joinGroup,
  ],
  grants: groupGrants,
};
