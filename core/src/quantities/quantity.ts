import { z } from 'zod';
import { optionalText } from '../text';
import { unitRatio } from './units';

const Amount = z.number().positive().max(1e9);

const Quantity = z.object({
  amount: Amount,
  /** The top of a range, as in "2–3". */
  upTo: Amount.optional(),
  /** Absent for a plain count. */
  unit: optionalText(20).optional(),
  /** Of each one, such as "400 g" for a tin. */
  size: optionalText(40).optional(),
});
export type Quantity = z.infer<typeof Quantity>;

/** Parts that can't be added up, as in "2 + 300 g". None for an unstated amount. */
export const Quantities = z.array(Quantity).max(20);

const THOUSANDS = [
  ['g', 'kg'],
  ['ml', 'l'],
] as const;

/** Ten digits hide the noise of binary fractions, and nine still make three thirds one. */
const rounded = (amount: number): number =>
  Number.isInteger(Number(amount.toPrecision(9))) ? Math.round(amount) : Number(amount.toPrecision(10));

export const mostOf = ({ amount, upTo }: Quantity): number => upTo ?? amount;

export function withAmounts({ unit, size }: Quantity, least: number, most: number): Quantity {
  const [amount, upTo] = [rounded(least), rounded(most)];
  return { amount, ...(upTo > amount && { upTo }), ...(unit && { unit }), ...(size && { size }) };
}

/** Of a range, its top. */
export const atMost = (quantity: Quantity): Quantity =>
  withAmounts(quantity, mostOf(quantity), mostOf(quantity));

export const times = (quantity: Quantity, factor: number): Quantity =>
  withAmounts(quantity, quantity.amount * factor, mostOf(quantity) * factor);

/** In the unit of `like`. Undefined if the two measure different things. */
export function convert(quantity: Quantity, like: Pick<Quantity, 'unit' | 'size'>): Quantity | undefined {
  const ratio = quantity.size === like.size ? unitRatio(quantity.unit, like.unit) : undefined;
  return ratio ? times({ ...quantity, unit: like.unit }, ratio) : undefined;
}

/** In the unit of the first. */
export function sum(first: Quantity, second: Quantity): Quantity | undefined {
  const more = convert(second, first);
  return more && withAmounts(first, first.amount + more.amount, mostOf(first) + mostOf(more));
}

/** 1500 g is 1.5 kg, and 0.8 kg is 800 g. */
function inHandyUnit(quantity: Quantity): Quantity {
  const [small, large] = THOUSANDS.find((pair) => pair.some((unit) => unit === quantity.unit)) ?? [];
  const inSmall = small && convert(quantity, { unit: small });
  return (inSmall && inSmall.amount >= 1000 ? convert(quantity, { unit: large }) : inSmall) ?? quantity;
}

/** In the larger of their units, if it comes to at least one of that. */
function handySum(a: Quantity, b: Quantity): Quantity {
  const [inLarger = a, inSmaller = a] = [sum(a, b) ?? a, sum(b, a) ?? b].sort((x, y) => x.amount - y.amount);
  return inHandyUnit(inLarger.amount >= 1 ? inLarger : inSmaller);
}

export function addQuantities(first: readonly Quantity[], second: readonly Quantity[]): Quantity[] {
  return [...first, ...second].reduce<Quantity[]>((parts, more) => {
    const alike = parts.find((part) => convert(more, part));
    return alike ? parts.map((part) => (part === alike ? handySum(part, more) : part)) : [...parts, more];
  }, []);
}

/** What is left of `wanted`. A part that is used up is left out. */
export function subtractQuantities(wanted: readonly Quantity[], had: readonly Quantity[]): Quantity[] {
  return wanted.flatMap((part) => {
    const [less] = had.flatMap((each) => convert(each, part) ?? []);
    if (!less) return part;
    const most = mostOf(part) - mostOf(less);
    if (most < mostOf(part) / 1e6) return [];
    const least = part.amount - less.amount;
    return inHandyUnit(withAmounts(part, least > 0 ? Math.min(least, most) : most, most));
  });
}

export const scaleQuantities = (quantities: readonly Quantity[], factor: number): Quantity[] =>
  quantities.map((part) => inHandyUnit(times(part, factor)));
