import { z } from 'zod';
import { PersonId } from '../ids';
import { anyone, defineCommand } from '../sync/command';
import { NewPhoto } from '../sync/files';
import { defineJob } from '../sync/job';
import { mainSpace } from '../sync/space';
import { PersonName, Profile, profileOf } from './rows';

export const spreadProfileJob = defineJob({
  name: 'spreadProfile',
  payload: z.object({ personId: PersonId }),
});

/** Null takes the picture away. */
export const setAvatar = defineCommand({
  name: 'setAvatar',
  input: z.object({ avatar: NewPhoto.nullable() }),
  homes: (_, actor) => [actor],
  allow: anyone,
  run({ avatar }, tx) {
    const profile = profileOf(tx, tx.actor);
    if (!profile) return 'name_needed';
    tx.update(Profile, profile, { avatar });
    tx.enqueue(spreadProfileJob, { personId: tx.actor });
  },
});

export const setName = defineCommand({
  name: 'setName',
  input: z.object({ name: PersonName }),
  homes: (_, actor) => [actor],
  allow: anyone,
  run({ name }, tx) {
    const profile = profileOf(tx, tx.actor);
    if (!profile) return tx.create(Profile, mainSpace(tx.actor), { id: tx.actor, data: { name } });
    tx.update(Profile, profile, { name });
    tx.enqueue(spreadProfileJob, { personId: tx.actor });
  },
});
