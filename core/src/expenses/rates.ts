import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { Currency, scaleOf } from '../money/currency';
import { westernised } from '../money/readAmount';
import { optionalText } from '../text';
import { PlainDate } from '../time/localTime';

/** What one of the base currency costs in the other. A decimal as text, so that it is exact. */
export const Rate = z
  .string()
  .regex(/^\d{1,9}(\.\d{1,12})?$/)
  .regex(/[1-9]/);

/** Who published a rate, and for which day. */
export const RateSource = z.object({ name: optionalText(60), date: PlainDate });
export type RateSource = z.infer<typeof RateSource>;

export interface PublishedRate {
  rate: string;
  source: RateSource;
}

const RateQuestion = z.object({ base: Currency, quote: Currency, date: PlainDate });
export type RateQuestion = z.infer<typeof RateQuestion>;
export type CurrencyPair = Omit<RateQuestion, 'date'>;

/** Null if none is published. */
export const rateEndpoint = defineEndpoint(
  '/api/expenses/rate',
  RateQuestion,
).answers<PublishedRate | null>();

/** People know that a euro is 19,400 rupiah, and not that a rupiah is 0.0000515 euros. */
export const baseFor = (from: Currency, to: Currency): Currency => (scaleOf(from) > scaleOf(to) ? to : from);

/** Undefined unless it is a number above zero. */
export function readRate(text: string, { base, quote }: CurrencyPair): string | undefined {
  const typed = westernised(text).replaceAll(/[' ]/g, '');
  const [, grouped, , decimals] =
    /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(typed) ?? [];
  const readings = [
    typed.replace(',', '.').replace(/^\./, '0.'),
    [grouped?.replaceAll(/\D/g, ''), decimals].filter(Boolean).join('.'),
  ];
  // 1,085 can be read in two ways, a thousand times apart. Only one is near what these currencies are worth.
  const oddness = (rate: string): number =>
    Math.abs(Math.log((Number(rate) * scaleOf(base)) / scaleOf(quote)));
  return readings.filter((rate) => Rate.safeParse(rate).success).sort((a, b) => oddness(a) - oddness(b))[0];
}
