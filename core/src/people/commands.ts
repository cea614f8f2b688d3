import { z } from 'zod';
import { PersonId } from '../ids';
import type { Refusal } from '../refusal';
import { setAlarm } from '../reminders/alarms';
import { anyone, defineCommand } from '../sync/command';
import { NewPhoto } from '../sync/files';
import { defineJob } from '../sync/job';
import type { DataOf } from '../sync/row';
import { friendsSpace, mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { hasSomethingVisible } from '../text';
import { Zone } from '../time/localTime';
import { updateAbout } from './about';
import { isTooYoung } from './birthday';
import { birthdayReminder } from './birthdayReminder';
import {
  AboutDetails,
  Audience,
  Discovery,
  PersonName,
  Profile,
  profileOf,
  spaceFor,
  Status,
  StatusText,
} from './rows';

export const spreadProfileJob = defineJob({
  name: 'spreadProfile',
  payload: z.object({ personId: PersonId }),
});

/** For a command that stays within the actor's own home. */
export const atHome = { homes: (_: unknown, actor: PersonId) => [actor], allow: anyone };

function changeProfile(tx: Transaction, changes: Partial<DataOf<typeof Profile>>): Refusal | void {
  const profile = profileOf(tx, tx.actor);
  if (!profile) return 'name_needed';
  tx.update(Profile, profile, changes);
}

function changeLooks(tx: Transaction, changes: Partial<DataOf<typeof Profile>>): Refusal | void {
  tx.enqueue(spreadProfileJob, { personId: tx.actor });
  return changeProfile(tx, changes) ?? updateAbout(tx);
}

export const setName = defineCommand({
  name: 'setName',
  input: z.object({ name: PersonName }),
  ...atHome,
  run: ({ name }, tx) =>
    profileOf(tx, tx.actor)
      ? changeLooks(tx, { name })
      : tx.create(Profile, mainSpace(tx.actor), { id: tx.actor, data: { name } }),
});

/** Null takes the picture away. */
export const setAvatar = defineCommand({
  name: 'setAvatar',
  input: z.object({ avatar: NewPhoto.nullable() }),
  ...atHome,
  run: (changes, tx) => changeLooks(tx, changes),
});

/** `zone` is the device's, for the morning on which friends hear of a birthday. */
export const editAbout = defineCommand({
  name: 'editAbout',
  input: z.object({
    changes: AboutDetails.extend({ cover: NewPhoto.nullable() }).partial(),
    zone: Zone.optional(),
  }),
  ...atHome,
  run({ changes, zone }, tx) {
    if (isTooYoung(changes.birthday, tx.now)) return 'too_young';
    const about = { space: friendsSpace(tx.actor), id: tx.actor };
    return changeProfile(tx, { zone }) ?? updateAbout(tx, changes) ?? setAlarm(tx, birthdayReminder, about);
  },
});

/** An empty text clears it. */
export const setStatus = defineCommand({
  name: 'setStatus',
  input: z.object({ text: StatusText, audience: Audience }),
  ...atHome,
  run({ text, audience }, tx) {
    for (const each of Audience.options) {
      const space = spaceFor(each, tx.actor);
      const status = tx.get(Status, space, tx.actor);
      if (hasSomethingVisible(text) && each === audience)
        tx.put(Status, space, { id: tx.actor, data: { text, at: tx.at } });
      else if (status) tx.remove(Status, status);
    }
    return changeProfile(tx, { statusAudience: audience });
  },
});

export const setDiscovery = defineCommand({
  name: 'setDiscovery',
  input: z.object({ discoverableBy: Discovery }),
  ...atHome,
  run: (changes, tx) => changeProfile(tx, changes),
});

/** The personal link that was handed out so far stops working. */
export const replacePersonalLink = defineCommand({
  name: 'replacePersonalLink',
  input: z.object({}),
  serverOnly: true,
  ...atHome,
  run: (_, tx) => changeProfile(tx, { linkNumber: (profileOf(tx, tx.actor)?.data.linkNumber ?? 0) + 1 }),
});

/** The first step of deleting an account: nothing more can be done in the person's name. */
export const eraseOwnHome = defineCommand({
  name: 'eraseOwnHome',
  input: z.object({}),
  serverOnly: true,
  ...atHome,
  run: (_, tx) => tx.eraseHome(tx.actor),
});
