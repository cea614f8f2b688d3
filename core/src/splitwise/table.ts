import { dsvFormat } from 'd3-dsv';
import { fold } from '../fold';
import { MAX_MEMBERS } from '../limits';
import { Unreadable } from './Unreadable';

export const HEADINGS = ['Date', 'Description', 'Category', 'Cost', 'Currency'];
/** Our own export adds it after the people. */
export const NOTE_HEADING = 'Expense note';

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADER = 50;
const MAX_ROWS = 20_000;

interface Row {
  /** As a spreadsheet shows it. */
  number: number;
  cells: string[];
}

export interface TableRow {
  number: number;
  date: string;
  description: string;
  category: string;
  cost: string;
  currency: string;
  note: string;
  /** The cells under `otherHeadings`. */
  others: string[];
}

export interface Table {
  otherHeadings: string[];
  rows: TableRow[];
}

/** `places` are those of the five headings. In another language they are known by the row below them. */
function findHeader(rows: readonly Row[]): (Row & { places: number[] }) | undefined {
  for (const [index, row] of rows.slice(0, ROWS_ABOVE_HEADER).entries()) {
    const headings = row.cells.map(fold);
    const named = HEADINGS.map((heading) => headings.indexOf(heading.toLowerCase()));
    if (!named.includes(-1)) return { ...row, places: named };

    const first = headings.findIndex(Boolean);
    const isEntry = (cells: string[] = []): boolean =>
      /\d/.test(cells[first] ?? '') && /^[a-z]{3}$/i.test(cells[first + 4] ?? '');
    if (isEntry(row.cells)) break;
    if (headings[first + 5] && isEntry(rows[index + 1]?.cells))
      return { ...row, places: HEADINGS.map((_, place) => first + place) };
  }
  return undefined;
}

export function readTable(text: string): Table {
  for (const separator of SEPARATORS) {
    const rows = dsvFormat(separator).parseRows(text, (untrimmed, index) => {
      const cells = untrimmed.map((cell) => cell.trim());
      return cells.some(Boolean) ? { number: index + 1, cells } : null;
    });
    const header = findHeader(rows);
    if (!header) continue;
    const places = [...header.places, header.cells.indexOf(NOTE_HEADING)];
    const otherPlaces = header.cells.flatMap((cell, place) => (cell && !places.includes(place) ? place : []));
    if (otherPlaces.length > MAX_MEMBERS)
      throw new Unreadable(`A group holds ${MAX_MEMBERS} people. This file has more.`);
    const below = rows.filter(({ number }) => number > header.number);
    if (below.length > MAX_ROWS)
      throw new Unreadable(
        `This file has more than ${MAX_ROWS.toLocaleString('en')} rows. Import it in parts.`,
      );
    return {
      otherHeadings: otherPlaces.map((place) => header.cells[place] ?? ''),
      rows: below.map(({ number, cells }) => {
        const [date = '', description = '', category = '', cost = '', currency = '', note = ''] = places.map(
          (place) => cells[place],
        );
        const others = otherPlaces.map((place) => cells[place] ?? '');
        return { number, date, description, category, cost, currency: currency.toUpperCase(), note, others };
      }),
    };
  }
  throw new Unreadable(
    text.trim()
      ? `This isn’t a Splitwise export. That is a CSV file with the columns ${HEADINGS.join(', ')}, and one for each person.`
      : 'This file is empty.',
  );
}
