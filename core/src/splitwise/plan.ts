import { fewestPayments } from '../expenses/fewestPayments';
import { type Ledger, ledgerFrom } from '../expenses/ledger';
import type { Debt } from '../expenses/rows';
import type { PersonId } from '../ids';
import type { Refusal } from '../refusal';
import type { Command } from '../sync/command';
import { finishImport, importLines, type NamedColumn, startImport } from './commands';
import { entryOf } from './entry';
import type { Line, OfImport } from './rows';

/** Under a third of a request at three bytes each, and fewer lines than `importLines` takes. */
const CHARACTERS_AT_ONCE = 100_000;

export interface Plan {
  columns: NamedColumn[];
  lines: Line[];
}

export interface Outcome {
  /** All of the group's, afterwards. */
  debts: Debt[];
  /** How many balances between two people the new lines make, and how few they can be simplified to. */
  pairs: number;
  fewest: number;
}

export function outcomeOf({ columns, lines }: Plan, { entries, people }: Ledger, me: PersonId): Outcome {
  const added = lines.map((line) => ({ id: line.id, data: entryOf(line, columns, me, 0) }));
  const replaced = new Set(lines.map(({ replaces }) => replaces));
  const own = ledgerFrom(added, people).debts;
  return {
    debts: ledgerFrom([...added, ...entries.filter(({ id }) => !replaced.has(id))], people).debts,
    pairs: own.length,
    fewest: fewestPayments(own).length,
  };
}

function inParts(lines: readonly Line[]): Line[][] {
  const parts: Line[][] = [];
  let room = 0;
  for (const line of lines) {
    if (room <= 0) {
      parts.push([]);
      room = CHARACTERS_AT_ONCE;
    }
    parts.at(-1)?.push(line);
    room -= JSON.stringify(line).length;
  }
  return parts;
}

export type Run = <Input, Given>(
  command: Command<Input, Given>,
  input: NoInfer<Given>,
) => Refusal | undefined;

/** Runs an import's commands in order, up to the first that is refused. */
export function runImport(
  run: Run,
  ref: OfImport,
  { columns, lines }: Plan,
  simplifies = false,
): Refusal | undefined {
  let refusal = run(startImport, { ...ref, columns });
  for (const part of inParts(lines)) refusal ??= run(importLines, { ...ref, lines: part });
  return refusal ?? run(finishImport, { ...ref, simplifies });
}
