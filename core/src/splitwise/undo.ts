import { recordActivity } from '../activity/rows';
import { concernedBy, inGroupExpenses } from '../expenses/access';
import { entriesOf } from '../expenses/ledger';
import { Expense, ExpenseChange, expenseOf, type ExpenseRow } from '../expenses/rows';
import { everyoneOn } from '../expenses/shares';
import { isAdmin } from '../groups/access';
import { memberOf } from '../groups/rows';
import type { PersonId } from '../ids';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import { HOUR } from '../time/durations';
import { countEntries, entriesFrom, ExpenseImport, importOf, type ImportRow, OfImport } from './rows';

/** Not every member, as for one bill: only the file can bring it back. */
export const mayUndo = (reader: Reader, { space, data }: ImportRow, personId: PersonId): boolean =>
  data.by === personId || isAdmin(reader, homeOf(space), personId);

/** Its entries go for good, but one that someone has worked on is only deleted, and can be restored. */
export const undoImport = defineCommand({
  name: 'undoImport',
  input: OfImport,
  ...inGroupExpenses,
  run(ref, tx) {
    const { groupId, importId } = ref;
    const done = importOf(tx, ref);
    if (!done) return 'not_found';
    if (!mayUndo(tx, done, tx.actor)) return 'not_allowed';
    const entries = entriesFrom(tx, ref);
    for (const entry of entries) {
      const { replaces, isDeleted } = entry.data;
      const earlier = replaces && !isDeleted && expenseOf(tx, groupId, replaces);
      if (earlier && !wasUndone(tx, earlier)) tx.update(Expense, earlier, { isDeleted: false });
      if (tx.lastSort(ExpenseChange, entry.space, entry.id) > 0)
        tx.update(Expense, entry, { isDeleted: true });
      else tx.remove(Expense, entry);
    }
    tx.remove(ExpenseImport, done);
    recordActivity(
      tx,
      groupId,
      { type: 'importUndone', subjectId: importId, count: countEntries(entries) },
      concernedBy(tx, groupId, ...entries.map(({ data }) => data)),
    );
  },
});

/** Whether it was deleted along with its import, and not because someone didn't want it. */
export const wasUndone = (reader: Reader, { space, data: { importId, isDeleted } }: ExpenseRow): boolean =>
  Boolean(isDeleted && importId && !importOf(reader, { groupId: homeOf(space), importId }));

/** The placeholders that an import has just added, and that no entry names any more. */
export function leftOverFrom(reader: Reader, { space, data }: ImportRow, now: number): PersonId[] {
  // Later they may have tasks, an invite or a name in a gift draw, which leaving would take from them.
  if (now - data.at > HOUR) return [];
  const groupId = homeOf(space);
  const named = new Set(entriesOf(reader, groupId).flatMap((entry) => everyoneOn(entry.data)));
  return data.columns
    .flatMap(({ isNew, personId }) => (isNew && !named.has(personId) ? personId : []))
    .filter((personId) => memberOf(reader, groupId, personId)?.data.status === 'managed');
}
