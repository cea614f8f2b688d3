import { mostOf, type Quantity, withAmounts } from './quantity';
import { isMeasure, isMetric } from './units';

/** So that what is a hair above 2, after thirds were added up, doesn't become 3. */
const NOISE = 1e-6;

const upToPart = (amount: number, parts: number): number =>
  Math.max(1, Math.ceil(amount * parts - NOISE)) / parts;

/** Up to what can be measured out: 67 g for 66.7 g, and ⅞ cup for five sixths. */
export function roundForKitchen(quantity: Quantity): Quantity {
  function round(amount: number): number {
    if (!isMetric(quantity.unit)) return Math.min(upToPart(amount, 3), upToPart(amount, 8));
    return upToPart(amount, amount >= 10 && /^(g|ml)$/.test(quantity.unit ?? '') ? 1 : 1000);
  }
  return withAmounts(quantity, round(quantity.amount), round(mostOf(quantity)));
}

/** The same, but no shop sells half an onion or a third of a tin. */
export const roundForShop = (quantity: Quantity): Quantity =>
  isMeasure(quantity.unit)
    ? roundForKitchen(quantity)
    : withAmounts(quantity, upToPart(quantity.amount, 1), upToPart(mostOf(quantity), 1));
