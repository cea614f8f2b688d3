import { fold } from '../fold';
import { addDays } from '../time/days';
import { PlainDate } from '../time/localTime';
import { MONTHS } from '../time/words';
import type { TableRow } from './table';
import { quoted, Unreadable } from './Unreadable';

const ORDERS = ['ymd', 'dmy', 'mdy'] as const;
type Order = (typeof ORDERS)[number];

/** A spreadsheet's day number counts from here. */
const DAY_ZERO = '1899-12-30';
const SHORT_MONTHS = MONTHS.map((month) => month.slice(0, 3).toLowerCase());
const SPELLING =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?(\d+|[a-z]+)([-/. ]) ?(\d+|[a-z]+)[-/., ]+(\d+)\.?(?:,?[t ]\d\d?:.*)?$/;

function dateIn(order: Order, cell: string): string | undefined {
  if (/^\d{5}([.,]\d+)?$/.test(cell)) return addDays(DAY_ZERO, Number.parseInt(cell));
  const [, first = '', mark, second = '', third = ''] = SPELLING.exec(fold(cell)) ?? [];
  const [year = '', month = '', day = ''] = ['y', 'm', 'd'].map(
    (part) => [first, second, third][order.indexOf(part)],
  );
  const named = SHORT_MONTHS.indexOf(month.slice(0, 3)) + 1;
  // Nobody writes 26/06/22 for 2026, or 06.22.2026 for June.
  const isUnheardOf = {
    ymd: year.length === 2 && (mark !== '-' || named),
    dmy: false,
    mdy: mark === '.' && !named,
  };
  if (isUnheardOf[order] || !/^(\d\d){1,2}$/.test(year)) return undefined;
  const parts = [year.padStart(4, '20'), String(named || month).padStart(2, '0'), day.padStart(2, '0')];
  return PlainDate.safeParse(parts.join('-')).data;
}

export const isDate = (cell: string): boolean => ORDERS.some((order) => dateIn(order, cell));

/** Up to the first row that doesn't fit the order. */
function datesIn(order: Order, rows: readonly TableRow[]): string[] {
  const dates: string[] = [];
  for (const row of rows) {
    const date = dateIn(/^\d{4}/.test(row.date) ? 'ymd' : order, row.date);
    if (!date) break;
    dates.push(date);
  }
  return dates;
}

const isAscending = (dates: readonly string[]): boolean =>
  dates.every((date, index) => date >= (dates[index - 1] ?? date));

/** Each row's date. Day and month are told apart by the whole column, which an export has oldest first. */
export function readDates(rows: readonly TableRow[]): string[] {
  const attempts = ORDERS.map((order) => datesIn(order, rows));
  const stuck = rows[Math.max(...attempts.map(({ length }) => length))];
  if (stuck)
    throw new Unreadable(`${quoted(stuck.date)} isn’t a date. Write it like 2027-01-31.`, stuck.number);

  const readings = attempts.filter(({ length }) => length === rows.length);
  const [dates = [], ...rivals] = readings.some(isAscending) ? readings.filter(isAscending) : readings;
  const unclear = rows.find((_, index) => rivals.some((rival) => rival[index] !== dates[index]));
  if (!unclear) return dates;
  throw new Unreadable(
    `The date ${quoted(unclear.date)} doesn’t show which is the day and which the month. Write the dates like 2027-01-31.`,
    unclear.number,
  );
}
