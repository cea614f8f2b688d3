import { counter } from '../collections';
import { MAX_DESCRIPTION, MAX_NOTE } from '../expenses/rows';
import { fold } from '../fold';
import { Currency } from '../money/currency';
import { hasSomethingVisible, oneLine } from '../text';
import { checkTotals, readCell, readSums, rounder, type Sums } from './amounts';
import { readCategory } from './categories';
import { unguarded } from './cells';
import { isDate, readDates } from './dates';
import { distinct, idFrom, plainName } from './keys';
import type { Line } from './rows';
import { readTable, type Table, type TableRow } from './table';
import { quoted, Unreadable } from './Unreadable';

/** Leaves room within a person's name for the number that tells two apart. */
const MAX_NAME = 54;

export interface Export {
  names: string[];
  lines: Line[];
}

/** The bills and payments in Splitwise's export or our own, or words for why the file can't be used. */
export function readExport(text: string): Export | { error: string } {
  try {
    const { otherHeadings, rows } = withPeopleOnly(readTable(text));
    const names = distinct(otherHeadings.map((heading) => cut(readText(heading), MAX_NAME)));
    return { names, lines: readLines(rows, names) };
  } catch (error) {
    if (error instanceof Unreadable) return { error: error.message };
    throw error;
  }
}

/** Such as a remark below the table, or a sum that someone added. */
const isAside = ({ date, description, currency, others }: TableRow): boolean =>
  !currency && !isDate(date) && (/^(tota|sum)/i.test(date + description) || !/\d/.test(others.join('')));

/** Without the rows and columns that were added in a spreadsheet. A person's column holds amounts. */
function withPeopleOnly({ otherHeadings, rows: all }: Table): Table {
  const rows = all.filter((row) => !isAside(row));
  const odd = rows.find(({ currency }) => !Currency.safeParse(currency).success);
  if (odd) throw new Unreadable(`${quoted(odd.currency)} isn’t a currency that this app knows.`, odd.number);
  if (!rows.some(({ cost }) => cost)) throw new Unreadable('There are no expenses in this file.');

  const isPerson = otherHeadings.map((_, column) =>
    rows.some(
      ({ currency, others: { [column]: cell = '' } }) =>
        /\d/.test(cell) && readCell(cell, currency) !== undefined,
    ),
  );
  if (!isPerson.includes(true)) throw new Unreadable('This file has no column with a person’s amounts.');
  const ofPeople = (cells: string[]): string[] => cells.filter((_, column) => isPerson[column]);
  return {
    otherHeadings: ofPeople(otherHeadings),
    rows: rows.map((row) => ({ ...row, others: ofPeople(row.others) })),
  };
}

function readLines(rows: readonly TableRow[], names: readonly string[]): Line[] {
  const dates = readDates(rows);
  const entries = rows
    .flatMap((row, index) => (row.cost ? { row, date: dates[index] ?? '', written: readSums(row) } : []))
    .filter(({ written }) => written.amount > 0 || written.nets.some(Boolean));
  const [round, count, people] = [rounder(), counter(), names.map(plainName)];
  const lines = entries.map(({ row, date, written }): Line => {
    const sums = round(written, row.number);
    const words = readWords(row, sums);
    const stakes = written.nets.flatMap((net, column) => (net ? `${people[column]} ${net}` : [])).sort();
    const key = [date, fold(words.what), written.amount, written.currency, ...stakes].join('\n');
    return { id: idFrom(key, count(key)), date, ...words, ...sums };
  });
  checkTotals(
    rows.filter(({ cost }) => !cost),
    entries.map(({ written }) => written),
    names,
  );
  return lines;
}

function readWords(row: TableRow, { amount, nets }: Sums): Pick<Line, 'what' | 'remark' | 'category'> {
  const category = readCategory(
    row.category,
    row.description,
    nets.includes(amount) && nets.includes(0 - amount),
  );
  if (category === 'payment') return { what: '', category };
  const description = readText(row.description, row.number);
  const what = hasSomethingVisible(description) ? cut(description, MAX_DESCRIPTION) : 'Expense';
  const remark = readText(row.note, row.number) || (description.length > MAX_DESCRIPTION && description);
  return { what, category, remark: remark ? cut(remark, MAX_NOTE) : undefined };
}

function readText(cell: string, row?: number): string {
  // Which older code page a file is in can only be guessed, and a wrong guess would be kept for good.
  if (cell.includes('\ufffd'))
    throw new Unreadable(
      `Some letters in ${quoted(cell)} can’t be read, as the file’s encoding isn’t UTF-8. Save it as “CSV UTF-8”.`,
      row,
    );
  return unguarded(oneLine(cell)).normalize();
}

const cut = (text: string, length: number): string =>
  text.length > length ? `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, '')}…` : text;
