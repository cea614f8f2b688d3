import { groupBy, sumOf } from '../collections';
import { findTender, isExtra, isOneOf, isSum, mainPartOf, takeExtras } from './arithmetic';
import type { Entry } from './entries';
import type { Role } from './roles';

/** Points for or against an amount being the total. */
type Evidence = [amount: number, points: number];

const FOR_LABEL: Partial<Record<Role, number>> = { final: 4, total: 3, card: 2, cash: 1, subtotal: 1 };
const FOR_BEING_REPEATED = 1;
const FOR_BEING_LARGEST = 1;
const FOR_ADDING_UP = 2;
/** Enough by itself, so that it need not be printed. */
const FOR_FOLLOWING = 3;
const AGAINST_BLUR = -2;
const AGAINST_ODD_SIZE = -3;
const AGAINST_BEING_A_PART = -4;

const CLEARLY_READ = 0.85;
/** Where the smallest coins are gone, cash is rounded to this many minor units. */
const SMALLEST_COIN = 5;
/** Tax, service, tip and discounts that went unread keep a bill within this factor of its subtotal. */
const MAX_FACTOR = 1.7;

const isTotal = (entry: Entry | undefined): boolean => isOneOf(entry, 'total', 'final');
const amountsOf = (entries: Entry[]): number[] => entries.map(({ amount }) => amount);

export function* evidenceIn(printed: Entry[]): Iterable<Evidence> {
  const { handed, change, kept } = findTender(printed) ?? {};
  const entries = printed.filter(
    (entry) => entry !== handed && entry !== change && entry.role !== 'change' && entry.amount > 0,
  );
  const reckoned = [...fromSums(entries), ...fromSubtotal(printed, kept), ...fromRounding(entries, kept)];
  if (kept) reckoned.push([kept, FOR_FOLLOWING]);
  yield* reckoned;
  yield* fromLabels(
    entries,
    reckoned.flatMap(([amount, points]) => (points > 0 ? amount : [])),
  );
  yield* fromFootnotes(entries);
  yield* fromSizes(entries);
}

function* fromLabels(entries: Entry[], reckoned: number[]): Iterable<Evidence> {
  for (const [amount, alike] of groupBy(entries, (entry) => entry.amount)) {
    const points = Math.max(...alike.map(({ role }) => FOR_LABEL[role] ?? 0));
    yield [amount, points];
    if (alike.length > 1 && points > 0) yield [amount, FOR_BEING_REPEATED];
    if (alike.length > 1 || reckoned.includes(amount)) continue;
    if (alike.some(({ confidence }) => confidence < CLEARLY_READ)) yield [amount, AGAINST_BLUR];
    if (reckoned.some((other) => areOneDigitApart(amount, other))) yield [amount, AGAINST_BLUR];
  }
}

function areOneDigitApart(one: number, other: number): boolean {
  const [a, b] = [String(one), String(other)];
  return a.length === b.length && a.split('').filter((digit, at) => digit !== b[at]).length === 1;
}

function* fromSums(entries: Entry[]): Iterable<Evidence> {
  const sums = new Set<number>();
  const parts = new Set<number>();
  for (const [index, entry] of entries.entries()) {
    const part = isExtra(entry) ? undefined : mainPartOf(entries, index);
    if (part === undefined) continue;
    sums.add(entry.amount);
    parts.add(part).delete(entry.amount);
  }
  for (const amount of sums) yield [amount, FOR_ADDING_UP];
  for (const amount of parts) yield [amount, AGAINST_BEING_A_PART];
}

/** Bold or folded print can hide the total, which then follows from the last subtotal. */
function* fromSubtotal(entries: Entry[], kept: number | undefined): Iterable<Evidence> {
  const index = entries.findLastIndex(({ role, amount }) => role === 'subtotal' && amount > 0);
  const subtotal = entries[index]?.amount;
  const { added, rest } = takeExtras(entries.slice(index + 1));
  if (!subtotal || subtotal === kept || amountsOf(rest).includes(subtotal)) return;
  if (added !== 0 || rest.some(isTotal)) yield [subtotal, AGAINST_BEING_A_PART];

  const sum = subtotal + added;
  if (amountsOf(entries).includes(sum)) return;
  const isGarbled = isTotal(rest[0]) && String(rest[0]?.amount).length !== String(sum).length;
  const isBorneOut = entries[index - 1]?.amount === subtotal || mainPartOf(entries, index) !== undefined;
  yield [sum, isGarbled && isBorneOut ? FOR_FOLLOWING : FOR_ADDING_UP];
}

/** Of two totals that differ by less than a coin, the round one was paid. */
function* fromRounding(entries: Entry[], kept: number | undefined): Iterable<Evidence> {
  const paid = [kept, entries.findLast((entry) => isTotal(entry) || entry.role === 'card')?.amount];
  for (const exact of new Set(amountsOf(entries.filter(isSum)))) {
    const rounded = Math.round(exact / SMALLEST_COIN) * SMALLEST_COIN;
    if (rounded === exact || !paid.includes(rounded)) continue;
    yield [exact, AGAINST_BEING_A_PART];
    yield [rounded, FOR_ADDING_UP];
  }
}

/** A much smaller total under the first is the tax in it, or what was left to pay. */
function* fromFootnotes(entries: Entry[]): Iterable<Evidence> {
  const [first = 0, ...later] = amountsOf(entries.filter(isTotal));
  for (const amount of new Set(later))
    if (amount < first / 4 && !String(first).endsWith(String(amount))) yield [amount, AGAINST_BEING_A_PART];
}

/** A digit is easily lost, and a currency sign is easily read as one. */
function* fromSizes(entries: Entry[]): Iterable<Evidence> {
  // Those under the total belong to its tax rates.
  const end = entries.findLastIndex(isTotal);
  const subtotals = amountsOf(
    entries.filter(({ role }, index) => role === 'subtotal' && (end < 0 || index < end)),
  );
  const reductions = amountsOf(entries.filter(({ role, isNegative }) => isNegative || role === 'discount'));
  const least = (Math.max(0, ...subtotals) - sumOf(reductions, Number)) / MAX_FACTOR;
  const most = sumOf(subtotals, Number) * MAX_FACTOR || Infinity;
  for (const amount of new Set(amountsOf(entries)))
    if (amount < least || amount > most) yield [amount, AGAINST_ODD_SIZE];

  const owed = entries.filter((entry) => !isExtra(entry) && entry.role !== 'cash');
  yield [Math.max(0, ...amountsOf(owed)), FOR_BEING_LARGEST];
}
