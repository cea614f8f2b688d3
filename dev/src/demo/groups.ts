import { makeGroup } from '../harness/circle';
import type { Device } from '../harness/Device';

export type Cast = Record<'ana' | 'bo' | 'cleo' | 'dev' | 'eli', Device>;

/** What each feature's part of the demo builds on. */
export type Circle = Cast & Record<'flat' | 'oldFriends' | 'lisbon', string>;

export async function seedGroups(cast: Cast): Promise<Circle> {
  const { ana, bo, cleo, dev, eli } = cast;
  return {
    ...cast,
    flat: await makeGroup(ana, [bo, cleo, dev], 'Canal house', 'household'),
    oldFriends: await makeGroup(bo, [ana, cleo, dev, eli], 'Old friends', 'friends'),
    lisbon: await makeGroup(cleo, [ana, eli], 'Lisbon', 'trip'),
  };
}
