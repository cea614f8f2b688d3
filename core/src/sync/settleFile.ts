import { z } from 'zod';
import { anyone, type Command, defineCommand } from './command';
import { isErased } from './erasedThreads';
import { fieldsWithFacts, FileFacts, FileId } from './files';
import type { Kind, RowRef } from './row';
import { homeOf } from './space';
import type { Transaction } from './transaction';
import { Name, Space } from './wire';

const Settlement = z.object({ space: Space, kind: Name, id: Name, fileId: FileId, facts: FileFacts });
export type SettleFile = Command<z.output<typeof Settlement>, z.input<typeof Settlement>>;
export type OnFileSettled = (tx: Transaction, row: RowRef) => void;

/** Tells one row, and so everyone who sees it, that a file it names has arrived or never will. */
export function defineSettleFile(
  kinds: ReadonlyMap<string, Kind>,
  listeners: readonly OnFileSettled[],
): SettleFile {
  return defineCommand({
    name: 'settleFile',
    input: Settlement,
    serverOnly: true,
    homes: ({ space }) => [homeOf(space)],
    allow: anyone,
    run({ space, kind: kindName, id, fileId, facts }, tx) {
      const kind = kinds.get(kindName);
      const row = kind && tx.get(kind, space, id);
      if (!row || isErased(tx, row)) return 'not_found';
      const changes = fieldsWithFacts(kind, row.data, fileId, facts);
      if (Object.keys(changes).length > 0) tx.update(kind, row, changes);
      for (const listener of listeners) listener(tx, row);
    },
  });
}
