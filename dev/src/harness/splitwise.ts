import { randomUUID } from 'node:crypto';
import { ledgerOf } from '@friends/core/expenses/ledger';
import type { Refusal } from '@friends/core/refusal';
import { compare } from '@friends/core/splitwise/compare';
import { matchNames, peopleOnBooks } from '@friends/core/splitwise/people';
import { type Plan, type Run, runImport } from '@friends/core/splitwise/plan';
import { type Export, readExport } from '@friends/core/splitwise/readExport';
import type { OfImport } from '@friends/core/splitwise/rows';
import type { Reader } from '@friends/core/sync/source';

export const csvOf = (names: readonly string[], rows: readonly string[]): string =>
  [`Date,Description,Category,Cost,Currency,${names.join()}`, '', ...rows, ''].join('\n');

export function mustRead(text: string): Export {
  const read = readExport(text);
  if ('error' in read) throw new Error(read.error);
  return read;
}

/** As someone does who changes nothing in the preview. */
export function importAsOffered(
  { view, run }: { view: Reader; run: Run },
  groupId: string,
  { names, lines }: Export,
): OfImport & Plan & { refusal: Refusal | undefined } {
  const columns = matchNames(view, groupId, names, peopleOnBooks(view, groupId, ledgerOf(view, groupId)));
  const plan = { columns, lines: compare(view, groupId, lines, columns).fresh };
  const ref = { groupId, importId: randomUUID() };
  return { ...ref, ...plan, refusal: runImport(run, ref, plan) };
}
