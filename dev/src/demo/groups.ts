import { addGuardian } from '@friends/core/children/commands';
import { makeGroup } from '../harness/circle';
import type { Device } from '../harness/Device';
import { makeChild, makePlaceholder } from '../harness/family';
import { befriend } from '../harness/friends';

type Cast = Record<'ana' | 'bo' | 'cleo' | 'dev' | 'eli', Device>;

/** What each feature's part of the demo builds on. */
export type Circle = Cast & Record<'flat' | 'oldFriends' | 'lisbon', string>;

export async function seedGroups(cast: Cast): Promise<Circle> {
  const { ana, bo, cleo, dev, eli } = cast;
  const flat = await makeGroup(ana, [bo, cleo, dev], 'Canal house', 'household');
  const oldFriends = await makeGroup(bo, [ana, cleo, dev, eli], 'Old friends', 'friends');
  const lisbon = await makeGroup(cleo, [ana, eli], 'Lisbon', 'trip');

  const childId = await makeChild(ana, 'Mila', [flat], {
    year: new Date().getFullYear() - 8,
    month: 5,
    day: 14,
  });
  await befriend(ana, bo, flat);
  await ana.act(addGuardian, { childId, personId: bo.personId });
  await makePlaceholder(ana, flat, 'Finn');
  return { ...cast, flat, oldFriends, lisbon };
}
