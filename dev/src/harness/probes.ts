import { Message } from '@friends/core/chat/rows';
import { features } from '@friends/core/features';
import { groupHome, InGroup, members } from '@friends/core/groups/access';
import { Uuid } from '@friends/core/ids';
import { anyone, defineCommand } from '@friends/core/sync/command';
import { defineModel } from '@friends/core/sync/model';
import { defineKind } from '@friends/core/sync/row';
import type { Reader } from '@friends/core/sync/source';
import { chatSpace, mainSpace } from '@friends/core/sync/space';
import { z } from 'zod';

// Kinds and commands that exist only to try the engine where no feature does.

const Tally = defineKind({ name: 'tally', schema: z.object({ count: z.int(), note: z.string() }) });
export const Stamp = defineKind({ name: 'stamp', schema: z.object({ note: z.string() }) });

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

/** Attaches a row to a message, as a reaction does. */
export const stamp = defineCommand({
  name: 'stamp',
  input: InGroup.extend({ messageId: Uuid, note: z.string() }),
  homes: groupHome,
  allow: members,
  run({ groupId, messageId, note }, tx) {
    const bornWith = tx.get(Message, chatSpace(groupId), messageId);
    if (!bornWith) return 'not_found';
    tx.create(Stamp, chatSpace(groupId), { id: tx.commandId, parent: messageId, bornWith, data: { note } });
  },
});

export const probedModel = defineModel([...features, { kinds: [Tally, Stamp], commands: [count, stamp] }]);
