import { features } from '@friends/core/features';
import { Uuid } from '@friends/core/ids';
import { anyone, defineCommand } from '@friends/core/sync/command';
import { defineModel } from '@friends/core/sync/model';
import { defineKind } from '@friends/core/sync/row';
import type { Reader } from '@friends/core/sync/source';
import { mainSpace } from '@friends/core/sync/space';
import { z } from 'zod';

// A kind and a command that exist only to try the engine where no feature does.

const Tally = defineKind({ name: 'tally', schema: z.object({ count: z.int(), note: z.string() }) });

export const tallyOf = (reader: Reader, home: string, id = 'tally'): number =>
  reader.get(Tally, mainSpace(home), id)?.data.count ?? 0;

/** Shows at once if it runs twice, or not at all. Its note is not checked, so PostgreSQL may reject it. */
export const count = defineCommand({
  name: 'count',
  input: z.object({
    homes: z.array(Uuid),
    undeclared: z.array(Uuid).default([]),
    id: z.string().default('tally'),
    note: z.string().default(''),
  }),
  homes: ({ homes }) => homes,
  allow: anyone,
  run({ homes, undeclared, id, note }, tx) {
    for (const home of [...homes, ...undeclared])
      tx.put(Tally, mainSpace(home), { id, data: { count: tallyOf(tx, home, id) + 1, note } });
  },
});

export const probedModel = defineModel([...features, { kinds: [Tally], commands: [count] }]);
