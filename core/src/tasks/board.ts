import { z } from 'zod';
import { InGroup } from '../groups/access';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import { defineKind } from '../sync/row';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { Name } from '../sync/wire';
import { requiredText } from '../text';
import { inAnyTasks, OfRound } from './access';
import { saveOccurrence, withOpenRound } from './changeTask';
import { MAX_COLUMNS } from './limits';
import type { Todo } from './todo';

/** Every board ends in this column, which holds the finished tasks and is not stored. */
export const DONE_COLUMN = 'Done';

export const ColumnName = requiredText(30, 'Give the column a name.');
const Column = z.object({ id: Name.min(1), name: ColumnName });
type Column = z.infer<typeof Column>;

/** A group's or a person's columns. Its id is its home's. */
export const Board = defineKind({ name: 'board', schema: z.object({ columns: z.array(Column).min(1) }) });

const STARTING_COLUMNS: Column[] = [
  { id: 'todo', name: 'To do' },
  { id: 'doing', name: 'Doing' },
];

export const columnsOf = (reader: Reader, home: string): Column[] =>
  reader.get(Board, mainSpace(home), home)?.data.columns ?? STARTING_COLUMNS;

/** A task whose column was removed is in the first. */
export const columnOf = (columns: readonly Column[], { columnId }: Todo): Column | undefined =>
  columns.find(({ id }) => id === columnId) ?? columns[0];

function saveColumns(tx: Transaction, home: string, columns: Column[]): Refusal | void {
  const names = [DONE_COLUMN, ...columns.map(({ name }) => name)].map((name) => name.toLowerCase());
  if (new Set(names).size < names.length) return 'already_exists';
  if (columns.length > MAX_COLUMNS) return 'too_many_columns';
  tx.put(Board, mainSpace(home), { id: home, data: { columns } });
}

function placed(columns: readonly Column[], column: Column, place: number): Column[] {
  const others = columns.filter(({ id }) => id !== column.id);
  return [...others.slice(0, place), column, ...others.slice(place)];
}

const OfColumn = InGroup.extend({ columnId: Column.shape.id });
const Place = z.int().min(0).max(MAX_COLUMNS);

/** With the id of one that was removed, its tasks return to it. */
export const addColumn = defineCommand({
  name: 'addColumn',
  input: OfColumn.extend({ name: ColumnName, place: Place.default(MAX_COLUMNS) }),
  ...inAnyTasks,
  run: ({ groupId, columnId: id, name, place }, tx) =>
    saveColumns(tx, groupId, placed(columnsOf(tx, groupId), { id, name }, place)),
});

export const editColumn = defineCommand({
  name: 'editColumn',
  input: OfColumn.extend({ name: ColumnName.optional(), place: Place.optional() }),
  ...inAnyTasks,
  run({ groupId, columnId, name, place }, tx) {
    const columns = columnsOf(tx, groupId);
    const column = columns.find(({ id }) => id === columnId);
    if (!column) return 'not_found';
    const edited = { ...column, name: name ?? column.name };
    return saveColumns(tx, groupId, placed(columns, edited, place ?? columns.indexOf(column)));
  },
});

export const removeColumn = defineCommand({
  name: 'removeColumn',
  input: OfColumn,
  ...inAnyTasks,
  run: ({ groupId, columnId }, tx) =>
    saveColumns(
      tx,
      groupId,
      columnsOf(tx, groupId).filter(({ id }) => id !== columnId),
    ),
});

export const moveToColumn = defineCommand({
  name: 'moveToColumn',
  input: OfRound.extend({ columnId: Column.shape.id }),
  ...inAnyTasks,
  run: ({ columnId, ...input }, tx) =>
    withOpenRound(tx, input, (todo) => saveOccurrence(tx, todo, { columnId })),
});
