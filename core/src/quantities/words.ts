import type { Item } from './item';
import { mostOf, type Quantity } from './quantity';
import { isMetric, wordUnit } from './units';

const FRACTIONS = Object.entries({
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '⅜': 3 / 8,
  '½': 1 / 2,
  '⅝': 5 / 8,
  '⅔': 2 / 3,
  '¾': 3 / 4,
  '⅞': 7 / 8,
});

function wordAmount(amount: number, unit: string | undefined): string {
  const [sign] = FRACTIONS.find(([, value]) => Math.abs((amount % 1) - value) < 0.005) ?? [];
  if (sign && !isMetric(unit)) return `${Math.floor(amount) || ''}${sign}`;
  return String(amount < 100 ? Number(amount.toPrecision(3)) : Math.round(amount));
}

function wordQuantity(quantity: Quantity): string {
  const { amount, upTo, unit, size } = quantity;
  const amounts = (upTo ? [amount, upTo] : [amount]).map((each) => wordAmount(each, unit)).join('–');
  return [amounts, size && `× ${size}`, unit && wordUnit(unit, mostOf(quantity) > 1)]
    .filter(Boolean)
    .join(' ');
}

/** Such as "1.5 kg", "1½ cups" or "2 × 400 g tins + 3". */
export const wordQuantities = (quantities: readonly Quantity[]): string =>
  quantities.map(wordQuantity).join(' + ');

/** Such as "2 kg potatoes". Without the note. */
export function wordItem({ name, quantities }: Pick<Item, 'name' | 'quantities'>): string {
  const amount = wordQuantities(quantities);
  const wouldRunTogether = /\d$/.test(amount) && /^\d/.test(name);
  return [amount, wouldRunTogether && '×', name].filter(Boolean).join(' ');
}
