import { getOrCreate } from '../collections';
import { type Currency, digitsOf, type MinorUnits, type Money, scaleOf } from './currency';

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

/** Prices in a low-value currency are written without decimals, unless they have some. */
function decimalsShown(amount: MinorUnits, currency: Currency): number {
  const digits = digitsOf(currency);
  return amount % 10 ** digits === 0 && scaleOf(currency) >= 100 ? 0 : digits;
}

/** "€1,234.50", the same on every screen and in every alert. */
export function wordAmount(amount: MinorUnits, currency: Currency): string {
  const decimals = decimalsShown(amount, currency);
  const formatter = getOrCreate(
    formatters,
    `${currency}${decimals}`,
    () =>
      new Intl.NumberFormat('en', {
        style: 'currency',
        currency,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }),
  );
  // With a space that doesn't break, a narrow screen would break the number instead.
  return formatter.format(amount / 10 ** digitsOf(currency)).replace('\u00a0', ' ');
}

export const wordMoney = ({ amount, currency }: Money): string => wordAmount(amount, currency);

/** "1234.50", to fill a field with. */
export const plainAmount = (amount: MinorUnits, currency: Currency): string =>
  (amount / 10 ** digitsOf(currency)).toFixed(decimalsShown(amount, currency));
