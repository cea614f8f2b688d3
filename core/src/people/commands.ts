import { z } from 'zod';
import { PersonId } from '../ids';
import { anyone, defineCommand } from '../sync/command';
import { defineJob } from '../sync/job';
import { mainSpace } from '../sync/space';
import { PersonName, Profile, profileOf } from './rows';

export const spreadProfileJob = defineJob({
  name: 'spreadProfile',
  payload: z.object({ personId: PersonId }),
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
