import { z } from 'zod';
import { recordActivity } from '../activity/rows';
import { concernedBy, inGroupExpenses } from '../expenses/access';
import { netted, reversed } from '../expenses/debts';
import { fewestPayments } from '../expenses/fewestPayments';
import { ledgerFrom, peopleOf } from '../expenses/ledger';
import { nothingIn, paymentOf } from '../expenses/payments';
import { Expense, expenseOf, type ExpenseRow } from '../expenses/rows';
import { groupBy } from '../collections';
import { seatManaged } from '../groups/membership';
import { TheirName } from '../groups/placeholders';
import { Member, memberOf } from '../groups/rows';
import { isFreeHome } from '../homes';
import { MAX_MEMBERS } from '../limits';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { entryOf, sumProblem } from './entry';
import { HAS_LEFT, idFrom } from './keys';
import { Column, countEntries, entriesFrom, ExpenseImport, importOf, Line, OfImport } from './rows';
import { wasUndone } from './undo';

// An import is a start, its lines in parts that each fit a request, and a finish.

const MAX_LINES_AT_ONCE = 1000;

export const NamedColumn = Column.extend({ name: TheirName });
export type NamedColumn = z.infer<typeof NamedColumn>;

/** Adds a placeholder for each column that `isNew`. */
export const startImport = defineCommand({
  name: 'startImport',
  input: OfImport.extend({ columns: z.array(NamedColumn).max(MAX_MEMBERS) }),
  ...inGroupExpenses,
  homes: ({ groupId, columns }) => [
    groupId,
    ...columns.flatMap(({ isNew, personId }) => (isNew ? personId : [])),
  ],
  run({ groupId, importId, columns: named }, tx) {
    const columns: Column[] = [];
    for (const column of named) {
      const { key, personId, isNew } = column;
      // Someone else's import of the same file may have added them first.
      const isMissing = !memberOf(tx, groupId, personId);
      columns.push({ key, personId, isNew: isMissing });
      if (!isMissing) continue;
      if (!isNew || !isFreeHome(tx, personId)) return 'invalid';
      const refusal = addPerson(tx, groupId, column);
      if (refusal) return refusal;
    }
    tx.create(ExpenseImport, mainSpace(groupId), {
      id: importId,
      data: { by: tx.actor, at: tx.at, columns },
    });
  },
});

/** Someone who had left is added as having left, or every new bill would be split with them. */
function addPerson(tx: Transaction, groupId: string, { personId, name: given }: NamedColumn): Refusal | void {
  const name = given.replace(HAS_LEFT, '');
  const refusal = seatManaged(tx, groupId, { personId, name, type: 'placeholder', addedBy: tx.actor });
  const member = memberOf(tx, groupId, personId);
  if (member && name !== given) tx.update(Member, member, { status: 'removed' });
  return refusal;
}

/** Passes over a line whose entry is there, or was and has been deleted. */
export const importLines = defineCommand({
  name: 'importLines',
  input: OfImport.extend({ lines: z.array(Line).max(MAX_LINES_AT_ONCE) }),
  ...inGroupExpenses,
  run({ groupId, importId, lines }, tx) {
    const started = importOf(tx, { groupId, importId })?.data;
    if (started?.by !== tx.actor) return 'not_found';
    if (lines.some((line) => line.nets.length !== started.columns.length || sumProblem(line)))
      return 'invalid';
    for (const line of lines) {
      const present = expenseOf(tx, groupId, line.id);
      if (present && !wasUndone(tx, present)) continue;
      const outdated = line.replaces && expenseOf(tx, groupId, line.replaces);
      if (outdated && outdated.data.importId) tx.update(Expense, outdated, { isDeleted: true });
      const data = { ...entryOf(line, started.columns, tx.actor, tx.at), importId };
      tx.put(Expense, mainSpace(groupId), { id: line.id, data });
    }
  },
});

/** Tells the group once. An import that added nothing leaves no trace. */
export const finishImport = defineCommand({
  name: 'finishImport',
  input: OfImport.extend({ simplifies: z.boolean() }),
  ...inGroupExpenses,
  run({ simplifies, ...ref }, tx) {
    const started = importOf(tx, ref);
    if (started?.data.by !== tx.actor) return 'not_found';
    const entries = entriesFrom(tx, ref);
    if (entries.length === 0) return tx.remove(ExpenseImport, started);
    if (simplifies) simplify(tx, ref, entries);
    recordActivity(
      tx,
      ref.groupId,
      { type: 'expensesImported', subjectId: ref.importId, count: countEntries(entries) },
      concernedBy(tx, ref.groupId, ...entries.map(({ data }) => data)),
    );
  },
});

/** Turns the debts that these entries leave into the fewest payments, with one payment of nothing per currency. */
function simplify(tx: Transaction, { groupId, importId }: OfImport, entries: ExpenseRow[]): void {
  const { debts } = ledgerFrom(entries, peopleOf(tx, groupId));
  const lastDate = entries.reduce((last, { data }) => (data.date > last ? data.date : last), '');
  const moved = netted([...fewestPayments(debts), ...debts.map(reversed)]);
  for (const [currency, passedOn] of groupBy(moved, (debt) => debt.currency)) {
    const data = { ...paymentOf(tx, lastDate, nothingIn(currency)), passedOn, importId };
    tx.create(Expense, mainSpace(groupId), { id: idFrom(importId, currency), data });
  }
}
