import type { Thread } from '@friends/core/sync/row';
import type { Engine } from './Engine';
import { inTransaction, prepared } from './sql';

// In slices, so that no statement nears its time limit however long the thread is.
const deleteSlice = prepared<{ count: number }>(
  'deleteSlice',
  `with gone as (
     delete from rows where ctid = any(array(
       select ctid from rows where kind_key(space, kind) = kind_key($1, $2) and parent = $3 limit 5000
     )) returning 1
   )
   select count(*) from gone`,
);

const deleteKey = prepared('deleteKey', 'delete from thread_keys where (space, parent) = ($1, $2)');

/** Deletes the rows of a thread that a command has erased. Devices have dropped them already. */
export async function eraseThread({ pool, model }: Engine, { space, kind, parent }: Thread): Promise<void> {
  for (let count = Infinity; count > 0;) {
    const [gone] = await inTransaction(pool, 'read committed', (connection) =>
      deleteSlice(connection, space, kind, parent),
    );
    count = gone?.count ?? 0;
  }
  if (model.kinds.get(kind)?.sealed) await deleteKey(pool, space, parent);
}
