import { getOrCreate, groupBy, sumOf } from '../collections';
import { type Currency, digitsOf, minor } from '../money/currency';
import { MAX_AMOUNT_LENGTH, readAnyAmount } from '../money/readAmount';
import { lentIn, sumProblem } from './entry';
import type { Line } from './rows';
import type { TableRow } from './table';
import { quoted, Unreadable } from './Unreadable';

export type Sums = Pick<Line, 'amount' | 'currency' | 'nets'>;

const AS_EXPORTED = /^-?\d{1,12}\.\d\d$/;
const AS_COMPUTED = /^-?\d+(\.\d{8,}|(\.\d+)?e[+-]?\d+)$/i;
const MINUS = /^([^\d.,]*)[-−–](.+)$|^([^\d.,]*)\((.+)\)$|^(.*\d)-$/;

/** The currency whose spelling applies. A file has decimals that nobody types, even hundredths of a yen. */
const writtenAs = (currency: Currency): Currency => ({ 0: 'EUR', 3: 'KWD' })[digitsOf(currency)] ?? currency;

/** In the minor units of `writtenAs`. An empty cell, or an accountant's dash, is zero. */
export function readCell(cell: string, currency: Currency): number | undefined {
  if (cell.length > MAX_AMOUNT_LENGTH) return undefined;
  const scale = 10 ** digitsOf(writtenAs(currency));
  if (AS_EXPORTED.test(cell) || AS_COMPUTED.test(cell)) return Math.round(Number(cell) * scale) + 0;
  if (/^[-–\p{Sc} ]*$/u.test(cell)) return 0;
  const unsigned = MINUS.exec(cell)?.slice(1).join('');
  // A spreadsheet's currency format puts one sign on a whole column, whatever each row is in.
  const number = (unsigned ?? cell).replace(/^\+|[A-Z]{0,2}\p{Sc}/u, '');
  // An older encoding loses the no-break space between thousands, and no digit.
  const size = readAnyAmount(number.replaceAll('\ufffd', ' '), writtenAs(currency)).minor;
  return unsigned && size ? 0 - size : size;
}

export function readSums({ number, cost, currency, others }: TableRow): Sums {
  const [amount = 0, ...nets] = [cost, ...others].map((cell) => {
    const units = readCell(cell, currency);
    if (units === undefined) throw new Unreadable(`${quoted(cell)} isn’t an amount in ${currency}.`, number);
    return units;
  });
  // A refund has a negative cost. Its columns say who got the money.
  return { amount: minor(Math.abs(amount)), currency, nets };
}

/** Returns a function that gives each row in whole minor units. What it rounds off is carried to the next. */
export function rounder(): (written: Sums, row: number) => Sums {
  const carried = new Map<Currency, number[]>();

  function round({ amount, currency, nets: exact }: Sums): Sums {
    const rests = getOrCreate(carried, currency, () => []);
    const due = exact.map((net, column) => net + (rests[column] ?? 0));
    const lender = exact.indexOf(Math.max(...exact));
    const nets = due.map((net, column) =>
      exact[column] && column !== lender ? Math.round(net / 100) + 0 : 0,
    );
    nets[lender] = sumOf(exact, (net) => net) / 100 - sumOf(nets, (net) => net);
    carried.set(
      currency,
      due.map((net, column) => net - 100 * (nets[column] ?? 0)),
    );
    // A payment stays the whole of its cost, and a cost that was too low is still refused.
    const isAllLent = lentIn(exact) === amount;
    const whole =
      lentIn(exact) > amount ? 0 : Math.max(isAllLent ? 1 : Math.round(amount / 100), lentIn(nets));
    return { amount: minor(whole), currency, nets };
  }

  return (written, row) => {
    const sums = digitsOf(written.currency) === 0 ? round(written) : written;
    const problem = sumProblem(sums);
    if (problem) throw new Unreadable(problem, row);
    return sums;
  };
}

/** An export ends with each currency's balances, which show whether a row was lost or changed. */
export function checkTotals(
  totals: readonly TableRow[],
  entries: readonly Sums[],
  names: readonly string[],
): void {
  const byCurrency = groupBy(entries, ({ currency }) => currency);
  const balances = new Map<Currency, number[]>();
  for (const row of totals) {
    const summed = getOrCreate(balances, row.currency, () =>
      names.map((_, column) => sumOf(byCurrency.get(row.currency) ?? [], ({ nets }) => nets[column] ?? 0)),
    );
    const wrong = readSums(row).nets.findIndex((total, column) => total !== summed[column]);
    if (wrong >= 0)
      throw new Unreadable(
        `This row has no cost, so it is a total, but the other rows don’t add up to it for ${names[wrong]} in ${row.currency}. If you changed the file on purpose, delete this row.`,
        row.number,
      );
  }
}
