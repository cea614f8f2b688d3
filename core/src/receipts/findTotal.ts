import { groupBy } from '../collections';
import { type Currency, minor, type MinorUnits } from '../money/currency';
import { amountProblem } from '../money/readAmount';
import { findTender, isExtra, isOneOf, isSum, mainPartOf, takeExtras } from './arithmetic';
import { entriesOf, type Entry } from './entries';
import type { Line } from './layout';
import type { Role } from './roles';

// Each amount gathers points for and against being the total.
const FOR_LABEL: Partial<Record<Role, number>> = { final: 4, total: 3, card: 2, cash: 1, subtotal: 1 };
const FOR_BEING_REPEATED = 1;
const FOR_ADDING_UP = 2;
const FOR_BEING_KEPT = 3;
const FOR_BEING_LARGEST = 1;
const AGAINST_BLUR = -2;
const AGAINST_ODD_SIZE = -3;
const AGAINST_BEING_A_PART = -4;

const POINTS_TO_BE_SURE = 3;
const LEAD_TO_BE_SURE = 2;

const MAX_LIKELY = 4;
const CLEARLY_READ = 0.85;
/** Where the smallest coins are gone, cash is rounded to this many minor units. */
const SMALLEST_COIN = 5;
/** Tax, service and tip together never make a bill this many times its subtotal. */
const MAX_MARK_UP = 1.7;

type Evidence = [amount: number, points: number];

/** The total if one amount is clearly it, and the likeliest amounts either way. */
export function findTotal(
  lines: Line[],
  currency: Currency,
): { total: MinorUnits | null; likely: MinorUnits[] } {
  const ranked = [...groupBy(evidenceIn(entriesOf(lines, currency)), ([amount]) => minor(amount))]
    .map(([amount, evidence]) => ({ amount, points: evidence.reduce((sum, [, points]) => sum + points, 0) }))
    .filter(({ amount }) => !amountProblem(amount, currency))
    .sort((a, b) => b.points - a.points || b.amount - a.amount);
  const [best, second] = ranked;
  const isSure = best && best.points >= Math.max(POINTS_TO_BE_SURE, (second?.points ?? 0) + LEAD_TO_BE_SURE);
  return {
    total: isSure ? best.amount : null,
    likely: ranked.slice(0, MAX_LIKELY).map(({ amount }) => amount),
  };
}

function* evidenceIn(printed: Entry[]): Iterable<Evidence> {
  const tender = findTender(printed);
  const entries = printed.filter(
    (entry) =>
      entry !== tender?.handed && entry !== tender?.change && entry.role !== 'change' && entry.amount > 0,
  );
  if (tender) yield [tender.kept, FOR_BEING_KEPT];
  yield* fromLabels(entries);
  yield* fromSums(entries);
  yield* fromMissingSum(printed, tender?.kept);
  yield* fromFootnotes(entries);
  yield* fromRounding(entries, tender?.kept);
  yield* fromSizes(entries);
}

function* fromLabels(entries: Entry[]): Iterable<Evidence> {
  for (const [amount, alike] of groupBy(entries, (entry) => entry.amount)) {
    const points = alike.flatMap(({ role }) => FOR_LABEL[role] ?? []);
    yield [amount, Math.max(0, ...points)];
    if (points.length > 0 && alike.length > 1) yield [amount, FOR_BEING_REPEATED];
    if (alike.length === 1 && alike.some(({ confidence }) => confidence < CLEARLY_READ))
      yield [amount, AGAINST_BLUR];
  }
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

/** Bold or folded print can hide the total, which then follows from the lines above it. */
function* fromMissingSum(entries: Entry[], kept: number | undefined): Iterable<Evidence> {
  const index = entries.findLastIndex(({ role, amount }) => role === 'subtotal' && amount > 0);
  const subtotal = entries[index]?.amount;
  const { added, rest } = takeExtras(entries.slice(index + 1));
  if (!subtotal || added === 0) return;
  const sum = subtotal + added;
  const later = [kept, ...rest.map(({ amount }) => amount)];
  if (later.includes(subtotal) || entries.some(({ amount }) => amount === sum)) return;
  const isGarbled =
    isOneOf(rest[0], 'total', 'final') && String(rest[0]?.amount).length !== String(sum).length;
  const isBorneOut = entries[index - 1]?.amount === subtotal || mainPartOf(entries, index) !== undefined;
  yield [sum, isGarbled && isBorneOut ? POINTS_TO_BE_SURE : FOR_ADDING_UP];
  yield [subtotal, AGAINST_BEING_A_PART];
}

/** A much smaller total under the first is the tax in it, or what was left to pay. */
function* fromFootnotes(entries: Entry[]): Iterable<Evidence> {
  const [first = 0, ...later] = entries
    .filter((entry) => isOneOf(entry, 'total', 'final'))
    .map(({ amount }) => amount);
  for (const amount of new Set(later))
    if (amount < first / 4 && !String(first).endsWith(String(amount))) yield [amount, AGAINST_BEING_A_PART];
}

/** Of two totals that differ by less than a coin, the round one was paid. */
function* fromRounding(entries: Entry[], kept: number | undefined): Iterable<Evidence> {
  const totals = new Set(entries.filter(isSum).map(({ amount }) => amount));
  const paid = [kept, entries.findLast((entry) => isOneOf(entry, 'total', 'final', 'card'))?.amount];
  for (const exact of totals) {
    const rounded = Math.round(exact / SMALLEST_COIN) * SMALLEST_COIN;
    if (rounded === exact || !paid.includes(rounded)) continue;
    yield [exact, AGAINST_BEING_A_PART];
    yield [rounded, FOR_ADDING_UP];
  }
}

/** A digit is easily lost, and a currency sign is easily read as one. */
function* fromSizes(entries: Entry[]): Iterable<Evidence> {
  const amountsOf = (...roles: Role[]): number[] =>
    entries.filter((entry) => isOneOf(entry, ...roles)).map(({ amount }) => amount);
  yield [Math.max(0, ...amountsOf('item', 'subtotal', 'total', 'final', 'card')), FOR_BEING_LARGEST];

  const subtotals = amountsOf('subtotal');
  const reductions = entries.filter((entry) => entry.isNegative || isOneOf(entry, 'discount', 'rounding'));
  const least =
    Math.max(0, ...subtotals) - reductions.reduce((sum, { amount }) => sum + amount, SMALLEST_COIN);
  const most = MAX_MARK_UP * subtotals.reduce((sum, amount) => sum + amount, 0) || Infinity;
  for (const amount of new Set(entries.map((entry) => entry.amount)))
    if (amount < least || amount > most) yield [amount, AGAINST_ODD_SIZE];
}
