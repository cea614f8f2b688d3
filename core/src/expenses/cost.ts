import { z } from 'zod';
import { Currency, digitsOf, minor, MinorUnits, type Money } from '../money/currency';
import { amountProblem } from '../money/readAmount';
import { type CurrencyPair, Rate, RateSource } from './rates';

export const Conversion = z.object({
  to: Currency,
  /** The rate is for one of this: the bill's own currency, or `to`. */
  base: Currency,
  rate: Rate,
  /** Absent if the rate was typed. */
  source: RateSource.optional(),
});
export type Conversion = z.infer<typeof Conversion>;

/** One field of a bill, since an amount means nothing beside someone else's change of currency. */
export const Cost = z.object({ amount: MinorUnits, currency: Currency, conversion: Conversion.optional() });
export type Cost = z.infer<typeof Cost>;

export const pairOf = (currency: Currency, { to, base }: Pick<Conversion, 'to' | 'base'>): CurrencyPair => ({
  base,
  quote: base === to ? currency : to,
});

/** What it counts as in the balances, to the nearest minor unit. */
export function bookedAs({ amount, currency, conversion }: Cost): Money {
  if (!conversion) return { amount, currency };
  const { to, base, rate } = conversion;
  const [whole, decimals = ''] = rate.split('.');
  const [digits, one] = [BigInt(whole + decimals), BigInt(10 ** decimals.length)];
  const times = (base === to ? one : digits) * BigInt(10 ** digitsOf(to));
  const over = (base === to ? digits : one) * BigInt(10 ** digitsOf(currency));
  return { amount: minor(Number((2n * BigInt(amount) * times + over) / (2n * over))), currency: to };
}

/** Above zero and within the cap, before and after converting. */
export const BillCost = Cost.refine(
  (cost) =>
    cost.conversion?.to !== cost.currency &&
    [cost, bookedAs(cost)].every(({ amount, currency }) => !amountProblem(amount, currency)),
  { when: ({ issues }) => issues.length === 0 },
);
