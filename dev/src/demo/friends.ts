import { askFriend, setCloseFriend } from '@friends/core/friends/commands';
import type { Birthday } from '@friends/core/people/birthday';
import { editAbout, setStatus } from '@friends/core/people/commands';
import type { AboutDetails } from '@friends/core/people/rows';
import { DAY } from '@friends/core/time/durations';
import type { Device } from '../harness/Device';
import { befriend, startChatWith } from '../harness/friends';
import { sayIn } from './chat';
import type { Circle } from './groups';
import { photo } from './photos';

/** An age that is a multiple of four keeps 29 February a real date. */
function birthdayIn(days: number, age?: 28 | 32): Birthday {
  const date = new Date(Date.now() + days * DAY);
  return { month: date.getMonth() + 1, day: date.getDate(), year: age ? date.getFullYear() - age : null };
}

function describe(device: Device, changes: AboutDetails): Promise<void> {
  return device.act(editAbout, { changes, zone: new Intl.DateTimeFormat().resolvedOptions().timeZone });
}

export async function seedFriends({ ana, bo, cleo, dev, eli, oldFriends: groupId }: Circle): Promise<void> {
  for (const friend of [cleo, dev]) await befriend(ana, friend, groupId);
  await befriend(bo, cleo, groupId);
  await eli.act(askFriend, { groupId, personId: ana.personId });
  await ana.act(setCloseFriend, { personId: cleo.personId, isClose: true });
  await cleo.act(setCloseFriend, { personId: ana.personId, isClose: true });

  await describe(ana, {
    bio: 'Keeps the house plants and the calendar alive.',
    interests: ['Bouldering', 'Board games'],
    birthday: birthdayIn(140),
  });
  await describe(bo, {
    bio: 'Will cook for anyone who does the washing-up.',
    interests: ['Cooking', 'Cycling', 'Jazz'],
    birthday: birthdayIn(45, 32),
  });
  await describe(cleo, {
    bio: 'Up a hill before breakfast, asleep by ten.',
    interests: ['Running', 'Bouldering', 'Film photography'],
    birthday: birthdayIn(3, 28),
  });
  await cleo.act(editAbout, { changes: { cover: await photo(cleo, 10) } });
  await bo.act(setStatus, { text: 'Kind of Blue, on repeat', audience: 'friends' });
  await cleo.act(setStatus, { text: 'Stardew Valley', audience: 'closeFriends' });

  const say = sayIn(await startChatWith(bo, ana));
  await say(bo, 'Cleo’s birthday is this week. Shall we go halves on something?');
  await say(ana, 'Yes! She keeps borrowing my chalk bag');
  await say(bo, 'A chalk bag it is. I’ll bake as well');
}
