import { randomUUID } from 'node:crypto';
import { sendMessage } from '@friends/core/chat/commands';
import {
  addChild,
  addChildToGroup,
  addGuardian,
  deleteChild,
  editChild,
  removeGuardian,
} from '@friends/core/children/commands';
import { myChildren } from '@friends/core/children/rows';
import {
  acceptFriend,
  askFriend,
  blockPerson,
  setCloseFriend,
  unblockPerson,
  unfriend,
} from '@friends/core/friends/commands';
import { leavePairChat, startPairChat } from '@friends/core/friends/pairs';
import { addPlaceholder, removeManaged, renamePlaceholder } from '@friends/core/groups/placeholders';
import { everyoneIn } from '@friends/core/groups/rows';
import { pairHome } from '@friends/core/homes';
import { editAbout, setStatus } from '@friends/core/people/commands';
import { Audience } from '@friends/core/people/rows';
import type { Move, Turn } from './Move';

function befriend({ device, other, groupId }: Turn): void {
  device.session.run(askFriend, { groupId, personId: other.personId });
  other.session.run(askFriend, { groupId, personId: device.personId });
}

function changeFriendship({ device, other: { personId }, random }: Turn): void {
  const { run } = device.session;
  const home = pairHome(device.personId, personId);
  random.pick([
    () => run(acceptFriend, { personId }),
    () => run(setCloseFriend, { personId, isClose: random.chance(0.7) }),
    () =>
      run(startPairChat, { personId }) ??
      run(sendMessage, { groupId: home, chatId: home, messageId: randomUUID(), text: 'Psst' }),
    () =>
      run(setStatus, {
        text: `Level ${random.below(9)}`,
        audience: random.pick(Audience.options) ?? 'friends',
      }),
    () => run(editAbout, { changes: { bio: `Bio ${random.below(999)}` } }),
    () => (random.chance(0.5) ? run(unfriend, { personId }) : run(leavePairChat, { groupId: home })),
    () =>
      random.chance(0.3) ? run(blockPerson, { personId, name: 'Them' }) : run(unblockPerson, { personId }),
  ])?.();
}

function changeChild({ device, other: { personId }, groupId, random }: Turn): void {
  const { run } = device.session;
  const childId = random.pick(myChildren(device.view, device.personId))?.id ?? randomUUID();
  run(addChild, { childId, name: 'Kim', birthday: null });
  random.pick([
    () => run(addChildToGroup, { groupId, childId }),
    () => run(addGuardian, { childId, personId }),
    () => run(editChild, { childId, changes: { name: `Kim ${random.below(99)}` } }),
    () => (random.chance(0.5) ? run(removeGuardian, { childId, personId }) : run(deleteChild, { childId })),
  ])?.();
}

function changePlaceholder({ device, groupId, random }: Turn): void {
  const managed = everyoneIn(device.view, groupId).filter(({ data }) => data.type);
  const input = {
    groupId,
    personId: random.pick(managed)?.id ?? randomUUID(),
    name: `Sam ${random.below(99)}`,
  };
  if (managed.length === 0) device.session.run(addPlaceholder, input);
  else if (random.chance(0.5)) device.session.run(renamePlaceholder, input);
  else device.session.run(removeManaged, input);
}

export const peopleMoves: Move[] = [
  [5, befriend],
  [10, changeFriendship],
  [4, changeChild],
  [2, changePlaceholder],
];
