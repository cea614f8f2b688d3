import { csvFormatRow } from 'd3-dsv';
import { bookedAs } from '../expenses/cost';
import { balancesOf } from '../expenses/debts';
import { ledgerOf, personalStakes, personAmong } from '../expenses/ledger';
import type { Expense } from '../expenses/rows';
import { wordPayment } from '../expenses/words';
import { type Currency, minor } from '../money/currency';
import { plainAmount } from '../money/words';
import type { Reader } from '../sync/source';
import { nameOfCategory } from './categories';
import { guarded } from './cells';
import { peopleOnBooks } from './people';
import { HEADINGS, NOTE_HEADING } from './table';

/** Without it, Excel takes UTF-8 for the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

function noteOf({ cost, note }: Expense): string {
  const original =
    cost.conversion && `Converted from ${plainAmount(cost.amount, cost.currency)} ${cost.currency}.`;
  return [original, note].filter(Boolean).join(' ');
}

/** A group's bills and payments as CSV, oldest first and in Splitwise's layout. */
export function writeExport(reader: Reader, groupId: string, today: string): string {
  const ledger = ledgerOf(reader, groupId);
  const people = peopleOnBooks(reader, groupId, ledger);
  const entries = ledger.entries.flatMap(({ data }) => (data.cost.amount > 0 ? data : [])).reverse();

  function rowOf(entry: Expense): string[] {
    const { amount, currency } = bookedAs(entry.cost);
    const nets = new Map(
      personalStakes(entry, ledger.people).map(({ person, paid, share }) => [person.id, paid - share]),
    );
    return [
      entry.date,
      guarded(
        entry.isPayment ? wordPayment(entry, (id) => personAmong(ledger.people, id).name) : entry.description,
      ),
      nameOfCategory(entry.isPayment ? 'payment' : entry.category),
      plainAmount(amount, currency),
      currency,
      ...people.map(({ id }) => plainAmount(minor(nets.get(id) ?? 0), currency)),
      guarded(noteOf(entry)),
    ];
  }

  function totalOf(currency: Currency): string[] {
    const debts = ledger.debts.filter((debt) => debt.currency === currency);
    const balances = people.map(({ id }) =>
      plainAmount(balancesOf(id, debts)[0]?.amount ?? minor(0), currency),
    );
    return [today, 'Total balance', '', '', currency, ...balances, ''];
  }

  const rows = [
    [...HEADINGS, ...people.map(({ name }) => guarded(name)), NOTE_HEADING],
    ...entries.map(rowOf),
    ...[...new Set(entries.map(({ cost }) => bookedAs(cost).currency))].map(totalOf),
  ];
  return BYTE_ORDER_MARK + rows.map((row) => `${csvFormatRow(row)}\r\n`).join('');
}
