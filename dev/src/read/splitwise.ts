import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { balancesOf } from '@friends/core/expenses/debts';
import { ledgerOf } from '@friends/core/expenses/ledger';
import { createGroup } from '@friends/core/groups/groupCommands';
import { PersonId } from '@friends/core/ids';
import { setName } from '@friends/core/people/commands';
import type { Run } from '@friends/core/splitwise/plan';
import { type Export, readExport } from '@friends/core/splitwise/readExport';
import { runCommand } from '@friends/core/sync/command';
import { Layer } from '@friends/core/sync/layer';
import { Reader as RowReader } from '@friends/core/sync/source';
import { NO_ROWS } from '../harness/invariants';
import { importAsOffered } from '../harness/splitwise';
import { asRefusal, asTyped } from './input';
import type { Reader } from './Reader';

/** Has the file's first person import it into a new group in memory, and reads that group's ledger. */
function importedLedger(file: Export): object {
  const rows = new Layer(NO_ROWS);
  const [view, groupId, actor] = [new RowReader(rows), randomUUID(), PersonId.parse(randomUUID())];
  const run: Run = (command, input) => {
    const circumstances = { commandId: randomUUID(), actor, at: Date.now(), now: Date.now() };
    const tx = runCommand(command, command.input.parse(input), rows, circumstances);
    if (!tx.refusal) for (const row of tx.written()) rows.put(row);
    return tx.refusal;
  };
  run(setName, { name: file.names[0] ?? '' });
  run(createGroup, { groupId, name: 'Import', purpose: 'friends' });
  const { columns, refusal } = importAsOffered({ view, run }, groupId, file);
  if (refusal) return { error: refusal };

  const { entries, debts } = ledgerOf(view, groupId);
  const people = columns.toSorted((a, b) => a.name.localeCompare(b.name));
  const balances = [...new Set(entries.map(({ data }) => data.cost.currency))].sort().map((currency) => {
    const owed = debts.filter((debt) => debt.currency === currency);
    const each = people.map(({ name, personId }) => [name, balancesOf(personId, owed)[0]?.amount ?? 0]);
    return [currency, Object.fromEntries(each)];
  });
  return { entries: entries.length, balances: Object.fromEntries(balances) };
}

export const readSplitwise: Reader = {
  kind: 'splitwise',
  parameters: ['FILE'],
  async *read([path]) {
    const file = await readFile(asTyped(path)).then(
      (bytes) => readExport(legacyHookDecode(bytes)),
      asRefusal,
    );
    yield 'error' in file ? file : importedLedger(file);
  },
};
