import { z } from 'zod';
import { Category } from '../expenses/categories';
import { Expense, type ExpenseRow, MAX_DESCRIPTION, MAX_NOTE } from '../expenses/rows';
import { InGroup } from '../groups/access';
import { PersonId, Uuid } from '../ids';
import { MAX_MEMBERS } from '../limits';
import { Currency, MinorUnits } from '../money/currency';
import { defineKind, type RowOf } from '../sync/row';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { optionalText } from '../text';
import { PlainDate } from '../time/localTime';

export const OfImport = InGroup.extend({ importId: Uuid });
export type OfImport = z.infer<typeof OfImport>;

/** One bill or payment of an export. */
export const Line = z.object({
  /** Follows from what the row says, so that everyone who imports it makes the same entry. */
  id: Uuid,
  date: PlainDate,
  /** Its description. Empty for a payment. */
  what: optionalText(MAX_DESCRIPTION),
  remark: optionalText(MAX_NOTE).optional(),
  category: z.enum([...Category.options, 'payment']),
  amount: MinorUnits,
  currency: Currency,
  /** For each person's column, what they paid less their share. */
  nets: z.array(z.int()).max(MAX_MEMBERS),
  /** The entry that an earlier export gave for it, before it was changed. */
  replaces: Uuid.optional(),
});
export type Line = z.infer<typeof Line>;

/** Who a column is. Its name is kept only as a hash, by which the next import knows it. */
export const Column = z.object({ key: Uuid, personId: PersonId, isNew: z.boolean() });
export type Column = z.infer<typeof Column>;

/** In a group's main space. Its entries name it. */
export const ExpenseImport = defineKind({
  name: 'expenseImport',
  schema: z.object({ by: PersonId, at: z.int(), columns: z.array(Column) }),
});
export type ImportRow = RowOf<typeof ExpenseImport>;

export const importOf = (reader: Reader, { groupId, importId }: OfImport): ImportRow | undefined =>
  reader.get(ExpenseImport, mainSpace(groupId), importId);

/** Newest first. */
export const importsOf = (reader: Reader, groupId: string): ImportRow[] =>
  reader.list(ExpenseImport, mainSpace(groupId)).reverse();

export const entriesFrom = (reader: Reader, { groupId, importId }: OfImport): ExpenseRow[] =>
  reader.list(Expense, mainSpace(groupId)).filter(({ data }) => data.importId === importId);

/** Without the one that simplified its debts. */
export const countEntries = (entries: readonly ExpenseRow[]): number =>
  entries.filter(({ data }) => data.cost.amount > 0).length;
