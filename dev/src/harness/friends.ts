import { acceptFriend, askFriend } from '@friends/core/friends/commands';
import { startPairChat } from '@friends/core/friends/pairs';
import { pairHome } from '@friends/core/homes';
import type { Device } from './Device';

/** Makes friends of two people in a group. */
export async function befriend(asker: Device, other: Device, groupId: string): Promise<void> {
  await asker.act(askFriend, { groupId, personId: other.personId });
  await other.session.refresh();
  await other.act(acceptFriend, { personId: asker.personId });
  await Promise.all([asker, other].map(({ session }) => session.refresh()));
}

/** Starts two friends' chat. Returns its home, which stands where a group's id would. */
export async function startChatWith(device: Device, friend: Device): Promise<string> {
  await device.act(startPairChat, { personId: friend.personId });
  await friend.session.refresh();
  return pairHome(device.personId, friend.personId);
}
