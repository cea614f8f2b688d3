import { randomUUID } from 'node:crypto';
import {
  createGroup,
  deleteGroup,
  editGroup,
  restoreGroup,
  switchTool,
} from '@friends/core/groups/groupCommands';
import { dismissApplication, revokeInvite } from '@friends/core/groups/inviteCommands';
import { inviteLinkEndpoint, joinEndpoint } from '@friends/core/groups/inviteLinks';
import { answerJoinRequest, leaveGroup, removeMember, setRole } from '@friends/core/groups/memberCommands';
import { Application } from '@friends/core/groups/rows';
import { joinRequests, openInvites } from '@friends/core/groups/views';
import { setName } from '@friends/core/people/commands';
import type { Move, Turn } from './Move';

async function inviteOther({ device, other, groupId, random }: Turn): Promise<void> {
  const link = await device.client.call(inviteLinkEndpoint, {
    groupId,
    inviteId: randomUUID(),
    withHistory: random.chance(0.3),
  });
  if (link.ok) await other.client.call(joinEndpoint, link.value);
}

function answerRequests({ device, groupId, random }: Turn): void {
  for (const { id } of joinRequests(device.view, groupId))
    device.session.run(answerJoinRequest, { groupId, personId: id, approve: random.chance(0.8) });
}

function revokeInvites({ device, groupId, clock }: Turn): void {
  for (const { id } of openInvites(device.view, groupId, clock.now()))
    device.session.run(revokeInvite, { groupId, inviteId: id });
}

function changeSettings({ device, groupId, random }: Turn): void {
  const changes = {
    name: `Group ${random.below(99)}`,
    needsApproval: random.chance(0.3),
    membersCanInvite: true,
  };
  device.session.run(editGroup, { groupId, changes });
}

export const groupMoves: Move[] = [
  [
    1,
    ({ device }) =>
      device.session.run(createGroup, { groupId: randomUUID(), name: 'New', purpose: 'household' }),
  ],
  [1, ({ device, random }) => device.session.run(setName, { name: `Name ${random.below(99)}` })],
  [2, changeSettings],
  [
    1,
    ({ device, groupId, random }) =>
      device.session.run(switchTool, { groupId, tool: 'menu', on: random.chance(0.5) }),
  ],
  [12, inviteOther],
  [4, answerRequests],
  [1, revokeInvites],
  [
    1,
    ({ device, groupId }) =>
      device.session.run(dismissApplication, { groupId: device.view.all(Application)[0]?.id ?? groupId }),
  ],
  [
    4,
    ({ device, other, groupId, random }) =>
      device.session.run(setRole, {
        groupId,
        personId: other.personId,
        role: random.chance(0.8) ? 'admin' : 'member',
      }),
  ],
  [
    3,
    ({ device, other, groupId }) => device.session.run(removeMember, { groupId, personId: other.personId }),
  ],
  [1, ({ device, groupId }) => device.session.run(leaveGroup, { groupId })],
  [1, ({ device, groupId }) => device.session.run(deleteGroup, { groupId })],
  [8, ({ device, groupId }) => device.session.run(restoreGroup, { groupId })],
];
