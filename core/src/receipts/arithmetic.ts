import { sumOf } from '../collections';
import type { Entry } from './entries';
import type { Role } from './roles';

/** Beyond this many ways to add lines up, one of them would fit by chance. */
const MAX_WAYS = 64;

export const isOneOf = (entry: Entry | undefined, ...roles: Role[]): boolean =>
  entry !== undefined && roles.includes(entry.role);

export const isSum = (entry: Entry): boolean => isOneOf(entry, 'subtotal', 'total', 'final');
export const isExtra = (entry: Entry): boolean => isOneOf(entry, 'tax', 'tip', 'discount', 'rounding');

/** What a line may do to the bill, the likeliest first. Tax may be in the prices, and a minus is easily lost. */
function effectsOf({ role, amount, isNegative }: Entry): number[] {
  const signed = isNegative ? -amount : amount;
  if (role === 'rounding') return [signed, -signed];
  if (role === 'discount') return [-amount, 0];
  if (role === 'tax' || role === 'tip') return [amount, 0];
  return role === 'item' ? [signed] : [0];
}

/** If two or more of the lines just above come to this one’s amount: the largest of them. */
export function mainPartOf(entries: Entry[], index: number): number | undefined {
  const target = entries[index]?.amount ?? 0;
  let largestBySum = new Map([[0, 0]]);
  for (const entry of entries.slice(0, index).reverse()) {
    if (
      isSum(entry) &&
      entry.amount !== target &&
      entry.amount > 0 &&
      largestBySum.has(target - entry.amount)
    )
      return entry.amount;
    largestBySum = new Map(
      [...largestBySum].flatMap(([sum, largest]) =>
        effectsOf(entry).map((effect): [number, number] => [sum + effect, Math.max(largest, effect)]),
      ),
    );
    const largest = largestBySum.get(target);
    if (largest && largest !== target) return largest;
    if (largestBySum.size > MAX_WAYS) break;
  }
  return undefined;
}

/** What the tax, tips and discounts at the start come to, and the lines after them. */
export function takeExtras(entries: Entry[]): { added: number; rest: Entry[] } {
  const end = entries.findIndex((entry) => !isExtra(entry));
  const extras = entries.slice(0, end < 0 ? undefined : end);
  const added = sumOf(extras, (entry) => effectsOf(entry)[0] ?? 0);
  return { added, rest: entries.slice(extras.length) };
}

/** The money handed over, and what was kept of it. One of the two labels may be unreadable. */
export function findTender(entries: Entry[]): { handed: Entry; change: Entry; kept: number } | undefined {
  const tenders = entries.flatMap((handed, index) => {
    const change = entries[index + 1];
    if (!change || change.amount >= handed.amount) return [];
    const kept = handed.amount - change.amount;
    const isLabelled = isOneOf(handed, 'cash', 'card', 'item') && change.role === 'change';
    const isImplied =
      isOneOf(handed, 'cash', 'item') &&
      change.role === 'item' &&
      entries.slice(0, index).some((entry) => isSum(entry) && entry.amount === kept);
    return isLabelled || isImplied ? [{ handed, change, kept }] : [];
  });
  return tenders.find(({ change }) => change.role === 'change') ?? tenders[0];
}
